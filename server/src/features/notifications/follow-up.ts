import { idSchema } from "@meydan/contracts"
import { inArray } from "drizzle-orm"
import { z } from "zod"
import type { Deps } from "../../core/deps.ts"
import type { Transaction } from "../../db/connect.ts"
import { devices } from "../../db/schema/accounts.ts"
import type { NotificationRow } from "../../db/schema/notifications.ts"
import { defineJob } from "../../jobs/job.ts"
import { findRecipients, type Recipient } from "./audience.ts"
import { queueFallback } from "./fallback.ts"
import { type PushResult, pushTo } from "./push.ts"
import { countOutcomes, findDeliverable } from "./record.ts"
import {
  isUrgent,
  pauseAfterAttempt,
  getJobPriority,
  PUSH_ATTEMPTS,
  PUSH_ATTEMPTS_BEFORE_FALLBACK,
} from "./rules.ts"

type PushedBatch = { recipients: Recipient[]; result: PushResult; attempt: number }

/** Those whom no device told: `delayed` may yet get a push, and `unreachable` never will. */
const sortMissed = (
  { recipients, result }: PushedBatch,
  mayRetry: boolean,
): { delayed: Recipient[]; unreachable: Recipient[] } => {
  const dead = new Set(result.dead)
  const failed = new Set(result.failed)
  const missed = recipients.filter((recipient) =>
    recipient.devices.every(({ token }) => dead.has(token) || failed.has(token)),
  )
  const isDelayed = (recipient: Recipient): boolean =>
    mayRetry && recipient.devices.some(({ token }) => !dead.has(token))
  return { delayed: missed.filter(isDelayed), unreachable: missed.filter((one) => !isDelayed(one)) }
}

/** Records each recipient of `batch` as sent or failed, or queues a retry or a fallback message. */
export const handlePushResult = async (
  deps: Deps,
  tx: Transaction,
  notification: NotificationRow,
  batch: PushedBatch,
): Promise<void> => {
  const { id, kind } = notification
  const { recipients, result, attempt } = batch
  if (result.dead.length > 0) await tx.delete(devices).where(inArray(devices.token, result.dead))

  const { delayed, unreachable } = sortMissed(batch, Boolean(deps.push) && attempt < PUSH_ATTEMPTS)
  const overdue = attempt >= PUSH_ATTEMPTS_BEFORE_FALLBACK ? delayed : []
  const queued = isUrgent(kind)
    ? await queueFallback(deps, tx, notification, [...unreachable, ...overdue])
    : new Set()

  const userIds = delayed.map((recipient) => recipient.id).filter((userId) => !queued.has(userId))
  if (userIds.length > 0) {
    await retryPush.enqueue(
      tx,
      { id, userIds, attempt: attempt + 1 },
      // Runs after first attempts, which also write the inbox rows and queue the e-mail.
      { priority: getJobPriority(kind) + 1, delay: pauseAfterAttempt(attempt) },
    )
  }

  const failureOutcome = isUrgent(kind) && deps.sms ? "overBudget" : "failed"
  await countOutcomes(tx, id, {
    sent: recipients.length - delayed.length - unreachable.length,
    [failureOutcome]: unreachable.filter((recipient) => !queued.has(recipient.id)).length,
  })
}

export const retryPush = defineJob(
  "push-again",
  z.object({ id: z.number(), userIds: z.array(idSchema), attempt: z.number() }),
  async (deps, { id, userIds, attempt }): Promise<void> => {
    const notification = await findDeliverable(deps, id)
    if (!notification) return
    const candidates = await findRecipients(deps, notification.kind, userIds)
    const recipients = candidates.filter(({ isEnabled }) => isEnabled)
    const result = await pushTo(deps, notification, recipients)
    await deps.db.transaction(async (tx) => {
      // Users who have since deleted their account or disabled this kind count as failed.
      await countOutcomes(tx, id, { failed: userIds.length - recipients.length })
      await handlePushResult(deps, tx, notification, { recipients, result, attempt })
    })
  },
  "push",
)
