import { DAILY_QUESTION_LIMITS, type QuestionQuota } from "@meydan/contracts"
import { eq } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { type Quota, refundQuota, requireQuota, takeQuota } from "../../core/quota.ts"
import { keyedHash } from "../../core/secrets.ts"
import type { Transaction } from "../../db/connect.ts"
import { quotas } from "../../db/schema/quotas.ts"
import type { Owner } from "./owner.ts"

/** High, because a campus or a mobile carrier puts many phones behind one address. */
export const GUEST_QUESTIONS_PER_IP = 300
export const THREADS_PER_OWNER = 200
const GUEST_THREADS_PER_IP = 2000
/** Unlimited refunds would let a client read each answer and disconnect just before its end. */
export const REFUNDED_CANCELLATIONS = 5

/** The key contains the day, so that a refund after midnight cannot credit the next day. */
const buildDailyQuota = ({ clock, town }: Deps, name: string, limit: number): Quota => {
  const now = clock.now()
  const key = `assistant:${town.time.dayOf(now)}:${name}`
  return { key, limit, resetsAt: town.time.nextMidnight(now) }
}

/** Hashed, because quota rows outlive a deleted account until midnight. */
const getOwnerKey = (deps: Deps, owner: Owner): string =>
  owner.kind === "user" ? keyedHash(deps, "user", owner.userId) : owner.installHash

const buildQuestionQuota = (deps: Deps, owner: Owner): Quota =>
  buildDailyQuota(deps, `questions:${getOwnerKey(deps, owner)}`, DAILY_QUESTION_LIMITS[owner.kind])

export const getQuestionQuota = async (deps: Deps, owner: Owner): Promise<QuestionQuota> => {
  const { key, limit, resetsAt } = buildQuestionQuota(deps, owner)
  const [row] = await deps.db.select().from(quotas).where(eq(quotas.key, key))
  return { limit, remaining: limit - (row?.used ?? 0), resetsAt: resetsAt.toISOString() }
}

/** Counts one question or throws a 429. Returns the charged quota keys, for `refundQuestion`. */
export const chargeQuestion = (deps: Deps, owner: Owner): Promise<string[]> =>
  deps.db.transaction(async (tx) => {
    const now = deps.clock.now()
    const quota = buildQuestionQuota(deps, owner)
    if (owner.kind === "user") {
      await requireQuota(tx, now, quota, "question_limit")
      return [quota.key]
    }
    const ipQuota = buildDailyQuota(deps, `ip-questions:${owner.ipHash}`, GUEST_QUESTIONS_PER_IP)
    await requireQuota(tx, now, quota, "guest_question_limit")
    await requireQuota(tx, now, ipQuota, "network_question_limit")
    return [quota.key, ipQuota.key]
  })

export const refundQuestion = async ({ db }: Deps, quotaKeys: string[]): Promise<void> => {
  for (const key of quotaKeys) await refundQuota(db, key)
}

/** Refunds a question that its client cancelled, up to `REFUNDED_CANCELLATIONS` times a day. */
export const refundCancelledQuestion = async (
  deps: Deps,
  owner: Owner,
  quotaKeys: string[],
): Promise<void> => {
  const name = `cancellations:${getOwnerKey(deps, owner)}`
  const quota = buildDailyQuota(deps, name, REFUNDED_CANCELLATIONS)
  const { granted } = await takeQuota(deps.db, deps.clock.now(), quota)
  if (granted > 0) await refundQuestion(deps, quotaKeys)
}

/** Counts one new thread or throws a 429. */
export const chargeThread = async (deps: Deps, tx: Transaction, owner: Owner): Promise<void> => {
  const chargeQuota = (name: string, limit: number): Promise<unknown> =>
    requireQuota(tx, deps.clock.now(), buildDailyQuota(deps, name, limit))
  await chargeQuota(`threads:${getOwnerKey(deps, owner)}`, THREADS_PER_OWNER)
  if (owner.kind === "guest") await chargeQuota(`ip-threads:${owner.ipHash}`, GUEST_THREADS_PER_IP)
}
