import { type CivicRequest, takesVerdict } from "@meydan/contracts"
import { and, eq } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import { AppError } from "../../core/errors.ts"
import type { Transaction } from "../../db/connect.ts"
import { users } from "../../db/schema/accounts.ts"
import { civicRequests, requestUpdates } from "../../db/schema/requests.ts"
import type { Caller } from "../../http/endpoint.ts"
import { notify } from "../notifications/index.ts"
import { disputeMessage } from "./messages.ts"
import { holdOwnRequest, withTimeline } from "./read.ts"

const staffWhoAnswered = async (tx: Transaction, requestId: string): Promise<string[]> => {
  const staff = await tx
    .selectDistinct({ id: users.id })
    .from(requestUpdates)
    .innerJoin(users, eq(users.id, requestUpdates.staffId))
    .where(and(eq(requestUpdates.requestId, requestId), eq(users.role, "staff")))
  return staff.map(({ id }) => id)
}

/** The owner says whether it was really fixed. Saying the same again changes nothing. */
export const giveVerdict = (
  deps: BaseDeps,
  caller: Caller,
  id: string,
  fixed: boolean,
): Promise<CivicRequest> =>
  deps.db.transaction(async (tx) => {
    const request = await holdOwnRequest(tx, caller, id)
    if (request.fixed === fixed) return withTimeline(tx, request)
    if (!takesVerdict(request)) throw new AppError("verdict_not_taken")

    const verdict = { fixed, updatedAt: deps.clock.now() }
    await tx.update(civicRequests).set(verdict).where(eq(civicRequests.id, id))
    if (!fixed) {
      await notify(deps, tx, { to: await staffWhoAnswered(tx, id), ...disputeMessage(request) })
    }
    return withTimeline(tx, { ...request, ...verdict })
  })
