import { and, eq, gt, isNull, or, type SQL, sql } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import type { Queries } from "../../db/connect.ts"
import { type NotificationRow, notifications } from "../../db/schema/notifications.ts"

export const stillTrue = (now: Date): SQL | undefined =>
  or(isNull(notifications.validUntil), gt(notifications.validUntil, now))

/** Nothing, once the notification has lapsed or been withdrawn. */
export const findDeliverable = async (
  { db, clock }: BaseDeps,
  id: number,
): Promise<NotificationRow | undefined> => {
  const [notification] = await db
    .select()
    .from(notifications)
    .where(and(eq(notifications.id, id), stillTrue(clock.now())))
  return notification
}

export type Outcomes = Pick<NotificationRow, "sent" | "failed" | "overBudget">

export const countOutcomes = async (
  db: Queries,
  id: number,
  { sent = 0, failed = 0, overBudget = 0 }: Partial<Outcomes>,
): Promise<void> => {
  await db
    .update(notifications)
    .set({
      sent: sql`${notifications.sent} + ${sent}`,
      failed: sql`${notifications.failed} + ${failed}`,
      overBudget: sql`${notifications.overBudget} + ${overBudget}`,
    })
    .where(eq(notifications.id, id))
}
