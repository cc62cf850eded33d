import type { Trip } from "../../timetable/index.ts"
import { type Candidate, type Fix, opposition } from "./candidates.ts"
import { isAtEnd, isAtStart, isNearEnd } from "./course.ts"
import { continues, type Journey } from "./journey.ts"
import type { Roster } from "./roster.ts"

// What the feed and the timetable add to the evidence of the positions, on the candidates' scale.
const COST = {
  notTheNamedTrip: 5,
  namedTripMisfit: 12,
  noTripDue: 2.5,
  stayingFinished: 9,
  changingMind: 1,
}
/** With less between two directions, it is better to say nothing until the bus moves. */
const CLEAR_LEAD = 1

/** `named` is what the feed's trip id stands for, unless the bus has run that trip already. */
type Clues = { vehicleId: string; named: readonly Trip[]; journey?: Journey }

const isNamed = ({ named }: Clues, { pattern }: Candidate): boolean =>
  named.some((trip) => trip.pattern === pattern)

const costOfStory = (roster: Roster, clues: Clues, candidate: Candidate): number => {
  const { vehicleId, named, journey } = clues
  const { pattern, along } = candidate
  const position = { pattern, along, at: candidate.fix.at }
  const isCurrent = journey !== undefined && continues(journey, candidate)
  const change = isCurrent ? 0 : COST.changingMind

  if (isNamed(clues, candidate)) {
    const misfit = roster.named(named, position)?.misfit ?? 1
    return change + Math.min(COST.noTripDue, COST.namedTripMisfit * misfit)
  }
  const unnamed = change + (named.length > 0 ? COST.notTheNamedTrip : 0)
  const hasArrived = journey?.isOver === true && isNearEnd(journey.pattern, journey.along)
  if (isCurrent ? hasArrived : isAtEnd(pattern, along)) return unnamed + COST.stayingFinished
  const fit = roster.likeliest(vehicleId, position)
  // With no departure to wait for, nobody can tell when a bus that has come in will leave again.
  if (!fit && hasArrived && isAtStart(pattern, along)) return Infinity
  return unnamed + COST.noTripDue * (fit?.misfit ?? 1)
}

const isContested = (best: Candidate, candidates: readonly Candidate[]): boolean =>
  candidates.some(
    ({ pattern, along, bearing, cost }) =>
      cost < best.cost + CLEAR_LEAD &&
      opposition(bearing, best.bearing) > 0.75 &&
      !isNearEnd(pattern, along),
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
  if (!best || clues.journey || isNamed(clues, best)) return best
  return isContested(best, placed) ? undefined : best
}
