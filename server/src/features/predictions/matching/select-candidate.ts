import type { Trip } from "../../timetable/index.ts"
import { getBearingMismatch } from "../math.ts"
import { isAtLastStop, isNearEnd, isNearStart } from "../network/pattern-position.ts"
import type { Candidate, Fix } from "./candidates.ts"
import { isContinuation, type Traversal } from "./traversal.ts"
import type { TripAssigner } from "./trip-assigner.ts"

// Prior costs from the feed's trip id and the schedule, on the same scale as `Candidate.cost`.
const COST = {
  notReportedTrip: 5,
  reportedTripDeviation: 12,
  noScheduledTrip: 2.5,
  remainingFinished: 9,
  switchingTraversal: 1,
}
/** A smaller cost margin between opposite directions is ambiguous. */
const MIN_DIRECTION_MARGIN = 1

type SelectionContext = {
  vehicleId: string
  /** The trips with the reported trip id. Empty if the id is missing, unknown or stale. */
  reportedTrips: readonly Trip[]
  traversal?: Traversal
}

const isOnReportedTrip = ({ reportedTrips }: SelectionContext, { pattern }: Candidate): boolean =>
  reportedTrips.some((trip) => trip.pattern === pattern)

const getPriorCost = (
  assigner: TripAssigner,
  context: SelectionContext,
  candidate: Candidate,
): number => {
  const { vehicleId, reportedTrips, traversal } = context
  const { pattern, along } = candidate
  const position = { pattern, along, timestamp: candidate.fix.timestamp }
  const isCurrent = traversal !== undefined && isContinuation(traversal, candidate)
  const switchCost = isCurrent ? 0 : COST.switchingTraversal

  if (isOnReportedTrip(context, candidate)) {
    const deviation = assigner.matchReportedTrip(reportedTrips, position)?.deviation ?? 1
    return switchCost + Math.min(COST.noScheduledTrip, COST.reportedTripDeviation * deviation)
  }
  const baseCost = switchCost + (reportedTrips.length > 0 ? COST.notReportedTrip : 0)
  const hasArrived = traversal?.isFinished === true && isNearEnd(traversal.pattern, traversal.along)
  if (isCurrent ? hasArrived : isAtLastStop(pattern, along))
    return baseCost + COST.remainingFinished
  const tripMatch = assigner.inferTrip(vehicleId, position)
  // Without a scheduled departure, the end of a layover cannot be predicted.
  if (!tripMatch && hasArrived && isNearStart(pattern, along)) return Infinity
  return baseCost + COST.noScheduledTrip * (tripMatch?.deviation ?? 1)
}

const isDirectionAmbiguous = (best: Candidate, candidates: readonly Candidate[]): boolean =>
  candidates.some(
    ({ pattern, along, bearing, cost }) =>
      cost < best.cost + MIN_DIRECTION_MARGIN &&
      getBearingMismatch(bearing, best.bearing) > 0.75 &&
      !isNearEnd(pattern, along),
  )

/** The best candidate for `fix`. Undefined if the bus is off route or its direction is ambiguous. */
export const selectCandidate = (
  assigner: TripAssigner,
  context: SelectionContext,
  candidates: readonly Candidate[],
  fix: Fix,
): Candidate | undefined => {
  const current = candidates.filter((candidate) => candidate.fix === fix)
  let best: Candidate | undefined
  let minCost = Infinity
  for (const candidate of current.sort((a, b) => a.cost - b.cost)) {
    if (candidate.cost >= minCost) break
    const cost = candidate.cost + getPriorCost(assigner, context, candidate)
    if (cost < minCost) {
      best = candidate
      minCost = cost
    }
  }
  if (!best || context.traversal || isOnReportedTrip(context, best)) return best
  return isDirectionAmbiguous(best, current) ? undefined : best
}
