import { and, desc, eq, inArray, ne } from "drizzle-orm"
import type { Transaction } from "../../db/connect.ts"
import { devices } from "../../db/schema/accounts.ts"
import type { Caller } from "../../http/endpoint.ts"

const DEVICES_PER_USER = 10

/** A token belongs to the last account that registered it. Past ten, a user's oldest goes. */
export const registerDevice = async (
  tx: Transaction,
  now: Date,
  caller: Caller,
  token: string,
  platform: "android" | "ios",
): Promise<void> => {
  const holder = { platform, userId: caller.id, sessionId: caller.sessionId, registeredAt: now }
  await tx
    .insert(devices)
    .values({ token, ...holder })
    .onConflictDoUpdate({ target: devices.token, set: holder })
  const surplus = tx
    .select({ token: devices.token })
    .from(devices)
    .where(and(eq(devices.userId, caller.id), ne(devices.token, token)))
    .orderBy(desc(devices.registeredAt))
    .offset(DEVICES_PER_USER - 1)
  await tx.delete(devices).where(inArray(devices.token, surplus))
}

export const forgetDevice = async (tx: Transaction, caller: Caller): Promise<void> => {
  await tx.delete(devices).where(eq(devices.sessionId, caller.sessionId))
}
