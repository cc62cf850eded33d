import { clamp } from "../../../core/math.ts"
import type { Pattern, Timing } from "../../timetable/index.ts"
import { getSegments, type Segment } from "../network/segments.ts"

/** Average speeds including stops. A scheduled speed outside the range is clamped. */
const METRES_PER_SECOND = { min: 1, typical: 6, max: 25 }
/** Timetables round to the minute, so a link's pace is smoothed over this many links on each side. */
const SMOOTHING_RADIUS = 2
/** A scheduled dwell this long is recovery time, which a late bus skips. A shorter one is boarding. */
const MIN_LAYOVER_SECONDS = 60
/** Scales a boolean feature to the magnitude of the others. */
const INDICATOR_SECONDS = 20

export const BIAS_FEATURE_COUNT = 8

export type StopKind = "layover" | "timingPoint" | "regular"

/** A segment with its travel time according to the schedule. */
export type ScheduledSegment = {
  segment: Segment
  stopKind: StopKind
  seconds: number
  /** The features of the schedule bias regression. */
  biasFeatures: number[]
  /** This trip's scheduled duration divided by the pattern's mean: above 1 at peak hours. */
  durationRatio: number
}

const getDwellSeconds = ({ arrivals, departures }: Timing, stopIndex: number): number =>
  (departures[stopIndex] ?? 0) - (arrivals[stopIndex] ?? 0)

const isLayover = (timing: Timing, stopIndex: number): boolean =>
  getDwellSeconds(timing, stopIndex) >= MIN_LAYOVER_SECONDS

/** Scheduled seconds per metre over the link from `stopIndex` and `radius` links on each side. */
const getScheduledPace = (
  { stops }: Pattern,
  { arrivals, departures }: Timing,
  stopIndex: number,
  radius: number,
): number => {
  const startIndex = Math.max(0, stopIndex - radius)
  const endIndex = Math.min(stops.length - 1, stopIndex + 1 + radius)
  const metres = (stops[endIndex]?.along ?? 0) - (stops[startIndex]?.along ?? 0)
  let seconds = 0
  for (let index = startIndex; index < endIndex; index++) {
    seconds += (arrivals[index + 1] ?? 0) - (departures[index] ?? 0)
  }
  return clamp(seconds / Math.max(1, metres), 1 / METRES_PER_SECOND.max, 1 / METRES_PER_SECOND.min)
}

const getDurationRatio = ({ trips }: Pattern, timing: Timing): number => {
  const total = trips.reduce((sum, trip) => sum + (trip.timing.arrivals.at(-1) ?? 0), 0)
  return total > 0 ? clamp(((timing.arrivals.at(-1) ?? 0) * trips.length) / total, 0.5, 2) : 1
}

const getStopKind = ({ stops }: Pattern, timing: Timing, stopIndex: number): StopKind => {
  if (isLayover(timing, stopIndex)) return "layover"
  return stops[stopIndex]?.timingPoint ? "timingPoint" : "regular"
}

const getStopIndicators = ({ stops }: Pattern, timing: Timing, stopIndex: number): number[] => [
  isLayover(timing, stopIndex) ? INDICATOR_SECONDS : 0,
  stops[stopIndex]?.timingPoint ? INDICATOR_SECONDS : 0,
]

export const buildScheduledSegments = (pattern: Pattern, timing: Timing): ScheduledSegment[] => {
  const durationRatio = getDurationRatio(pattern, timing)
  return getSegments(pattern).map((segment) => {
    const { kind, stopIndex } = segment
    const stopKind = getStopKind(pattern, timing, stopIndex)
    const metres = segment.endAlong - segment.startAlong
    const rawSeconds = metres * getScheduledPace(pattern, timing, stopIndex, 0)
    const smoothedSeconds = metres * getScheduledPace(pattern, timing, stopIndex, SMOOTHING_RADIUS)
    const boardingSeconds =
      kind === "stop" && stopKind !== "layover" ? getDwellSeconds(timing, stopIndex) : 0
    const seconds = (rawSeconds + 2 * smoothedSeconds) / 3 + boardingSeconds
    const biasFeatures = [
      seconds,
      rawSeconds - smoothedSeconds,
      metres / METRES_PER_SECOND.typical - seconds,
      Math.min(metres, INDICATOR_SECONDS),
      ...getStopIndicators(pattern, timing, stopIndex),
      ...getStopIndicators(pattern, timing, stopIndex + 1),
    ]
    return { segment, stopKind, seconds, biasFeatures, durationRatio }
  })
}
