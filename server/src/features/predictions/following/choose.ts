import { type Candidate, type Fix, opposition } from "./candidates.ts"
import { isAtEnd } from "./course.ts"
import { continues, type Journey } from "./journey.ts"
import type { Roster } from "./roster.ts"

// What the feed and the timetable add to the evidence of the positions, on the candidates' scale.
const COST = {
  notTheNamedTrip: 5,
  namedTripMisfit: 12,
  noTripDue: 2.5,
  stayingFinished: 5,
  changingMind: 1,
}
/** With less between two directions, it is better to say nothing until the bus moves. */
const CLEAR_LEAD = 1

export type Clues = {
  vehicleId: string
  /** The trip that the feed names, if the timetable has it and the bus has not run it already. */
  tripId?: string
  isNamed: (candidate: Candidate) => boolean
  journey?: Journey
}

const costOfStory = (roster: Roster, clues: Clues, candidate: Candidate): number => {
  const { vehicleId, tripId, journey } = clues
  const { pattern, along } = candidate
  const position = { pattern, along, at: candidate.fix.at }
  const isCurrent = journey !== undefined && continues(journey, candidate)
  const change = isCurrent ? 0 : COST.changingMind

  if (tripId !== undefined && clues.isNamed(candidate)) {
    const misfit = roster.named(tripId, position)?.misfit ?? 1
    return change + Math.min(COST.noTripDue, COST.namedTripMisfit * misfit)
  }
  const unnamed = change + (tripId === undefined ? 0 : COST.notTheNamedTrip)
  const isArriving = isCurrent && !isAtEnd(pattern, journey.along)
  if (isAtEnd(pattern, along) && !isArriving) return unnamed + COST.stayingFinished
  return unnamed + COST.noTripDue * (roster.likeliest(vehicleId, position)?.misfit ?? 1)
}

const isContested = (best: Candidate, candidates: readonly Candidate[]): boolean =>
  candidates.some(
    ({ pattern, along, bearing, cost }) =>
      cost < best.cost + CLEAR_LEAD &&
      opposition(bearing, best.bearing) > 0.75 &&
      !isAtEnd(pattern, along),
  )

/** Where the bus is. Nothing if it is off its line, or could be going either way. */
export const choose = (
  roster: Roster,
  clues: Clues,
  candidates: readonly Candidate[],
  fix: Fix,
): Candidate | undefined => {
  const placed = candidates.filter((candidate) => candidate.fix === fix)
  let best: Candidate | undefined
  let least = Infinity
  for (const candidate of placed.sort((a, b) => a.cost - b.cost)) {
    if (candidate.cost >= least) break
    const cost = candidate.cost + costOfStory(roster, clues, candidate)
    if (cost < least) [best, least] = [candidate, cost]
  }
  if (!best || clues.journey || clues.isNamed(best)) return best
  return isContested(best, placed) ? undefined : best
}
