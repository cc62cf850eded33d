import { and, eq, sql } from "drizzle-orm"
import { z } from "zod"
import type { Deps } from "../../core/deps.ts"
import { type NotificationRow, notifications } from "../../db/schema/notifications.ts"
import { defineJob } from "../../jobs/job.ts"
import { type Batch, FINAL_CURSOR, loadBatch } from "./audience.ts"
import { handlePushResult } from "./follow-up.ts"
import { notPushed, type PushResult, pushTo } from "./push.ts"
import { findDeliverable } from "./record.ts"

/** Returns false if another process has taken over the job and already advanced the cursor. */
const saveProgress = (
  deps: Deps,
  notification: NotificationRow,
  { recipients, nextCursor }: Batch,
  result: PushResult,
): Promise<boolean> =>
  deps.db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(notifications)
      .set({
        fannedOutTo: nextCursor,
        recipients: sql`${notifications.recipients} + ${recipients.length}`,
      })
      .where(
        and(
          eq(notifications.id, notification.id),
          sql`${notifications.fannedOutTo} is not distinct from ${notification.fannedOutTo}`,
        ),
      )
    if (rowCount === 0) return false
    await handlePushResult(deps, tx, notification, { recipients, result, attempt: 1 })
    return true
  })

/** Progress is saved after each batch, so an interrupted run repeats at most one batch. */
export const fanOut = defineJob(
  "fan-out-notification",
  z.object({ id: z.number() }),
  async (deps, { id }, { signal }) => {
    let isGatewayDown = false

    const deliverBatch = async (notification: NotificationRow, batch: Batch): Promise<boolean> => {
      // After one failed call, later batches go straight to the retry job. A timeout on each would
      // delay the inbox entries and the fallback messages.
      const result = isGatewayDown
        ? notPushed(batch.recipients)
        : await pushTo(deps, notification, batch.recipients)
      isGatewayDown = Boolean(result.gatewayDown)
      return saveProgress(deps, notification, batch, result)
    }

    let batch: Batch | undefined
    do {
      signal.throwIfAborted()
      const notification = await findDeliverable(deps, id)
      if (!notification) return
      batch ??= await loadBatch(deps, notification, notification.fannedOutTo)

      // The next batch loads while this one is at the gateway.
      const [isSaved, nextBatch]: [boolean, Batch | undefined] = await Promise.all([
        deliverBatch(notification, batch),
        batch.nextCursor === FINAL_CURSOR
          ? undefined
          : loadBatch(deps, notification, batch.nextCursor),
      ])
      if (!isSaved) return
      batch = nextBatch
    } while (batch)
  },
  "push",
)
