import { after, DAY } from "@meydan/contracts"
import { and, eq, exists, inArray, isNotNull, lt, sql } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import type { Transaction } from "../../db/connect.ts"
import {
  alertPauses,
  bloodRequests,
  contactReveals,
  donationOffers,
} from "../../db/schema/blood.ts"
import { inboxEntries, notifications } from "../../db/schema/notifications.ts"
import { close, lockNotClosed } from "./close.ts"
import { notifyOfferChange } from "./offers.ts"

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

/**
 * Runs before an account is deleted. Closes the user's requests, erases their contact details, and
 * withdraws the user's offers so that no requester keeps waiting for them.
 */
export const closeBloodActivity = async (
  deps: BaseDeps,
  tx: Transaction,
  userId: string,
): Promise<void> => {
  const isOwnRequest = eq(bloodRequests.userId, userId)
  const isActiveOffer = and(eq(donationOffers.userId, userId), eq(donationOffers.status, "coming"))
  const hasActiveOffer = inArray(
    bloodRequests.id,
    tx.select({ id: donationOffers.bloodRequestId }).from(donationOffers).where(isActiveOffer),
  )
  // A single statement locks the rows in id order, so concurrent deletions cannot deadlock.
  const requests = await lockNotClosed(tx, sql`(${isOwnRequest} or ${hasActiveOffer})`)
  await tx.delete(donationOffers).where(isActiveOffer)
  for (const request of requests) {
    if (request.userId === userId) await close(deps, tx, request.id, { status: "removed" })
    else await notifyOfferChange(deps, tx, request, "withdrew")
  }
  await tx.update(bloodRequests).set(ERASED).where(isOwnRequest)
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
