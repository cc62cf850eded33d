import type { SegmentExit, Step, Traversal } from "../matching/traversal.ts"
import { isNearStart } from "../network/pattern-position.ts"
import { getCompletedFraction } from "../network/segments.ts"
import { getScheduledDeparture } from "../network/trip-instance.ts"
import { recordHoldingRatio } from "./holding.ts"
import type { ModelStore } from "./model-store.ts"
import type { SegmentEstimate } from "./segment-estimates.ts"
import { addSlowdownSample, type Slowdowns } from "./slowdown.ts"
import { getOutlierThreshold, recordTravelTime } from "./travel-times.ts"

/** With less slack, holding cannot be told apart from ordinary dwell time. */
const MIN_HOLDING_SLACK_SECONDS = 30
/** An observation that is expected to include more holding is not used as a travel time. */
const MAX_HOLDING_SECONDS = 10

type Context = { traversal: Traversal; estimates: readonly SegmentEstimate[]; period: number }

/** Seconds from the expected end of boarding to the scheduled departure. 0 on a road segment. */
const getSlackSeconds = (
  { tripInstance }: Traversal,
  { segment, travelSeconds }: SegmentEstimate,
  entryTimestamp: number,
): number => {
  if (!tripInstance || segment.kind === "road") return 0
  return getScheduledDeparture(tripInstance, segment.stopIndex) - entryTimestamp - travelSeconds
}

/** Updates the segment's travel time and holding ratio, if its entry was observed too. */
export const learnFromSegmentExit = (
  store: ModelStore,
  { traversal, estimates, period }: Context,
  { segment, entryTimestamp, exitTimestamp }: SegmentExit,
): void => {
  const estimate = estimates[segment.index]
  if (entryTimestamp === undefined || !estimate) return
  const { scheduled, travelSeconds, holdingRatio } = estimate
  const seconds = exitTimestamp - entryTimestamp
  const mayBeLayover = segment.kind === "stop" || seconds > getOutlierThreshold(travelSeconds)
  if (isNearStart(traversal.pattern, segment.startAlong) && mayBeLayover) return

  const slackSeconds = getSlackSeconds(traversal, estimate, entryTimestamp)
  if (slackSeconds > MIN_HOLDING_SLACK_SECONDS) {
    recordHoldingRatio(store, scheduled, (seconds - travelSeconds) / slackSeconds)
  }
  if (slackSeconds * holdingRatio > MAX_HOLDING_SECONDS) return
  recordTravelTime(store, scheduled, { seconds, period, timestamp: exitTimestamp })
}

/** Compares the step's duration with the expected time over the same distance. */
export const updateSlowdowns = (
  slowdowns: Slowdowns,
  { traversal, estimates }: Context,
  { startAlong, seconds }: Step,
): void => {
  if (isNearStart(traversal.pattern, startAlong) || traversal.isFinished) return
  let expectedSeconds = 0
  for (const estimate of estimates) {
    const { segment, travelSeconds, holdingRatio } = estimate
    if (segment.startAlong > traversal.along) break
    if (segment.endAlong <= startAlong) continue
    const slackSeconds = getSlackSeconds(traversal, estimate, traversal.timestamp - seconds)
    if (slackSeconds * holdingRatio > MAX_HOLDING_SECONDS) return
    const fraction =
      getCompletedFraction(segment, traversal.along) - getCompletedFraction(segment, startAlong)
    expectedSeconds += fraction * travelSeconds
  }
  for (const slowdown of Object.values(slowdowns)) {
    addSlowdownSample(slowdown, seconds, expectedSeconds)
  }
}
