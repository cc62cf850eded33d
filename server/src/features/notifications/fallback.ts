import { idSchema } from "@meydan/contracts"
import { and, eq } from "drizzle-orm"
import { z } from "zod"
import type { Deps } from "../../core/deps.ts"
import { refundQuota, takeQuota } from "../../core/quota.ts"
import type { Transaction } from "../../db/connect.ts"
import { type UserRow, users } from "../../db/schema/accounts.ts"
import type { NotificationRow } from "../../db/schema/notifications.ts"
import { defineJob, type JobRun } from "../../jobs/job.ts"
import { hasKindEnabled, type Recipient } from "./audience.ts"
import { composeMail, composeSms } from "./compose.ts"
import { countOutcomes, findDeliverable } from "./record.ts"
import { getJobPriority, RECIPIENTS_PER_BATCH, smsAllowance } from "./rules.ts"

/** With the queue's pauses, about three and a half hours. */
const MAX_ATTEMPTS = 10

const messageSchema = z.object({ id: z.number(), userId: idSchema })

/** Resolves to whether the message was sent. Rethrows a `send` error unless `isLastAttempt`. */
const deliverMessage = async (
  deps: Deps,
  { id, userId }: z.infer<typeof messageSchema>,
  { isLastAttempt }: JobRun,
  send: (notification: NotificationRow, user: UserRow) => Promise<void>,
): Promise<boolean> => {
  const notification = await findDeliverable(deps, id)
  if (!notification) return false
  const [user] = await deps.db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), hasKindEnabled(notification.kind)))
  let sent = false
  try {
    if (user) await send(notification, user)
    sent = user !== undefined
  } catch (err) {
    if (!isLastAttempt) throw err
    deps.log.error({ err }, "fallback message failed on its last attempt")
  }
  await countOutcomes(deps.db, id, sent ? { sent: 1 } : { failed: 1 })
  return sent
}

export const sendMail = defineJob(
  "send-notification-mail",
  messageSchema,
  async (deps, message, run) => {
    await deliverMessage(deps, message, run, (notification, user) =>
      deps.mailer.send(composeMail(deps, notification, user)),
    )
  },
  "mail",
)

export const sendSms = defineJob(
  "send-notification-sms",
  messageSchema.extend({ budget: z.string() }),
  async (deps, message, run) => {
    const sent = await deliverMessage(deps, message, run, async (notification, user) => {
      if (!deps.sms) throw new Error("This process has no SMS gateway")
      await deps.sms.send(composeSms(deps, notification, user))
    })
    if (!sent) await refundQuota(deps.db, message.budget)
  },
  "sms",
)

/** As many of the recipients as today's budget pays for, and that budget's key. */
const payForSms = async (
  { sms, clock, town, settings }: Deps,
  tx: Transaction,
  { kind }: NotificationRow,
  recipients: Recipient[],
): Promise<{ paid: Recipient[]; budget: string }> => {
  const now = clock.now()
  const budget = `sms:blood:${town.time.dayOf(now)}`
  if (!sms || recipients.length === 0) return { paid: [], budget }
  const quota = {
    key: budget,
    limit: smsAllowance(kind, settings.BLOOD_SMS_DAILY_BUDGET),
    resetsAt: town.time.nextMidnight(now),
  }
  const { granted } = await takeQuota(tx, now, quota, recipients.length)
  return { paid: recipients.slice(0, granted), budget }
}

/** Queues a message to each sign-in address that can take one, and returns those users' ids. */
export const queueFallback = async (
  deps: Deps,
  tx: Transaction,
  notification: NotificationRow,
  recipients: Recipient[],
): Promise<Set<string>> => {
  const { id, kind, donors } = notification
  // Concurrent donor alerts interleave by batch, and messages to named recipients run before them.
  const priority = donors
    ? 2 + Math.floor(notification.recipients / RECIPIENTS_PER_BATCH)
    : getJobPriority(kind)
  const options = { priority, maxAttempts: MAX_ATTEMPTS }

  const byMail = recipients.filter(({ hasEmail }) => hasEmail)
  const byPhone = recipients.filter(({ hasEmail }) => !hasEmail)
  const { paid, budget } = await payForSms(deps, tx, notification, byPhone)
  const mails = byMail.map((recipient) => ({ id, userId: recipient.id }))
  const texts = paid.map((recipient) => ({ id, userId: recipient.id, budget }))
  await sendMail.enqueueEach(tx, mails, options)
  await sendSms.enqueueEach(tx, texts, options)
  return new Set([...mails, ...texts].map(({ userId }) => userId))
}
