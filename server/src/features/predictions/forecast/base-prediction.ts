import type { SegmentEstimate } from "../learning/segment-estimates.ts"
import type { Traversal } from "../matching/traversal.ts"
import { getCompletedFraction } from "../network/segments.ts"
import { getScheduledArrival, getScheduledDeparture } from "../network/trip-instance.ts"

/** A holding bus leaves the stop's segment about this long after its scheduled departure. */
const PULL_OUT_SECONDS = 30
/** This much slack at a holding stop absorbs all the travel time error before it. */
const FULL_ABSORPTION_SLACK_SECONDS = 60

/** Sums of segment estimates from the bus to one stop, before the residual model. */
export type BasePrediction = {
  stopIndex: number
  /** Driving and boarding. */
  travelSeconds: number
  /** Waiting for scheduled departures. */
  holdingSeconds: number
  /** The part of `travelSeconds` whose error is not absorbed by later holding. */
  unabsorbedSeconds: number
  congestionSeconds: number
  /** `travelSeconds` according to the schedule. */
  scheduledSeconds: number
  /** The resulting delay at the stop. 0 without a trip. */
  delaySeconds: number
}

/** Returns a prediction for each stop that the bus has not reached, in order. */
export const computeBasePredictions = (
  { tripInstance, along, timestamp }: Traversal,
  estimates: readonly SegmentEstimate[],
  secondsToDeparture: number,
): BasePrediction[] => {
  const predictions: BasePrediction[] = []
  let travelSeconds = 0
  let holdingSeconds = secondsToDeparture
  let unabsorbedSeconds = 0
  let congestionSeconds = 0
  let scheduledSeconds = 0

  for (const estimate of estimates) {
    const { segment, holdingRatio } = estimate
    if (segment.endAlong <= along) continue
    const fraction = 1 - getCompletedFraction(segment, along)
    travelSeconds += fraction * estimate.travelSeconds
    unabsorbedSeconds += fraction * estimate.travelSeconds
    congestionSeconds += fraction * estimate.congestionSeconds
    scheduledSeconds += fraction * estimate.scheduled.seconds
    const exitTimestamp = timestamp + travelSeconds + holdingSeconds

    if (segment.kind === "road") {
      const stopIndex = segment.stopIndex + 1
      const delaySeconds = tripInstance
        ? exitTimestamp - getScheduledArrival(tripInstance, stopIndex)
        : 0
      predictions.push({
        stopIndex,
        travelSeconds,
        holdingSeconds,
        unabsorbedSeconds,
        congestionSeconds,
        scheduledSeconds,
        delaySeconds,
      })
    } else if (tripInstance && holdingRatio > 0 && segment.stopIndex > 0) {
      const departure = getScheduledDeparture(tripInstance, segment.stopIndex)
      const slackSeconds = Math.max(0, departure + PULL_OUT_SECONDS - exitTimestamp)
      const absorption = Math.min(1, slackSeconds / FULL_ABSORPTION_SLACK_SECONDS)
      holdingSeconds += holdingRatio * slackSeconds
      unabsorbedSeconds *= 1 - holdingRatio * absorption
    }
  }
  return predictions
}

/** The uncorrected time to arrival. */
export const getBaseSeconds = ({ travelSeconds, holdingSeconds }: BasePrediction): number =>
  travelSeconds + holdingSeconds
