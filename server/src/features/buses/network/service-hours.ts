import {
  type BusStatus,
  DAY,
  type Day,
  epochOf,
  SECOND,
  shiftDay,
  type TownTime,
} from "@meydan/contracts"
import {
  endTime,
  type ServiceDay,
  serviceDay,
  serviceDaysBetween,
  servicesOn,
  type Timetable,
} from "../../timetable/index.ts"

/** For a town whose timetable has no trips. */
const ASSUMED_HOURS = { from: "06:00", until: "23:00" }

/** 0 on the calendar's last day, and negative after it. */
export const daysLeftIn = ({ lastDay }: Timetable, today: Day): number | undefined =>
  lastDay ? (epochOf(lastDay) - epochOf(today)) / DAY : undefined

/** Once the calendar has run out, its last week is the best guide there is to a day's service. */
export const usualServiceDay = (timetable: Timetable, time: TownTime, day: Day): ServiceDay => {
  const weeksBack = Math.min(0, Math.floor((daysLeftIn(timetable, day) ?? 0) / 7))
  const services = servicesOn(timetable, shiftDay(day, weeksBack * 7))
  return { ...serviceDay(timetable, time, day), services }
}

/** Whether some bus should be out. */
export const inServiceHours = (timetable: Timetable, time: TownTime, now: number): boolean => {
  if (timetable.patterns.length === 0) {
    return time.clockOf(now) >= ASSUMED_HOURS.from && time.clockOf(now) < ASSUMED_HOURS.until
  }
  return serviceDaysBetween(timetable, time, now, now).some(({ day }) => {
    const { startsAt, services } = usualServiceDay(timetable, time, day)
    const seconds = (now - startsAt) / SECOND
    return timetable.patterns.some(({ trips }) =>
      trips.some(
        (trip) => trip.start <= seconds && seconds <= endTime(trip) && services.has(trip.serviceId),
      ),
    )
  })
}

/** The next trip to start on any line, within a week. */
export const nextDeparture = (
  timetable: Timetable,
  time: TownTime,
  now: number,
): BusStatus["firstDeparture"] => {
  let first: { at: number; lineId: string } | undefined
  for (const { startsAt, services } of serviceDaysBetween(timetable, time, now, now + 7 * DAY)) {
    if (first && first.at < startsAt) break
    for (const { trips, line } of timetable.patterns) {
      const next = trips.find(
        ({ start, serviceId }) => startsAt + start * SECOND >= now && services.has(serviceId),
      )
      const at = next ? startsAt + next.start * SECOND : Infinity
      if (at < (first?.at ?? Infinity)) first = { at, lineId: line.id }
    }
  }
  return first ? { at: new Date(first.at).toISOString(), lineId: first.lineId } : null
}
