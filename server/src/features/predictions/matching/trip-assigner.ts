import { HOUR, SECOND, type TownTime } from "@meydan/contracts"
import { LRUCache } from "lru-cache"
import {
  type Pattern,
  type ServiceDay,
  serviceDaysBetween,
  type Timetable,
  type Trip,
} from "../../timetable/index.ts"
import { findLowerBound } from "../math.ts"
import { isLoop, isNearStart, isPastHalfway } from "../network/pattern-position.ts"
import {
  getDelaySeconds,
  getScheduledDeparture,
  type TripInstance,
} from "../network/trip-instance.ts"

/** How early or late a bus can be and still match a trip. */
type Tolerance = { earlySeconds: number; lateSeconds: number }
const REPORTED_TRIP_TOLERANCE: Tolerance = { earlySeconds: 3 * 3600, lateSeconds: 2 * 3600 }
export const EN_ROUTE_TOLERANCE: Tolerance = { earlySeconds: 10 * 60, lateSeconds: 25 * 60 }
const LAYOVER_TOLERANCE: Tolerance = { earlySeconds: 60 * 60, lateSeconds: 20 * 60 }
/** A bus that has just reached the terminus may be very late for its next trip. */
const TURNAROUND_TOLERANCE: Tolerance = { earlySeconds: 60 * 60, lateSeconds: 40 * 60 }
/** An assignment expires this long after the vehicle's last report on the trip. */
const ASSIGNMENT_TTL_SECONDS = 150
/** A trip observed this far ahead, this recently, has already served the position. */
const ALREADY_SERVED = { metres: 1000, seconds: 2 * 3600 }

type Position = { pattern: Pattern; along: number; timestamp: number }

/** `deviation` is the delay as a fraction of the tolerance: 0 is on time and 1 is the limit. */
type TripMatch = { instance: TripInstance; deviation: number }

/** Matches vehicles to scheduled trips, and records which vehicle is on which. */
export type TripAssigner = {
  /** The instance of `trips` that best fits `position`. Ignores the service calendar. */
  matchReportedTrip: (trips: readonly Trip[], position: Position) => TripMatch | undefined
  /** The available trip in the service calendar that best fits `position`. */
  inferTrip: (
    vehicleId: string,
    position: Position,
    isTurnaround?: boolean,
  ) => TripMatch | undefined
  /** False if another vehicle is on `trip`, or if it has already served `position`. */
  isTripAvailable: (vehicleId: string, trip: Trip, position: Position) => boolean
  recordAssignment: (vehicleId: string, trip: Trip, position: Position) => void
}

const selectBetterMatch = (
  best: TripMatch | undefined,
  instance: TripInstance,
  delaySeconds: number,
  { earlySeconds, lateSeconds }: Tolerance,
): TripMatch | undefined => {
  const deviation = delaySeconds < 0 ? -delaySeconds / earlySeconds : delaySeconds / lateSeconds
  return deviation < (best?.deviation ?? 1) ? { instance, deviation } : best
}

export const createTripAssigner = (timetable: Timetable, time: TownTime): TripAssigner => {
  const assignments = new Map<Trip, { vehicleId: string; along: number; timestamp: number }>()
  const serviceDaysByHour = new LRUCache<number, ServiceDay[]>({
    max: 4,
    memoMethod: (hour) => serviceDaysBetween(timetable, time, hour * HOUR, (hour + 4) * HOUR),
  })
  const getServiceDays = (timestamp: number): ServiceDay[] =>
    serviceDaysByHour.memo(Math.floor((timestamp * SECOND) / HOUR))

  const isTripAvailable: TripAssigner["isTripAvailable"] = (vehicleId, trip, position) => {
    const assignment = assignments.get(trip)
    if (!assignment) return true
    const ageSeconds = position.timestamp - assignment.timestamp
    if (assignment.along - position.along > ALREADY_SERVED.metres) {
      return ageSeconds >= ALREADY_SERVED.seconds
    }
    return assignment.vehicleId === vehicleId || ageSeconds >= ASSIGNMENT_TTL_SECONDS
  }

  const matchReportedTrip: TripAssigner["matchReportedTrip"] = (trips, position) => {
    const { pattern, along, timestamp } = position
    let best: TripMatch | undefined
    for (const trip of trips) {
      if (trip.pattern !== pattern) continue
      for (const serviceDay of getServiceDays(timestamp)) {
        const instance = { trip, serviceDay }
        // Feeds report a loop's next trip while the bus is still completing the current one.
        const isBeforeDeparture = timestamp < getScheduledDeparture(instance, 0)
        if (isBeforeDeparture && isPastHalfway(pattern, along) && isLoop(pattern)) continue
        const delaySeconds = getDelaySeconds(instance, along, timestamp)
        best = selectBetterMatch(best, instance, delaySeconds, REPORTED_TRIP_TOLERANCE)
      }
    }
    return best
  }

  const inferTrip: TripAssigner["inferTrip"] = (vehicleId, position, isTurnaround) => {
    const { pattern, along, timestamp } = position
    const terminusTolerance = isTurnaround ? TURNAROUND_TOLERANCE : LAYOVER_TOLERANCE
    const tolerance = isNearStart(pattern, along) ? terminusTolerance : EN_ROUTE_TOLERANCE
    let best: TripMatch | undefined
    for (const serviceDay of getServiceDays(timestamp)) {
      const latestStart = timestamp + tolerance.earlySeconds - serviceDay.startsAt / SECOND
      const lastIndex = findLowerBound(pattern.trips, ({ start }) => start > latestStart) - 1
      for (let index = lastIndex; index >= 0; index--) {
        const trip = pattern.trips[index]
        if (!trip || !serviceDay.services.has(trip.serviceId)) continue
        const instance = { trip, serviceDay }
        const delaySeconds = getDelaySeconds(instance, along, timestamp)
        if (delaySeconds > tolerance.lateSeconds) break
        if (!isTripAvailable(vehicleId, trip, position)) continue
        best = selectBetterMatch(best, instance, delaySeconds, tolerance)
      }
    }
    return best
  }

  return {
    matchReportedTrip,
    inferTrip,
    isTripAvailable,
    recordAssignment: (vehicleId, trip, { along, timestamp }) => {
      assignments.set(trip, { vehicleId, along, timestamp })
    },
  }
}
