import { after, DAY } from "@meydan/contracts"
import { and, eq, exists, isNotNull, lt } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import type { Transaction } from "../../db/connect.ts"
import { alertPauses, bloodRequests, contactReveals } from "../../db/schema/blood.ts"
import { inboxEntries, notifications } from "../../db/schema/notifications.ts"
import { close, lockNotClosed } from "./close.ts"

const CONTACT_KEPT_FOR = 30 * DAY
const REVEALS_KEPT_FOR = 365 * DAY

const ERASED = { contactPhone: null, note: null }

/** For withdrawn consent. The alerts that someone received would give their group away. */
export const forgetDonor = async (tx: Transaction, userId: string): Promise<void> => {
  const donorAlert = tx
    .select()
    .from(notifications)
    .where(and(eq(notifications.id, inboxEntries.notificationId), isNotNull(notifications.donors)))
  await tx.delete(inboxEntries).where(and(eq(inboxEntries.userId, userId), exists(donorAlert)))
  await tx.delete(alertPauses).where(eq(alertPauses.userId, userId))
}

/** For a deleted account: its requests close, and keep nothing that leads back to it. */
export const forgetUser = async (
  deps: BaseDeps,
  tx: Transaction,
  userId: string,
): Promise<void> => {
  const theirs = eq(bloodRequests.userId, userId)
  for (const { id } of await lockNotClosed(tx, theirs)) {
    await close(deps, tx, id, { status: "removed" })
  }
  await tx.update(bloodRequests).set(ERASED).where(theirs)
}

export const eraseOldContacts = async ({ db, clock }: BaseDeps): Promise<void> => {
  const now = clock.now()
  const longClosed = lt(bloodRequests.closedAt, after(now, -CONTACT_KEPT_FOR))
  await db
    .update(bloodRequests)
    .set(ERASED)
    .where(and(isNotNull(bloodRequests.contactPhone), longClosed))
  await db.delete(contactReveals).where(lt(contactReveals.createdAt, after(now, -REVEALS_KEPT_FOR)))
}
