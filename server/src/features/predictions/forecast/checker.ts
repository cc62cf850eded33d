import { type AccuracyTally, countOutcome, emptyTally, MEASURED_SECONDS } from "../accuracy.ts"
import type { Journey } from "../following/journey.ts"
import type { Experience } from "../learning/experience.ts"
import { learnCorrection, type Outcome } from "./correction.ts"
import { noteErrors } from "./lean.ts"
import type { Outlook } from "./outlook.ts"
import type { Situation } from "./situation.ts"

/** Which forecasts are kept to be checked: how often, how far ahead and for how long, in seconds. */
const KEPT = { every: 20, ahead: 1200, for: 1800 }

/** `said[i]` is the seconds given for `outlooks[i]`. */
type Forecast = { at: number; situation: Situation; outlooks: Outlook[]; said: number[] }

/** Compares what was said with what then happened, to measure it and to learn from it. */
export type Checker = {
  keep: (journey: Journey, forecast: Forecast) => void
  checkArrival: (journey: Journey, call: number, arrivedAt: number) => void
  takeAccuracy: () => AccuracyTally
}

export const createChecker = (experience: Experience): Checker => {
  const unchecked = new WeakMap<Journey, Forecast[]>()
  let tally = emptyTally()

  const measure = ({ situation, outlook, actual }: Outcome, said: number): void => {
    countOutcome(tally, said, actual)
    if (situation.delay === undefined || actual >= MEASURED_SECONDS) return
    const delayOnArrival = outlook.delay + actual - outlook.moving - outlook.held
    noteErrors(experience, actual - said, delayOnArrival - situation.delay)
  }

  return {
    keep: (journey, { at, situation, outlooks, said }) => {
      const earlier = unchecked.get(journey) ?? []
      if (at - (earlier.at(-1)?.at ?? -Infinity) < KEPT.every) return
      const near = outlooks.filter(({ moving, held }) => moving + held <= KEPT.ahead)
      const kept = earlier.filter((forecast) => at - forecast.at <= KEPT.for)
      kept.push({ at, situation, outlooks: near, said: said.slice(0, near.length) })
      unchecked.set(journey, kept)
    },

    checkArrival: (journey, call, arrivedAt) => {
      const outcomes: Outcome[] = []
      for (const { at, situation, outlooks, said } of unchecked.get(journey) ?? []) {
        const settled = outlooks.findIndex((outlook) => outlook.call === call) + 1
        const outlook = outlooks.splice(0, settled).pop()
        const seconds = said.splice(0, settled).pop()
        if (!outlook || seconds === undefined) continue
        const outcome = { situation, outlook, actual: arrivedAt - at }
        measure(outcome, seconds)
        outcomes.push(outcome)
      }
      learnCorrection(experience, outcomes)
    },

    takeAccuracy: () => {
      const taken = tally
      tally = emptyTally()
      return taken
    },
  }
}
