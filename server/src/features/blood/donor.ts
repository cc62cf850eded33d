import type { DonorRecord } from "@meydan/contracts"
import { and, desc, eq, gt, inArray, lte, max } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import { alertPauses, bloodRequests, donationOffers } from "../../db/schema/blood.ts"
import type { Caller } from "../../http/endpoint.ts"
import { notify } from "../notifications/index.ts"
import { REST_IS_OVER } from "./messages.ts"

/** More than a lifetime of giving four times a year. */
const LONGEST_HISTORY = 200

const nextDonationDay = async (
  { db, clock, town }: BaseDeps,
  donor: Caller,
): Promise<string | null> => {
  const resting = gt(donationOffers.restEndsOn, town.time.dayOf(clock.now()))
  const { day } = found(
    await db
      .select({ day: max(donationOffers.restEndsOn) })
      .from(donationOffers)
      .where(and(eq(donationOffers.userId, donor.id), resting)),
  )
  return day
}

export const readDonorRecord = async (deps: BaseDeps, donor: Caller): Promise<DonorRecord> => {
  const history = await deps.db
    .select({
      bloodRequestId: donationOffers.bloodRequestId,
      hospital: bloodRequests.hospital,
      status: donationOffers.status,
      at: donationOffers.changedAt,
    })
    .from(donationOffers)
    .innerJoin(bloodRequests, eq(bloodRequests.id, donationOffers.bloodRequestId))
    .where(
      and(
        eq(donationOffers.userId, donor.id),
        inArray(donationOffers.status, ["coming", "donated"]),
      ),
    )
    .orderBy(desc(donationOffers.changedAt))
    .limit(LONGEST_HISTORY)
  const [pause] = await deps.db
    .select()
    .from(alertPauses)
    .where(and(eq(alertPauses.userId, donor.id), gt(alertPauses.until, deps.clock.now())))
  return {
    history: history.map((offer) => ({ ...offer, at: offer.at.toISOString() })),
    nextDonationOn: await nextDonationDay(deps, donor),
    alertsPausedUntil: pause?.until.toISOString() ?? null,
  }
}

export const pauseAlerts = async (deps: BaseDeps, donor: Caller): Promise<void> => {
  const day = await nextDonationDay(deps, donor)
  if (!day) throw new AppError("no_rest_due")
  // The reminder goes out then, so it is a civil hour.
  const until = deps.town.time.instantOf(day, "09:00")
  await deps.db
    .insert(alertPauses)
    .values({ userId: donor.id, until })
    .onConflictDoUpdate({ target: alertPauses.userId, set: { until } })
}

export const resumeAlerts = async ({ db }: BaseDeps, donor: Caller): Promise<void> => {
  await db.delete(alertPauses).where(eq(alertPauses.userId, donor.id))
}

export const endPauses = (deps: BaseDeps): Promise<void> =>
  deps.db.transaction(async (tx) => {
    const ended = await tx
      .delete(alertPauses)
      .where(lte(alertPauses.until, deps.clock.now()))
      .returning()
    await notify(deps, tx, { to: ended.map(({ userId }) => userId), ...REST_IS_OVER })
  })
