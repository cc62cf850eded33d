import type { TownTime } from "@meydan/contracts"
import { type AccuracyTally, countOutcome, emptyTally } from "../accuracy.ts"
import { isAtStart, nextStopAt } from "../following/course.ts"
import { dueToLeave } from "../following/duty.ts"
import type { Journey, Pass, Step } from "../following/journey.ts"
import type { Experience } from "../learning/experience.ts"
import { holdingAt } from "../learning/holding.ts"
import { notePace } from "../learning/pace.ts"
import { learnFromPass, usualSecondsOf } from "../learning/passes.ts"
import { createPeriodClock } from "../learning/periods.ts"
import { travelTimesIn } from "../learning/travel-times.ts"
import { corrector, learnCorrection, type Outcome } from "./correction.ts"
import { leanEarly } from "./lean.ts"
import { lookAhead, type Outlook } from "./outlook.ts"
import type { Paces, Situation } from "./situation.ts"

/** Which forecasts are kept to be checked: how often, how far ahead and for how long, in seconds. */
const KEPT = { every: 20, ahead: 1200, for: 1800 }

/** `said[i]` is the seconds given for `outlooks[i]`. */
type Forecast = { at: number; situation: Situation; outlooks: Outlook[]; said: number[] }

export type Forecaster = {
  /** Learns from what a bus just did, and checks what was said of it. */
  review: (journey: Journey, step: Step, paces: Paces) => void
  /** The seconds to each stop that the bus has yet to reach. */
  predict: (journey: Journey, situation: Situation) => number[]
  takeAccuracy: () => AccuracyTally
}

export const createForecaster = (time: TownTime, experience: Experience): Forecaster => {
  const periodAt = createPeriodClock(time)
  const unchecked = new WeakMap<Journey, Forecast[]>()
  let tally = emptyTally()

  const keep = (journey: Journey, { at, situation, outlooks, said }: Forecast): void => {
    const earlier = unchecked.get(journey) ?? []
    if (at - (earlier.at(-1)?.at ?? -Infinity) < KEPT.every) return
    const near = outlooks.filter(({ moving, held }) => moving + held <= KEPT.ahead)
    const kept = earlier.filter((forecast) => at - forecast.at <= KEPT.for)
    kept.push({ at, situation, outlooks: near, said: said.slice(0, near.length) })
    unchecked.set(journey, kept)
  }

  const checkArrival = (journey: Journey, { section, leftAt }: Pass): void => {
    const outcomes: Outcome[] = []
    for (const { at, situation, outlooks, said } of unchecked.get(journey) ?? []) {
      const index = section.call + 1 - (outlooks[0]?.call ?? 0)
      const outlook = outlooks[index]
      if (!outlook) continue
      countOutcome(tally, said[index] ?? 0, leftAt - at)
      outcomes.push({ situation, outlook, actual: leftAt - at })
    }
    learnCorrection(experience, outcomes)
  }

  /** Time spent waiting for the timetable says nothing of how fast a bus drives. */
  const wasHeld = ({ pattern, duty, at }: Journey, { from, seconds }: Step): boolean => {
    if (isAtStart(pattern, from)) return true
    const call = nextStopAt(pattern, from)
    if (!duty || (pattern.stops[call]?.along ?? 0) - from > 100) return false
    return at - seconds < dueToLeave(duty, call) && holdingAt(experience, duty, call) > 0.4
  }

  return {
    review: (journey, step, paces) => {
      const times = travelTimesIn(experience, periodAt(journey.at))
      if (!wasHeld(journey, step)) {
        const usual = usualSecondsOf(times, journey, step)
        for (const pace of Object.values(paces)) notePace(pace, step.seconds, usual)
      }
      for (const pass of step.passes) {
        learnFromPass(experience, times, journey, pass)
        if (pass.section.kind === "road") checkArrival(journey, pass)
      }
    },

    predict: (journey, situation) => {
      const times = travelTimesIn(experience, periodAt(journey.at))
      const outlooks = lookAhead(experience, times, journey, situation.departsIn)
      const correct = corrector(experience, situation)
      let previous = 0
      const said = outlooks.map((outlook) => {
        const soonest = situation.departsIn + outlook.moving / 3
        previous = Math.max(previous, soonest, leanEarly(correct(outlook)))
        return previous
      })
      keep(journey, { at: journey.at, situation, outlooks, said })
      return said
    },

    takeAccuracy: () => {
      const taken = tally
      tally = emptyTally()
      return taken
    },
  }
}
