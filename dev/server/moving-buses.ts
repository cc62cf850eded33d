import { HOUR, MINUTE, SECOND, type TownTime } from "@meydan/contracts"
import type { BaseDeps } from "../../server/src/core/deps.ts"
import {
  currentTimetable,
  type Pattern,
  pointAlong,
  serviceDaysBetween,
  type Timetable,
  type Trip,
} from "../../server/src/features/timetable/index.ts"
import type { VehicleFeed, VehicleReport } from "../../server/src/ports/vehicle-feed.ts"
import { roamingBuses } from "./roaming-buses.ts"

const WAIT_AT_TERMINUS = 2 * MINUTE
const EXTRA_HEADWAY = 20 * MINUTE
/** Longer than any trip with its delay. */
const LOOK_BACK = 4 * HOUR

/** A bus's drive along a pattern. An extra one keeps a trip's pace, and is in no timetable. */
type Drive = { trip: Trip; leavesAt: number; extra: boolean }

/** A number from 0 to 1 that is the same for a drive at every reading. */
const luckOf = ({ trip, leavesAt }: Drive, salt: number): number =>
  Math.abs(Math.sin(leavesAt / MINUTE + trip.pattern.shape.length * salt) * 9973) % 1

/** How many seconds of its timing the bus has driven: it leaves late, and meets traffic in waves. */
const progressOf = (drive: Drive, now: number): number => {
  const driving = Math.max(0, (now - drive.leavesAt) / SECOND - 60 * luckOf(drive, 1))
  const pace = 1.02 - 0.14 * luckOf(drive, 2)
  return driving * pace - 20 * (1 - Math.cos(driving / (60 + 60 * luckOf(drive, 3))))
}

/** Nothing once the trip is over. */
const metresAfter = ({ pattern, timing }: Trip, seconds: number): number | undefined => {
  const next = timing.arrivals.findIndex((arrival, call) => call > 0 && arrival > seconds)
  const [from, to] = [pattern.stops[next - 1], pattern.stops[next]]
  if (!from || !to) return undefined
  const [left = 0, due = 0] = [timing.departures[next - 1], timing.arrivals[next]]
  return from.along + (to.along - from.along) * Math.max(0, (seconds - left) / (due - left || 1))
}

const reportOf = (drive: Drive, now: number): VehicleReport[] => {
  const { trip, leavesAt, extra } = drive
  const at = now - Math.round(5 * SECOND * luckOf(drive, 4))
  const metres =
    leavesAt - at < WAIT_AT_TERMINUS ? metresAfter(trip, progressOf(drive, at)) : undefined
  if (metres === undefined) return []
  return [
    {
      vehicleId: `${trip.pattern.id}-${(leavesAt / SECOND).toString(36)}`,
      line: trip.pattern.line.id,
      tripId: extra ? undefined : trip.id,
      at,
      ...pointAlong(trip.pattern.shape, metres),
    },
  ]
}

/** Fills the hours in which a direction has no trips: nights, days off, and a calendar that ran out. */
const extraDrives = (trip: Trip, timetabled: Drive[], now: number): Drive[] => {
  const latest = now + WAIT_AT_TERMINUS
  const last = latest - ((latest - trip.start * SECOND) % EXTRA_HEADWAY)
  return Array.from({ length: LOOK_BACK / EXTRA_HEADWAY }, (_, ago) => last - ago * EXTRA_HEADWAY)
    .filter((leavesAt) =>
      timetabled.every((drive) => Math.abs(drive.leavesAt - leavesAt) > HOUR / 2),
    )
    .map((leavesAt) => ({ trip, leavesAt, extra: true }))
}

const drivesAround = (timetable: Timetable, time: TownTime, now: number): Drive[] => {
  const [from, to] = [now - LOOK_BACK - HOUR, now + HOUR]
  const days = serviceDaysBetween(timetable, time, from, to)

  const drivesOn = (patterns: Pattern[]): Drive[] => {
    const trips = patterns.flatMap((pattern) => pattern.trips)
    const timetabled = days.flatMap(({ startsAt, services }) =>
      trips
        .filter(({ serviceId }) => services.has(serviceId))
        .map((trip) => ({ trip, leavesAt: startsAt + trip.start * SECOND, extra: false }))
        .filter(({ leavesAt }) => leavesAt > from && leavesAt < to),
    )
    return trips[0] ? [...timetabled, ...extraDrives(trips[0], timetabled, now)] : []
  }

  return [...timetable.patternsByLine.values()].flatMap((patterns) =>
    [0, 1].flatMap((way) => drivesOn(patterns.filter(({ direction }) => direction === way))),
  )
}

/** Where the buses of a timetable are at a moment. */
export const busesAt = (timetable: Timetable, time: TownTime, now: number): VehicleReport[] => {
  if (timetable.patterns.length === 0) return roamingBuses(timetable, now)
  const reports = drivesAround(timetable, time, now).flatMap((drive) => reportOf(drive, now))
  // Some files list one departure twice.
  return [...new Map(reports.map((report) => [report.vehicleId, report])).values()]
}

/** Stands in for a town's live feed, along whichever timetable is loaded. */
export const movingBuses = (deps: BaseDeps): VehicleFeed => ({
  read: () =>
    Promise.resolve({
      vehicles: busesAt(currentTimetable(deps), deps.town.time, deps.clock.now().getTime()),
    }),
})
