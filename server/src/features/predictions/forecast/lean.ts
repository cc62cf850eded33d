import type { Estimate } from "./correction.ts"

/** How many usual errors early a prediction aims to be. */
const SPREADS = 1

/** Leaning further would make more riders wait too long than it would save from missing the bus. */
const furthestLean = (seconds: number): number => 3.4 * Math.sqrt(Math.max(1, seconds))

/** The seconds to tell a rider. Missing a bus is worse than waiting, so doubt makes it sooner. */
export const leanEarly = ({ seconds, spread }: Estimate): number => {
  const limit = furthestLean(seconds)
  return seconds - limit * Math.tanh((SPREADS * spread) / limit)
}
