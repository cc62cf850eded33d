import { randomInt } from "node:crypto"
import type { Language } from "@meydan/contracts"
import { eq } from "drizzle-orm"
import type { Queries } from "../../db/connect.ts"
import { type UserRow, users } from "../../db/schema/accounts.ts"
import type { Address } from "./address.ts"

/** No character here looks like another: 0, O, 1, I, L, 2, Z, 5, S, 8 and B are left out. */
const INVITE_ALPHABET = "ACDEFGHJKMNPQRTUVWXY34679"
const INVITE_CODE_LENGTH = 6

const newInviteCode = (): string =>
  Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length)),
  ).join("")

const findAccount = async (db: Queries, address: Address): Promise<UserRow | undefined> => {
  const [user] = await db.select().from(users).where(eq(users[address.kind], address.value))
  return user
}

export const findOrCreateAccount = async (
  db: Queries,
  now: Date,
  address: Address,
  language: Language = "tr",
): Promise<{ user: UserRow; created: boolean }> => {
  // The insert yields nothing if the invite code is taken or a parallel call made the account.
  for (;;) {
    const existing = await findAccount(db, address)
    if (existing) return { user: existing, created: false }
    const [user] = await db
      .insert(users)
      .values({
        [address.kind]: address.value,
        language,
        inviteCode: newInviteCode(),
        createdAt: now,
      })
      .onConflictDoNothing()
      .returning()
    if (user) return { user, created: true }
  }
}
