import { MINUTE, SECOND, type TownTime } from "@meydan/contracts"
import type { Timetable } from "../timetable/index.ts"
import { isAtEnd, metresToEnd, nextStopAt, TERMINUS_METRES } from "./following/course.ts"
import { dueToLeave } from "./following/duty.ts"
import { emptyTrail, follow, type Trail } from "./following/follow.ts"
import type { Journey } from "./following/journey.ts"
import { createRoster } from "./following/roster.ts"
import { createForecaster } from "./forecast/forecaster.ts"
import { freshPaces, type Paces, type Situation, situationOf } from "./forecast/situation.ts"
import type { Experience } from "./learning/experience.ts"
import { freshPace } from "./learning/pace.ts"
import type { BusReport, BusRun, FollowedBus, Tracker } from "./types.ts"

/** After a longer silence, where a bus was says nothing of where it is. */
const LOST_AFTER = 20 * MINUTE
/** How long a bus stands, with no departure to wait for, before it counts as out of service. */
const PARKED_SECONDS = { nearTheEnd: 120, elsewhere: 1200 }
/** The town's pace is that of its last six hours of driving, by all buses together. */
const TOWN_PACE_SECONDS = 6 * 3600

type Bus = { at: number; trail: Trail; paces: Paces; answer?: FollowedBus }

const hasFinished = ({ pattern, duty, along, at }: Journey, standing: number): boolean => {
  if (isAtEnd(pattern, along)) return true
  if (metresToEnd(pattern, along) <= TERMINUS_METRES) return standing > PARKED_SECONDS.nearTheEnd
  const overdue = duty ? at - dueToLeave(duty, nextStopAt(pattern, along)) : Infinity
  return Math.min(standing, overdue) > PARKED_SECONDS.elsewhere
}

const runOf = (journey: Journey, situation: Situation, secondsAhead: number[]): BusRun => {
  const { pattern, duty, along, at } = journey
  const nextStop = situation.isWaiting ? 0 : nextStopAt(pattern, along)
  const firstAhead = pattern.stops.length - secondsAhead.length
  const arrivals: number[] = []
  for (let call = nextStop; call < pattern.stops.length; call++) {
    const seconds = call < firstAhead ? situation.departsIn : secondsAhead[call - firstAhead]
    arrivals.push(Math.round((at + (seconds ?? 0)) * SECOND))
  }
  const trip = duty?.trip ?? null
  return { pattern, trip, serviceDay: duty?.day ?? null, along, nextStop, arrivals }
}

/** Follows the buses of one timetable. What it learns goes into `experience`, which outlives it. */
export const createTracker = (
  timetable: Timetable,
  time: TownTime,
  experience: Experience,
): Tracker => {
  const buses = new Map<string, Bus>()
  const roster = createRoster(timetable, time)
  const forecaster = createForecaster(time, experience)
  const townPace = freshPace(TOWN_PACE_SECONDS)

  const answer = ({ trail, paces }: Bus, report: BusReport): FollowedBus => {
    const progress = follow(timetable, roster, trail, report)
    const bearing = report.bearing ?? trail.motion?.heading ?? null
    if (!progress) return { bearing, state: "unmatched", run: null }

    const { journey, step } = progress
    if (step) forecaster.review(journey, step, paces)
    const standing = journey.at - (trail.motion?.at ?? journey.at)
    if (hasFinished(journey, standing)) return { bearing, state: "finished", run: null }

    const situation = situationOf(journey, standing, paces)
    const run = runOf(journey, situation, forecaster.predict(journey, situation))
    return { bearing, state: situation.isWaiting ? "waiting" : "running", run }
  }

  return {
    observe: (report) => {
      const { vehicleId, at } = report
      let bus = buses.get(vehicleId)
      if (!bus || Math.abs(at - bus.at) > LOST_AFTER) {
        bus = { at, trail: emptyTrail(), paces: freshPaces(townPace) }
        buses.set(vehicleId, bus)
      }
      if (bus.answer && at <= bus.at) return bus.answer
      bus.at = at
      bus.answer = answer(bus, report)
      return bus.answer
    },
    forgetBefore: (at) => {
      for (const [vehicleId, bus] of buses) if (bus.at < at) buses.delete(vehicleId)
    },
    takeAccuracy: forecaster.takeAccuracy,
  }
}
