import type { Invitation } from "@meydan/contracts"
import { and, eq } from "drizzle-orm"
import { type Deps, publicUrl } from "../../core/deps.ts"
import { found } from "../../core/errors.ts"
import type { Queries } from "../../db/connect.ts"
import { users } from "../../db/schema/accounts.ts"
import { pointsEntries } from "../../db/schema/points.ts"
import type { Caller } from "../../http/endpoint.ts"
import { forInviting } from "../points/index.ts"
import { readInviteCode } from "./rules.ts"

export const findInviter = async (
  db: Queries,
  typedCode: string,
): Promise<{ id: string; code: string } | undefined> => {
  const [inviter] = await db
    .select({ id: users.id, code: users.inviteCode })
    .from(users)
    .where(eq(users.inviteCode, readInviteCode(typedCode)))
  return inviter
}

/** Counted in the ledger, so a friend who deletes their account frees no place. */
export const invitesPaidTo = (db: Queries, userId: string): Promise<number> =>
  db.$count(pointsEntries, and(eq(pointsEntries.userId, userId), forInviting))

export const readInvitation = async (deps: Deps, caller: Caller): Promise<Invitation> => {
  const { code } = found(
    await deps.db.select({ code: users.inviteCode }).from(users).where(eq(users.id, caller.id)),
  )
  return {
    code,
    url: publicUrl(deps, `/invite/${code}`),
    used: await invitesPaidTo(deps.db, caller.id),
  }
}
