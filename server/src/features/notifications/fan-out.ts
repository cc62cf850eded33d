import { and, eq, sql } from "drizzle-orm"
import { z } from "zod"
import type { Deps } from "../../core/deps.ts"
import { type NotificationRow, notifications } from "../../db/schema/notifications.ts"
import { defineJob } from "../../jobs/job.ts"
import { type Recipient, takeBatch } from "./audience.ts"
import { followUp } from "./follow-up.ts"
import { notPushed, type PushResult, pushTo } from "./push.ts"
import { findDeliverable } from "./record.ts"
import { RECIPIENTS_PER_BATCH } from "./rules.ts"

type FinishedBatch = { lastUserId: string; recipients: Recipient[]; result: PushResult }

/** False if another process moved on first, having taken this one for dead. */
const saveProgress = (
  deps: Deps,
  notification: NotificationRow,
  { lastUserId, recipients, result }: FinishedBatch,
): Promise<boolean> =>
  deps.db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(notifications)
      .set({
        fannedOutTo: lastUserId,
        recipients: sql`${notifications.recipients} + ${recipients.length}`,
      })
      .where(
        and(
          eq(notifications.id, notification.id),
          sql`${notifications.fannedOutTo} is not distinct from ${notification.fannedOutTo}`,
        ),
      )
    if (rowCount === 0) return false
    await followUp(deps, tx, notification, { recipients, result, attempt: 1 })
    return true
  })

/** Progress is saved after each batch, so a run that is cut short repeats at most one. */
export const fanOut = defineJob(
  "fan-out-notification",
  z.object({ id: z.number() }),
  async (deps, { id }, { signal }) => {
    let result: PushResult | undefined
    for (;;) {
      signal.throwIfAborted()
      const notification = await findDeliverable(deps, id)
      if (!notification) return
      const batch = await takeBatch(deps, notification, notification.fannedOutTo)
      const lastUserId = batch.at(-1)?.id
      if (!lastUserId) return

      const recipients = batch.filter(({ isEnabled }) => isEnabled)
      // Waiting out a hung gateway batch after batch would hold up everyone's inbox and mail.
      result = result?.gatewayDown
        ? notPushed(recipients)
        : await pushTo(deps, notification, recipients)
      const saved = await saveProgress(deps, notification, { lastUserId, recipients, result })
      if (!saved || batch.length < RECIPIENTS_PER_BATCH) return
    }
  },
  "push",
)
