import { MINUTE, SECOND, type TownTime } from "@meydan/contracts"
import type { Timetable } from "../timetable/index.ts"
import { nextStopAt } from "./following/course.ts"
import { emptyTrail, follow, type Progress, type Trail } from "./following/follow.ts"
import type { Journey } from "./following/journey.ts"
import { createRoster } from "./following/roster.ts"
import { createChecker } from "./forecast/checker.ts"
import { lookAhead } from "./forecast/outlook.ts"
import { predict } from "./forecast/predict.ts"
import { type Situation, situationOf } from "./forecast/situation.ts"
import type { Experience } from "./learning/experience.ts"
import { freshPaces, freshTownPace, type Paces } from "./learning/pace.ts"
import { learnFromStep } from "./learning/passes.ts"
import { createPeriodClock } from "./learning/periods.ts"
import { travelTimesIn } from "./learning/travel-times.ts"
import type { BusRun, FollowedBus, Tracker } from "./types.ts"

/** After a longer silence, or jump of its clock, where a bus was says nothing of where it is. */
const LOST_AFTER = 20 * MINUTE

type Bus = { at: number; trail: Trail; paces: Paces; answer?: FollowedBus }

type Verdict = Omit<FollowedBus, "bearing">

const UNMATCHED: Verdict = { state: "unmatched", run: null }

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
  const checker = createChecker(experience)
  const periodAt = createPeriodClock(time)
  const townPace = freshTownPace()

  const learnAndPredict = ({ journey, step, standing }: Progress, paces: Paces): Verdict => {
    const times = travelTimesIn(experience, periodAt(journey.at))
    if (step) learnFromStep(experience, times, { journey, step }, paces)
    for (const { section, leftAt } of step?.passes ?? []) {
      if (section.kind === "road") checker.checkArrival(journey, section.call + 1, leftAt)
    }
    if (journey.isOver) return { state: "finished", run: null }

    const situation = situationOf(journey, standing, paces)
    const outlooks = lookAhead(experience, times, journey, situation.departsIn)
    const said = predict(experience, situation, outlooks)
    checker.keep(journey, { at: journey.at, situation, outlooks, said })
    const state = situation.isWaiting ? "waiting" : "running"
    return { state, run: runOf(journey, situation, said) }
  }

  return {
    observe: (report) => {
      const { vehicleId, at } = report
      let bus = buses.get(vehicleId)
      if (!bus || Math.abs(at - bus.at) > LOST_AFTER) {
        bus = { at, trail: emptyTrail(vehicleId), paces: freshPaces(townPace) }
        buses.set(vehicleId, bus)
      }
      if (bus.answer && at <= bus.at) return bus.answer

      const progress = follow(timetable, roster, bus.trail, report)
      const { state, run } = progress ? learnAndPredict(progress, bus.paces) : UNMATCHED
      bus.at = at
      bus.answer = { bearing: report.bearing ?? bus.trail.motion?.heading ?? null, state, run }
      return bus.answer
    },
    forgetBefore: (at) => {
      for (const [vehicleId, bus] of buses) if (bus.at < at) buses.delete(vehicleId)
    },
    takeAccuracy: checker.takeAccuracy,
  }
}
