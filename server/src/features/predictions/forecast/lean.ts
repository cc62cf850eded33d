import { addToAverage, averageOr } from "../learning/average.ts"
import type { Experience } from "../learning/experience.ts"
import { clamp } from "../numbers.ts"
import type { Estimate } from "./correction.ts"

/** How many usual errors early a prediction aims to be. */
const SPREADS = { least: 0.3, usual: 0.6, most: 1.2 }

// Leaning adds error, so it gets a budget: the error of simply carrying each bus's delay forward.
const BUDGET = { key: "error budget", length: 4, spent: 0, allowed: 1 }
const BUDGET_SHARE = 0.97
/** The spreads gained or lost for being a whole budget under or over. */
const BUDGET_GAIN = 8
/** In checked predictions: how long the books are taken to be even, and how many are remembered. */
const CHECKS = { prior: 20_000, memory: 500_000 }
const EVEN_SECONDS = 60

export const noteErrors = (experience: Experience, own: number, carriedForward: number): void => {
  const lesson = experience.revise(BUDGET.key, BUDGET.length)
  addToAverage(lesson, BUDGET.spent, Math.abs(own), CHECKS.memory)
  addToAverage(lesson, BUDGET.allowed, BUDGET_SHARE * Math.abs(carriedForward), CHECKS.memory)
}

/** The lean that the town's predictions have earned, in spreads. */
export const affordableLean = (experience: Experience): number => {
  const lesson = experience.recall(BUDGET.key, BUDGET.length)
  const spent = averageOr(lesson, BUDGET.spent, EVEN_SECONDS, CHECKS.prior)
  const allowed = averageOr(lesson, BUDGET.allowed, EVEN_SECONDS, CHECKS.prior)
  return clamp(SPREADS.usual + BUDGET_GAIN * (1 - spent / allowed), SPREADS.least, SPREADS.most)
}

/** About the middle of the accuracy windows. Beyond it, more riders lose by the lean than gain. */
const furthestLean = (seconds: number): number => 3.4 * Math.sqrt(Math.max(1, seconds))

/** The seconds to tell a rider. Missing a bus is worse than waiting, so doubt makes it sooner. */
export const leanEarly = ({ seconds, spread }: Estimate, spreads: number): number =>
  seconds - Math.min(spreads * spread, furthestLean(seconds))
