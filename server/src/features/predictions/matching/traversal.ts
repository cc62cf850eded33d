import type { Pattern } from "../../timetable/index.ts"
import {
  getNextStopIndex,
  isAtLastStop,
  isNearEnd,
  isNearStart,
} from "../network/pattern-position.ts"
import { getSegmentIndex, getSegments, type Segment } from "../network/segments.ts"
import { getScheduledDeparture, type TripInstance } from "../network/trip-instance.ts"
import { type Candidate, isReachable } from "./candidates.ts"
import { hasShapeGeometry } from "./projection.ts"

/** Segment times are interpolated only between fixes this close to the shape and to each other. */
const MAX_ON_SHAPE_OFFSET_METRES = 60
const MAX_INTERPOLATION_SECONDS = 200
/** A longer backward move is not GPS noise, and starts a new traversal. */
const MAX_BACKWARD_METRES = 200
/** A bus stationary for longer, and not waiting for a scheduled departure, is out of service. */
const MAX_STATIONARY_SECONDS = { nearEnd: 90, elsewhere: 1200 }

/** One vehicle's progress along one pattern. */
export type Traversal = {
  readonly pattern: Pattern
  tripInstance?: TripInstance
  /** Never decreases once the bus has left the terminus. */
  along: number
  timestamp: number
  /** Distance from the bus to its matched position. */
  offsetMetres: number
  isOnShape: boolean
  isFinished: boolean
  /** When the bus entered its current segment, if that was observed. */
  entryTimestamp?: number
}

export type SegmentExit = { segment: Segment; entryTimestamp?: number; exitTimestamp: number }

/** The movement between two consecutive on-shape fixes. */
export type Step = { startAlong: number; seconds: number; exits: SegmentExit[] }

const isOnShape = ({ pattern, offsetMetres }: Candidate): boolean =>
  offsetMetres <= MAX_ON_SHAPE_OFFSET_METRES || !hasShapeGeometry(pattern)

export const createTraversal = (candidate: Candidate): Traversal => ({
  pattern: candidate.pattern,
  tripInstance: undefined,
  along: candidate.along,
  timestamp: candidate.fix.timestamp,
  offsetMetres: candidate.offsetMetres,
  isOnShape: isOnShape(candidate),
  isFinished: false,
  entryTimestamp: undefined,
})

export const isContinuation = (traversal: Traversal, { pattern, along, fix }: Candidate): boolean =>
  pattern === traversal.pattern &&
  along >= traversal.along - MAX_BACKWARD_METRES &&
  isReachable(along - traversal.along, fix.timestamp - traversal.timestamp)

export const hasFinished = (traversal: Traversal, stationarySeconds: number): boolean => {
  const { pattern, tripInstance, along, timestamp } = traversal
  if (isAtLastStop(pattern, along)) return true
  if (isNearEnd(pattern, along)) return stationarySeconds > MAX_STATIONARY_SECONDS.nearEnd
  const overdueSeconds = tripInstance
    ? timestamp - getScheduledDeparture(tripInstance, getNextStopIndex(pattern, along))
    : Infinity
  return Math.min(stationarySeconds, overdueSeconds) > MAX_STATIONARY_SECONDS.elsewhere
}

/** Moves `traversal` to `candidate`. Returns undefined if the step cannot be interpolated. */
export const advanceTraversal = (traversal: Traversal, candidate: Candidate): Step | undefined => {
  const { pattern, along: startAlong, timestamp: startTimestamp, isOnShape: wasOnShape } = traversal
  const seconds = candidate.fix.timestamp - startTimestamp
  const endAlong = isNearStart(pattern, startAlong)
    ? candidate.along
    : Math.max(startAlong, candidate.along)
  traversal.along = endAlong
  traversal.timestamp = candidate.fix.timestamp
  traversal.offsetMetres = candidate.offsetMetres
  traversal.isOnShape = isOnShape(candidate)
  if (!wasOnShape || !traversal.isOnShape || seconds > MAX_INTERPOLATION_SECONDS) {
    traversal.entryTimestamp = undefined
    return undefined
  }

  const exitedSegments = getSegments(pattern).slice(
    getSegmentIndex(pattern, startAlong),
    getSegmentIndex(pattern, endAlong),
  )
  const exits: SegmentExit[] = []
  for (const segment of exitedSegments) {
    const fraction = (segment.endAlong - startAlong) / (endAlong - startAlong)
    const exitTimestamp = startTimestamp + fraction * seconds
    exits.push({ segment, entryTimestamp: traversal.entryTimestamp, exitTimestamp })
    traversal.entryTimestamp = exitTimestamp
  }
  return { startAlong, seconds, exits }
}
