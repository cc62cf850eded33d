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

/** Sorts after every user id, so a completed fan-out stores no recipient's id as its cursor. */
const FINAL_CURSOR = "ffffffff-ffff-ffff-ffff-ffffffffffff"

type FinishedBatch = { cursor: string; recipients: Recipient[]; result: PushResult }

/** Returns false if another process has taken over the job and already advanced the cursor. */
const saveProgress = (
  deps: Deps,
  notification: NotificationRow,
  { cursor, recipients, result }: FinishedBatch,
): Promise<boolean> =>
  deps.db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(notifications)
      .set({
        fannedOutTo: cursor,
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

/** Progress is saved after each batch, so an interrupted run repeats at most one batch. */
export const fanOut = defineJob(
  "fan-out-notification",
  z.object({ id: z.number() }),
  async (deps, { id }, { signal }) => {
    let isGatewayDown = false

    const deliverBatch = async (
      notification: NotificationRow,
      batch: Recipient[],
      cursor: string,
    ): Promise<boolean> => {
      const recipients = batch.filter(({ isEnabled }) => isEnabled)
      // After one failed call, later batches go straight to the retry job. A timeout on each would
      // delay the inbox entries and the fallback messages.
      const result = isGatewayDown
        ? notPushed(recipients)
        : await pushTo(deps, notification, recipients)
      isGatewayDown = Boolean(result.gatewayDown)
      return saveProgress(deps, notification, { cursor, recipients, result })
    }

    let batch: Recipient[] | undefined
    for (;;) {
      signal.throwIfAborted()
      const notification = await findDeliverable(deps, id)
      if (!notification) return
      batch ??= await takeBatch(deps, notification, notification.fannedOutTo)
      if (batch.length === 0) return
      const cursor: string = batch[RECIPIENTS_PER_BATCH - 1]?.id ?? FINAL_CURSOR

      // takeBatch is idempotent, so the next batch can load while this one is at the gateway.
      const [isSaved, nextBatch]: [boolean, Recipient[]] = await Promise.all([
        deliverBatch(notification, batch, cursor),
        cursor === FINAL_CURSOR ? [] : takeBatch(deps, notification, cursor),
      ])
      if (!isSaved) return
      batch = nextBatch
    }
  },
  "push",
)
