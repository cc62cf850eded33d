import { after, DAY } from "@meydan/contracts"
import { eq } from "drizzle-orm"
import type { Deps } from "../../server/src/core/deps.ts"
import { type UserRow, users } from "../../server/src/db/schema/accounts.ts"
import { type Address, findOrCreateAccount } from "../../server/src/features/accounts/index.ts"
import type { Caller } from "../../server/src/http/endpoint.ts"

/** The first four are the test logins. The others give the sample someone else to be. */
const PEOPLE = {
  resident: { displayName: "Elif Yılmaz" },
  donor: { displayName: "Mert Demir", bloodGroup: "0-", bloodAlerts: true },
  staff: { displayName: "Ayşe Kaya", role: "staff" },
  merchant: { displayName: "Hasan Çelik", role: "merchant" },
  neighbour: { displayName: "Zeynep Şahin" },
  colleague: { displayName: "Burak Öztürk", role: "staff" },
} satisfies Record<string, Partial<UserRow>>

export type People = Record<keyof typeof PEOPLE, Caller>

/** `.test` is reserved, so no mail to these addresses can be delivered. */
export const addressOf = (name: string): Address => ({
  kind: "email",
  value: `${name}@meydan.test`,
})

export const samplePerson = async (
  { db, clock }: Deps,
  name: string,
  profile: Partial<UserRow>,
): Promise<Caller> => {
  const joined = after(clock.now(), -2 * DAY)
  const { user, created } = await findOrCreateAccount(db, joined, addressOf(name))
  if (created) {
    const bloodConsentAt = profile.bloodGroup ? joined : null
    await db
      .update(users)
      .set({ ...profile, bloodConsentAt })
      .where(eq(users.id, user.id))
  }
  return { id: user.id, role: profile.role ?? user.role, sessionId: "" }
}

export const samplePeople = async (deps: Deps): Promise<People> => {
  const people = Object.entries(PEOPLE).map(
    async ([name, profile]) => [name, await samplePerson(deps, name, profile)] as const,
  )
  return Object.fromEntries(await Promise.all(people)) as People
}
