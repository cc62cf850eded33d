import { type BloodRequest, bloodStatusAt, type ManagedBloodRequest } from "@meydan/contracts"
import { eq, inArray } from "drizzle-orm"
import { type Deps, publicUrl } from "../../core/deps.ts"
import { users } from "../../db/schema/accounts.ts"
import {
  type BloodRequestRow,
  type DonationOfferRow,
  donationOffers,
} from "../../db/schema/blood.ts"
import { notifications } from "../../db/schema/notifications.ts"
import type { Caller } from "../../http/endpoint.ts"
import { findListedHospital } from "./hospitals.ts"
import { publicPathOf } from "./messages.ts"
import { countOffers, redactPhoneNumbers } from "./rules.ts"

type NamedOffer = DonationOfferRow & { donorName: string }

/** Loads what `requests` need in a fixed number of queries, and gives a function for each. */
type Presenter<View> = (
  deps: Deps,
  caller: Caller | undefined,
  requests: BloodRequestRow[],
) => Promise<(request: BloodRequestRow) => View>

const loadOffers = async (
  { db }: Deps,
  requests: BloodRequestRow[],
): Promise<(request: BloodRequestRow) => NamedOffer[]> => {
  const offers = new Map(requests.map(({ id }) => [id, [] as NamedOffer[]]))
  const rows = await db
    .select({ offer: donationOffers, donorName: users.displayName })
    .from(donationOffers)
    .innerJoin(users, eq(users.id, donationOffers.userId))
    .where(inArray(donationOffers.bloodRequestId, [...offers.keys()]))
    .orderBy(donationOffers.createdAt)
  for (const { offer, donorName } of rows) {
    offers.get(offer.bloodRequestId)?.push({ ...offer, donorName })
  }
  return ({ id }) => offers.get(id) ?? []
}

const toPublicFields = (
  deps: Deps,
  caller: Caller | undefined,
  request: BloodRequestRow,
  offers: NamedOffer[],
): BloodRequest => {
  const listed = findListedHospital(deps, request.hospital)
  return {
    id: request.id,
    bloodGroup: request.bloodGroup,
    units: request.units,
    hospital: request.hospital,
    location: listed?.location ?? request.pin,
    whereToGo: listed?.whereToGo ?? null,
    whereToGoEn: listed?.whereToGoEn ?? null,
    note: request.note && redactPhoneNumbers(request.note),
    deadline: request.deadline.toISOString(),
    status: bloodStatusAt(request, deps.clock.now()),
    ...countOffers(offers),
    mine: request.userId === caller?.id,
    myOffer: offers.find(({ userId }) => userId === caller?.id)?.status ?? null,
    shareUrl: publicUrl(deps, publicPathOf(request)),
    createdAt: request.createdAt.toISOString(),
  }
}

export const createPublicPresenter: Presenter<BloodRequest> = async (deps, caller, requests) => {
  const getOffers = await loadOffers(deps, requests)
  return (request) => toPublicFields(deps, caller, request, getOffers(request))
}

export const createManagedPresenter: Presenter<ManagedBloodRequest> = async (
  deps,
  caller,
  requests,
) => {
  const getOffers = await loadOffers(deps, requests)
  const alertIds = requests.flatMap(({ alertId }) => alertId ?? [])
  const alerts = await deps.db
    .select()
    .from(notifications)
    .where(inArray(notifications.id, alertIds))
  const alertById = new Map<number | null, ManagedBloodRequest["alerts"]>(
    alerts.map((alert) => [alert.id, alert]),
  )
  return (request) => ({
    ...toPublicFields(deps, caller, request, getOffers(request)),
    note: request.note,
    userId: request.userId,
    verifiedBy: request.verifiedBy,
    contactPhone: request.contactPhone,
    removalReason: request.removalReason,
    revision: request.revision,
    pendingSince: request.pendingSince.toISOString(),
    dutyPhone: deps.town.dutyPhone ?? null,
    alerts: alertById.get(request.alertId) ?? null,
    offers: getOffers(request).map(({ id, donorName, status, changedAt }) => ({
      id,
      // Owner only: a name next to a request's blood group implies the donor's own group.
      donorName: request.userId === caller?.id ? donorName : "",
      status,
      at: changedAt.toISOString(),
    })),
  })
}

export const toManagedRequest = async (
  deps: Deps,
  caller: Caller | undefined,
  request: BloodRequestRow,
): Promise<ManagedBloodRequest> => (await createManagedPresenter(deps, caller, [request]))(request)
