import {
  type Day,
  epochOf,
  type Instant,
  type Point,
  shiftDay,
  type TownTime,
} from "../core/index.ts"
import type { PharmacyDuty } from "./pharmacy.ts"

/** The town's wall-clock time at which one day's rota ends and the next begins. */
export const ROTA_SWITCH_TIME = "08:30"

export type DutyPeriod = { dutyStart: Date; dutyEnd: Date }

export const getRotaPeriod = (day: Day, time: TownTime): DutyPeriod => ({
  dutyStart: time.instantOf(day, ROTA_SWITCH_TIME),
  dutyEnd: time.instantOf(shiftDay(day, 1), ROTA_SWITCH_TIME),
})

/** The day whose rota period contains `at`: the previous calendar day until the switch time. */
export const getRotaDay = (at: Instant, time: TownTime): Day =>
  shiftDay(time.dayOf(at), time.clockOf(at) < ROTA_SWITCH_TIME ? -1 : 0)

/** The duties in force at `at`. Of one pharmacy's overlapping duties, the last to end is kept. */
export const filterActiveDuties = (
  duties: readonly PharmacyDuty[],
  at: Instant,
): PharmacyDuty[] => {
  const atMs = epochOf(at)
  const dutiesByPharmacy = new Map<string, PharmacyDuty>()
  for (const duty of duties) {
    if (atMs < epochOf(duty.dutyStart) || atMs >= epochOf(duty.dutyEnd)) continue
    const other = dutiesByPharmacy.get(duty.pharmacyId)
    if (!other || epochOf(other.dutyEnd) < epochOf(duty.dutyEnd)) {
      dutiesByPharmacy.set(duty.pharmacyId, duty)
    }
  }
  return [...dutiesByPharmacy.values()]
}

/** A duty is listed on the date it starts and on each later date that it covers to midnight. */
export const groupDutiesByDay = (
  duties: readonly PharmacyDuty[],
  time: TownTime,
): Map<Day, PharmacyDuty[]> => {
  const dutiesByDay = new Map<Day, PharmacyDuty[]>()
  for (const duty of duties) {
    const endDay = time.dayOf(duty.dutyEnd)
    let day = time.dayOf(duty.dutyStart)
    do {
      dutiesByDay.set(day, [...(dutiesByDay.get(day) ?? []), duty])
      day = shiftDay(day, 1)
    } while (day < endDay)
  }
  return dutiesByDay
}

export const getPharmacyLocation = ({
  lat,
  lng,
}: Pick<PharmacyDuty, "lat" | "lng">): Point | null =>
  lat === null || lng === null ? null : { lat, lng }
