import type { ProfileChange, User } from "@meydan/contracts"
import { eq } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { type UserRow, users } from "../../db/schema/accounts.ts"
import type { Caller } from "../../http/endpoint.ts"
import { forgetDonor } from "../blood/index.ts"
import { forgetDevice, registerDevice } from "./devices.ts"
import { readProfile } from "./read.ts"

/** Giving a blood group is the consent to keep it; taking it back erases it and ends alerts. */
const consentFor = (bloodGroup: ProfileChange["bloodGroup"], now: Date): Partial<UserRow> => {
  if (bloodGroup === undefined) return {}
  return bloodGroup ? { bloodConsentAt: now } : { bloodConsentAt: null, bloodAlerts: false }
}

export const changeProfile = (
  { db, clock }: Deps,
  caller: Caller,
  { pushToken, pushPlatform = "android", ...fields }: ProfileChange,
): Promise<User> =>
  db.transaction(async (tx) => {
    const now = clock.now()
    if (Object.keys(fields).length > 0) {
      await tx
        .update(users)
        .set({ ...fields, ...consentFor(fields.bloodGroup, now) })
        .where(eq(users.id, caller.id))
    }
    if (fields.bloodGroup === null) await forgetDonor(tx, caller.id)
    if (pushToken) await registerDevice(tx, now, caller, pushToken, pushPlatform)
    if (pushToken === null) await forgetDevice(tx, caller)
    return readProfile(tx, caller)
  })
