import { metresBetween, SECOND } from "@meydan/contracts"
import type { Pattern, Timetable, Trip } from "../../timetable/index.ts"
import {
  getMetresToEnd,
  isNearEnd,
  isNearStart,
  isPastHalfway,
} from "../network/pattern-position.ts"
import { getScheduledDeparture } from "../network/trip-instance.ts"
import type { BusReport } from "../types.ts"
import { type Candidate, isReachable, updateCandidates } from "./candidates.ts"
import { findDeadheadCandidate, type MatchedFix, type TripPhase } from "./deadhead.ts"
import { type Motion, updateMotion } from "./motion.ts"
import { selectCandidate } from "./select-candidate.ts"
import {
  advanceTraversal,
  createTraversal,
  hasFinished,
  isContinuation,
  type Step,
  type Traversal,
} from "./traversal.ts"
import type { TripAssigner } from "./trip-assigner.ts"

/** A bus that is late for its next trip spends less than this at the terminus. */
const MAX_TURNAROUND_SECONDS = 8 * 60

/** One vehicle's map-matching state. */
export type MatchState = {
  readonly vehicleId: string
  /** The patterns of the reported line. */
  patterns?: readonly Pattern[]
  /** The trips with the reported trip id. */
  reportedTrips?: readonly Trip[]
  tripPhase: TripPhase
  motion?: Motion
  candidates: Candidate[]
  traversal?: Traversal
  /** When the bus last reached the end of a pattern. */
  terminusArrivalTimestamp?: number
}

export type Match = {
  traversal: Traversal
  /** Undefined at the start of a traversal, and where the step cannot be interpolated. */
  step?: Step
  stationarySeconds: number
}

export const createMatchState = (vehicleId: string): MatchState => ({
  vehicleId,
  tripPhase: "unknown",
  candidates: [],
})

const getValidReportedTrips = ({ tripPhase, reportedTrips = [] }: MatchState): readonly Trip[] =>
  tripPhase === "stale" ? [] : reportedTrips

/** Resolves the report's `lineId` and `tripId`. A change in either resets the candidates. */
const applyReportedIds = (timetable: Timetable, state: MatchState, report: BusReport): void => {
  const trips = timetable.tripsById.get(report.tripId ?? "")
  const patterns =
    timetable.patternsByLine.get(report.lineId ?? "") ??
    timetable.patternsByLine.get(trips?.[0]?.pattern.line.id ?? "")
  const isTripOnLine = trips?.some(({ pattern }) => patterns?.includes(pattern))
  const reportedTrips = isTripOnLine ? trips : undefined
  const isNewTrip = reportedTrips !== undefined && reportedTrips !== state.reportedTrips
  if (isNewTrip || patterns !== state.patterns) state.candidates = []
  if (isNewTrip) state.tripPhase = state.motion ? "assigned" : "unknown"
  state.patterns = patterns
  state.reportedTrips = reportedTrips
}

const matchFix = (assigner: TripAssigner, state: MatchState, report: BusReport): MatchedFix => {
  const point = { lat: report.lat, lng: report.lng }
  const timestamp = report.at / SECOND
  const movedMetres = metresBetween(state.motion?.point ?? point, point)
  const motion = updateMotion(state.motion, point, timestamp)
  // Many feeds send bearing 0 for "unknown".
  const fix = { point, timestamp, heading: report.bearing || motion.heading }
  const candidates = updateCandidates(state.candidates, state.patterns ?? [], fix, movedMetres)
  // A stationary bus repeats one observation, whose cost must not accumulate.
  if (motion !== state.motion || state.candidates.length === 0) state.candidates = candidates
  state.motion = motion

  const { vehicleId, traversal } = state
  const context = { vehicleId, reportedTrips: getValidReportedTrips(state), traversal }
  const candidate = selectCandidate(assigner, context, candidates, fix)
  return { fix, motionHeading: motion.heading, candidate }
}

const matchDeadhead = (
  assigner: TripAssigner,
  state: MatchState,
  matched: MatchedFix,
): Candidate | undefined => {
  const trips = getValidReportedTrips(state)
  const pattern = trips[0]?.pattern
  // Frequency-based trips share one id, which therefore gives no departure time.
  if (!pattern || trips.length > 1 || state.tripPhase === "started") return undefined
  const start = { pattern, along: 0, timestamp: matched.fix.timestamp }
  const instance = assigner.matchReportedTrip(trips, start)?.instance
  const candidate = instance && findDeadheadCandidate(instance, state.tripPhase, matched)
  if (candidate) state.tripPhase = "deadhead"
  return candidate
}

/** Whether the bus has run its reported trip, and `candidate` is the start of another. */
const hasTurnedAround = ({ tripPhase, traversal }: MatchState, candidate: Candidate): boolean =>
  tripPhase === "started" &&
  traversal !== undefined &&
  isPastHalfway(traversal.pattern, traversal.along) &&
  !isPastHalfway(candidate.pattern, candidate.along) &&
  isReachable(
    getMetresToEnd(traversal.pattern, traversal.along),
    candidate.fix.timestamp - traversal.timestamp,
  )

/** An inferred trip can change while `isStarting`, and later only if it becomes unavailable. */
const assignTrip = (
  assigner: TripAssigner,
  state: MatchState,
  traversal: Traversal,
  isStarting: boolean,
): void => {
  const { vehicleId, terminusArrivalTimestamp = -Infinity } = state
  const { pattern, tripInstance, along, timestamp } = traversal
  const reported = assigner.matchReportedTrip(getValidReportedTrips(state), traversal)?.instance
  if (reported) {
    traversal.tripInstance = reported
    const isEnRoute = traversal.isOnShape && !isNearStart(pattern, along)
    if (isEnRoute && timestamp >= getScheduledDeparture(reported, 0)) state.tripPhase = "started"
  } else if (
    isStarting ||
    !tripInstance ||
    !assigner.isTripAvailable(vehicleId, tripInstance.trip, traversal)
  ) {
    const isTurnaround = timestamp - terminusArrivalTimestamp < MAX_TURNAROUND_SECONDS
    traversal.tripInstance = assigner.inferTrip(vehicleId, traversal, isTurnaround)?.instance
  }
  if (traversal.tripInstance) {
    assigner.recordAssignment(vehicleId, traversal.tripInstance.trip, traversal)
  }
}

/** Updates `state` with `report`. Returns undefined if the bus cannot be matched to its line. */
export const matchReport = (
  timetable: Timetable,
  assigner: TripAssigner,
  state: MatchState,
  report: BusReport,
): Match | undefined => {
  applyReportedIds(timetable, state, report)
  const matched = matchFix(assigner, state, report)
  const candidate = matchDeadhead(assigner, state, matched) ?? matched.candidate
  if (!candidate) return undefined

  const previous = state.traversal
  const continued = previous && isContinuation(previous, candidate) ? previous : undefined
  if (!continued && hasTurnedAround(state, candidate)) state.tripPhase = "stale"
  const isStarting = !continued || isNearStart(continued.pattern, continued.along)
  const step = continued && advanceTraversal(continued, candidate)
  const traversal = continued ?? createTraversal(candidate)
  assignTrip(assigner, state, traversal, isStarting)

  const lastMoveTimestamp = state.motion?.timestamp ?? traversal.timestamp
  const stationarySeconds = traversal.timestamp - lastMoveTimestamp
  traversal.isFinished = hasFinished(traversal, stationarySeconds)
  if (isNearEnd(traversal.pattern, traversal.along)) {
    state.terminusArrivalTimestamp = lastMoveTimestamp
  }
  state.traversal = traversal
  return { traversal, step, stationarySeconds }
}
