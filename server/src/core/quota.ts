import { type ErrorCode, SECOND } from "@meydan/contracts"
import { eq, like, sql } from "drizzle-orm"
import type { Queries } from "../db/connect.ts"
import { quotas } from "../db/schema/quotas.ts"
import { AppError, found } from "./errors.ts"

/** A limit that holds across processes. Its window opens at the first use and ends at `resetsAt`. */
export type Quota = { key: string; limit: number; resetsAt: Date }

export type QuotaUse = { granted: number; remaining: number; resetsAt: Date }

/** Takes as much of `amount` as the quota has left. */
export const takeQuota = async (
  db: Queries,
  now: Date,
  { key, limit, resetsAt }: Quota,
  amount = 1,
): Promise<QuotaUse> => {
  const lapsed = sql`${quotas.resetsAt} <= ${now}`
  const usedBefore = sql`(case when ${lapsed} then 0 else ${quotas.used} end)`
  const granted = sql`greatest(0, least(${amount}::int, ${limit}::int - ${usedBefore}))`
  const first = Math.min(amount, limit)
  const row = found(
    await db
      .insert(quotas)
      .values({ key, used: first, lastGranted: first, resetsAt })
      .onConflictDoUpdate({
        target: quotas.key,
        set: {
          used: sql`${usedBefore} + ${granted}`,
          lastGranted: granted,
          resetsAt: sql`case when ${lapsed} then ${resetsAt} else ${quotas.resetsAt} end`,
        },
      })
      .returning(),
  )
  return {
    granted: row.lastGranted,
    remaining: Math.max(0, limit - row.used),
    resetsAt: row.resetsAt,
  }
}

/** Takes one from the quota, or refuses with the time left to wait. */
export const requireQuota = async (
  db: Queries,
  now: Date,
  quota: Quota,
  refusal: ErrorCode = "rate_limited",
): Promise<QuotaUse> => {
  const use = await takeQuota(db, now, quota)
  if (use.granted > 0) return use
  const retryAfterSeconds = Math.ceil((use.resetsAt.getTime() - now.getTime()) / SECOND)
  throw new AppError(refusal, { retryAfterSeconds })
}

/** Gives back what was taken for something that then did not happen. */
export const refundQuota = async (db: Queries, key: string, amount = 1): Promise<void> => {
  await db
    .update(quotas)
    .set({ used: sql`greatest(0, ${quotas.used} - ${amount})` })
    .where(eq(quotas.key, key))
}

/** Deletes every quota whose key contains `userId`. */
export const deleteUserQuotas = async (db: Queries, userId: string): Promise<void> => {
  await db.delete(quotas).where(like(quotas.key, `%${userId}%`))
}
