import { HOUR, SECOND, type TownTime } from "@meydan/contracts"
import { LRUCache } from "lru-cache"
import {
  type Pattern,
  type ServiceDay,
  serviceDaysBetween,
  type Timetable,
  type Trip,
} from "../../timetable/index.ts"
import { firstWhere } from "../numbers.ts"
import { isAtStart, isPastHalfway } from "./course.ts"
import { delayOf, type Duty, dueToLeave } from "./duty.ts"

/** How many seconds early or late a bus can be and still be taken for a trip. */
type Leeway = { early: number; late: number }
const NAMED: Leeway = { early: 3 * 3600, late: 2 * 3600 }
const UNDER_WAY: Leeway = { early: 10 * 60, late: 25 * 60 }
const LAYING_OVER: Leeway = { early: 60 * 60, late: 10 * 60 }
/** A bus that has only just come in may be very late for its next trip. */
const TURNING_ROUND: Leeway = { early: 60 * 60, late: 40 * 60 }
/** A trip is free again once its bus has not been seen on it for this long. */
const CLAIM_SECONDS = 150
/** A trip that was seen this much further on, this recently, has been run already. */
const RUN_ALREADY = { metres: 1000, seconds: 2 * 3600 }

type Position = { pattern: Pattern; along: number; at: number }

/** `misfit` runs from 0, on time, to 1, at the edge of belief. */
type Fit = { duty: Duty; misfit: number }

/** Knows which bus is on which trip. */
export type Roster = {
  /** The run of the named trips that fits a bus here, whatever the calendar says. */
  named: (trips: readonly Trip[], position: Position) => Fit | undefined
  /** The trip of the day that fits best, among those that no other bus is on. */
  likeliest: (vehicleId: string, position: Position, hasJustComeIn?: boolean) => Fit | undefined
  claim: (vehicleId: string, trip: Trip, position: Position) => void
  isTaken: (vehicleId: string, trip: Trip, position: Position) => boolean
}

const better = (best: Fit | undefined, duty: Duty, delay: number, leeway: Leeway): typeof best => {
  const misfit = delay < 0 ? -delay / leeway.early : delay / leeway.late
  return misfit < (best?.misfit ?? 1) ? { duty, misfit } : best
}

export const createRoster = (timetable: Timetable, time: TownTime): Roster => {
  const claims = new Map<Trip, { vehicleId: string; along: number; at: number }>()
  const daysByHour = new LRUCache<number, ServiceDay[]>({
    max: 4,
    memoMethod: (hour) => serviceDaysBetween(timetable, time, hour * HOUR, (hour + 4) * HOUR),
  })
  const daysAround = (at: number): ServiceDay[] => daysByHour.memo(Math.floor((at * SECOND) / HOUR))

  const isTaken: Roster["isTaken"] = (vehicleId, trip, { along, at }) => {
    const claim = claims.get(trip)
    if (!claim) return false
    if (claim.along - along > RUN_ALREADY.metres) return at - claim.at < RUN_ALREADY.seconds
    return claim.vehicleId !== vehicleId && at - claim.at < CLAIM_SECONDS
  }

  const named: Roster["named"] = (trips, { pattern, along, at }) => {
    let best: Fit | undefined
    for (const trip of trips) {
      if (trip.pattern !== pattern) continue
      for (const day of daysAround(at)) {
        const duty = { trip, day }
        // Feeds name a loop's next round while the bus is still finishing this one.
        if (at < dueToLeave(duty, 0) && isPastHalfway(pattern, along)) continue
        best = better(best, duty, delayOf(duty, along, at), NAMED)
      }
    }
    return best
  }

  const likeliest: Roster["likeliest"] = (vehicleId, position, hasJustComeIn) => {
    const { pattern, along, at } = position
    const atTerminus = hasJustComeIn ? TURNING_ROUND : LAYING_OVER
    const leeway = isAtStart(pattern, along) ? atTerminus : UNDER_WAY
    let best: Fit | undefined
    for (const day of daysAround(at)) {
      const latestStart = at + leeway.early - day.startsAt / SECOND
      for (let index = firstWhere(pattern.trips, ({ start }) => start > latestStart); index--;) {
        const trip = pattern.trips[index]
        if (!trip || !day.services.has(trip.serviceId)) continue
        const duty = { trip, day }
        const delay = delayOf(duty, along, at)
        if (delay > leeway.late) break
        if (!isTaken(vehicleId, trip, position)) best = better(best, duty, delay, leeway)
      }
    }
    return best
  }

  return {
    named,
    likeliest,
    isTaken,
    claim: (vehicleId, trip, { along, at }) => void claims.set(trip, { vehicleId, along, at }),
  }
}
