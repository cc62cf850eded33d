import {
  after,
  DAY,
  filterActiveDuties,
  getFirstDay,
  getNextMonth,
  type Month,
  type PharmacyDuty,
} from "@meydan/contracts"
import { and, eq, gt, lte } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import { pharmacies, pharmacyDuties } from "../../db/schema/pharmacies.ts"

/** How long a phone can stay offline and still switch rotas from its cache. */
const UPCOMING_WINDOW_MS = 7 * DAY

/** The duties in force at any instant from `from` to `to`, both inclusive, by pharmacy name. */
const getDutiesBetween = async (
  { db }: BaseDeps,
  from: Date,
  to: Date,
): Promise<PharmacyDuty[]> => {
  const rows = await db
    .select({
      id: pharmacyDuties.id,
      pharmacyId: pharmacies.id,
      pharmacyName: pharmacies.name,
      phone: pharmacies.phone,
      address: pharmacies.address,
      lat: pharmacies.lat,
      lng: pharmacies.lng,
      dutyStart: pharmacyDuties.dutyStart,
      dutyEnd: pharmacyDuties.dutyEnd,
    })
    .from(pharmacyDuties)
    .innerJoin(pharmacies, eq(pharmacies.id, pharmacyDuties.pharmacyId))
    .where(and(gt(pharmacyDuties.dutyEnd, from), lte(pharmacyDuties.dutyStart, to)))
    .orderBy(pharmacies.key, pharmacyDuties.dutyStart)
  return rows.map((row) => ({
    ...row,
    dutyStart: row.dutyStart.toISOString(),
    dutyEnd: row.dutyEnd.toISOString(),
  }))
}

export const getDutiesAt = async (deps: BaseDeps, at: Date): Promise<PharmacyDuty[]> =>
  filterActiveDuties(await getDutiesBetween(deps, at, at), at)

export const getUpcomingDuties = (deps: BaseDeps): Promise<PharmacyDuty[]> => {
  const now = deps.clock.now()
  return getDutiesBetween(deps, now, after(now, UPCOMING_WINDOW_MS))
}

export const getMonthDuties = (deps: BaseDeps, month: Month): Promise<PharmacyDuty[]> => {
  const { instantOf } = deps.town.time
  const monthStart = instantOf(getFirstDay(month))
  const nextMonthStart = instantOf(getFirstDay(getNextMonth(month)))
  return getDutiesBetween(deps, monthStart, nextMonthStart)
}
