import { DAY, SECOND, type TownTime } from "@meydan/contracts"
import type { TripChange } from "../../../ports/vehicle-feed.ts"
import {
  dayIn,
  endTime,
  type ServiceDay,
  serviceDaysBetween,
  timeIn,
  type Timetable,
  type Trip,
} from "../../timetable/index.ts"

/** A trip on one of its days. */
export type DatedTrip = { trip: Trip; serviceDay: ServiceDay }

/** The same in every process and after an import. A trip listed under two lines has one key. */
export const keyOf = ({ trip, serviceDay }: DatedTrip): string =>
  `${serviceDay.day}/${trip.id}/${trip.start}`

/** The service days that matter to riders now. */
export const daysAround = (timetable: Timetable, time: TownTime, now: number): ServiceDay[] =>
  serviceDaysBetween(timetable, time, now, now + DAY)

type TripName = Pick<TripChange, "tripId" | "startDate" | "startTime">
export type Present = { timetable: Timetable; days: ServiceDay[]; now: number }

/** The trip that a feed means. Where its words fit several, that is the one nearest the present. */
export const findTrip = (
  name: TripName,
  { timetable, days, now }: Present,
): DatedTrip | undefined => {
  const [day, start] = [dayIn(name.startDate ?? ""), timeIn(name.startTime ?? "")]
  const namesakes = timetable.tripsById.get(name.tripId) ?? []
  const trips = namesakes.filter(
    (trip) => namesakes.length === 1 || trip.start === (start ?? trip.start),
  )
  const distance = ({ trip, serviceDay }: DatedTrip): number =>
    Math.abs(serviceDay.startsAt + ((trip.start + endTime(trip)) / 2) * SECOND - now)
  return days
    .filter((serviceDay) => serviceDay.day === (day ?? serviceDay.day))
    .flatMap((serviceDay) => trips.map((trip) => ({ trip, serviceDay })))
    .filter(({ trip, serviceDay }) => serviceDay.services.has(trip.serviceId))
    .sort((a, b) => distance(a) - distance(b))[0]
}

/** `skipped` holds positions in the pattern's stops. */
export type Disruption = DatedTrip & { cancelled: boolean; skipped: ReadonlySet<number> }

export const disruptionOf = (change: TripChange, present: Present): Disruption | undefined => {
  const dated = findTrip(change, present)
  if (!dated) return undefined
  const calls = dated.trip.pattern.stops
  const skipped = change.skippedStops.map(({ sequence, stopId }) => {
    const numbered = calls.findIndex(
      (call) => call.sequence === sequence && call.stop.id === (stopId ?? call.stop.id),
    )
    return numbered >= 0 ? numbered : calls.findIndex(({ stop }) => stop.id === stopId)
  })
  return {
    ...dated,
    cancelled: change.cancelled,
    skipped: new Set(skipped.filter((index) => index >= 0)),
  }
}
