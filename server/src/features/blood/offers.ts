import {
  bloodStatusAt,
  type OfferOutcome,
  type OfferStatus,
  type RevealedContact,
  shiftDay,
} from "@meydan/contracts"
import { and, eq } from "drizzle-orm"
import type { BaseDeps, Deps } from "../../core/deps.ts"
import { AppError, found } from "../../core/errors.ts"
import { requireQuota } from "../../core/quota.ts"
import type { Transaction } from "../../db/connect.ts"
import {
  type BloodRequestRow,
  contactReveals,
  type DonationOfferRow,
  donationOffers,
} from "../../db/schema/blood.ts"
import type { Caller } from "../../http/endpoint.ts"
import { notify } from "../notifications/index.ts"
import { buildOfferMessage } from "./messages.ts"
import { countOffers, REVEALS_PER_DAY } from "./rules.ts"
import { lockRequest, ownerOf, requireUnfinished } from "./store.ts"

/** Each offer alerts the family, so one donor may change their mind only so often in a day. */
const OFFERS_PER_REQUEST = 3

type Answer = { request: BloodRequestRow; donor: Caller }

const findOffers = (tx: Transaction, { request, donor }: Answer): Promise<DonationOfferRow[]> =>
  tx
    .select()
    .from(donationOffers)
    .where(and(eq(donationOffers.bloodRequestId, request.id), eq(donationOffers.userId, donor.id)))

/** Seeing one request's number again on the same day costs nothing. */
const logReveal = async (
  deps: Deps,
  tx: Transaction,
  { request, donor }: Answer,
): Promise<void> => {
  const now = deps.clock.now()
  const { time } = deps.town
  const { rowCount } = await tx
    .insert(contactReveals)
    .values({ bloodRequestId: request.id, userId: donor.id, day: time.dayOf(now), createdAt: now })
    .onConflictDoNothing()
  if (rowCount === 0) return
  const key = `blood:reveals:${donor.id}`
  const cap = { key, limit: REVEALS_PER_DAY, resetsAt: time.nextMidnight(now) }
  await requireQuota(tx, now, cap, "too_many_reveals")
}

/** Notifies the owner that an offer changed to `status`. Does nothing unless the request is open. */
export const notifyOfferChange = async (
  deps: BaseDeps,
  tx: Transaction,
  request: BloodRequestRow,
  status: OfferStatus,
): Promise<void> => {
  if (bloodStatusAt(request, deps.clock.now()) !== "open") return
  const offers = await tx
    .select({ status: donationOffers.status })
    .from(donationOffers)
    .where(eq(donationOffers.bloodRequestId, request.id))
  const message = buildOfferMessage(request, status, countOffers(offers))
  await notify(deps, tx, { to: ownerOf(request), ...message })
}

const upsertOffer = async (
  deps: Deps,
  tx: Transaction,
  { request, donor }: Answer,
  fields: Pick<DonationOfferRow, "status" | "restEndsOn">,
): Promise<DonationOfferRow> => {
  const now = deps.clock.now()
  const changes = { ...fields, changedAt: now }
  const offer = found(
    await tx
      .insert(donationOffers)
      .values({ ...changes, bloodRequestId: request.id, userId: donor.id, createdAt: now })
      .onConflictDoUpdate({
        target: [donationOffers.bloodRequestId, donationOffers.userId],
        set: changes,
      })
      .returning(),
  )
  await notifyOfferChange(deps, tx, request, offer.status)
  return offer
}

const setOut = async (deps: Deps, tx: Transaction, answer: Answer): Promise<DonationOfferRow> => {
  const [earlier] = await findOffers(tx, answer)
  if (earlier?.status === "coming" || earlier?.status === "donated") return earlier
  const now = deps.clock.now()
  await requireQuota(tx, now, {
    key: `blood:offers:${answer.donor.id}:${answer.request.id}`,
    limit: OFFERS_PER_REQUEST,
    resetsAt: deps.town.time.nextMidnight(now),
  })
  return upsertOffer(deps, tx, answer, { status: "coming", restEndsOn: null })
}

export const offerToDonate = (deps: Deps, donor: Caller, id: string): Promise<RevealedContact> =>
  deps.db.transaction(async (tx) => {
    const request = await lockRequest(tx, donor, id)
    if (request.userId === donor.id) throw new AppError("own_blood_request_offered")
    requireUnfinished(request, deps.clock.now())
    if (request.status !== "open" || !request.contactPhone) throw new AppError("not_found")

    await logReveal(deps, tx, { request, donor })
    const offer = await setOut(deps, tx, { request, donor })
    return {
      id: offer.id,
      bloodRequestId: id,
      status: offer.status,
      contactPhone: request.contactPhone,
      createdAt: offer.createdAt.toISOString(),
    }
  })

/** Works on a closed request too: a family often marks it fulfilled before the donor sits up. */
export const settleOffer = (
  deps: Deps,
  donor: Caller,
  id: string,
  { status, restDays }: OfferOutcome,
): Promise<void> =>
  deps.db.transaction(async (tx) => {
    const answer = { request: await lockRequest(tx, donor, id), donor }
    const offer = found(await findOffers(tx, answer))
    if (offer.status === status) return
    if (offer.status !== "coming") throw new AppError("offer_settled")
    const today = deps.town.time.dayOf(deps.clock.now())
    const restEndsOn = status === "donated" ? shiftDay(today, restDays) : null
    await upsertOffer(deps, tx, answer, { status, restEndsOn })
  })
