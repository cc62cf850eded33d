import type { Segment } from "../network/segments.ts"
import type { ModelStore } from "./model-store.ts"
import { PERIOD_COUNT } from "./periods.ts"
import { loadRegression, type Regression, trainRegression } from "./regression.ts"
import { getSmoothedMean, type MeanOptions, updateMean } from "./running-mean.ts"
import { BIAS_FEATURE_COUNT, type ScheduledSegment } from "./scheduled-segments.ts"

// Record layout: a running mean for each period, one for all periods, then the congestion.
const OVERALL_MEAN_INDEX = PERIOD_COUNT
const CONGESTION_OFFSET = 2 * (PERIOD_COUNT + 1)
const CONGESTION_TIMESTAMP_OFFSET = CONGESTION_OFFSET + 1
const RECORD_LENGTH = CONGESTION_TIMESTAMP_OFFSET + 1

const OVERALL_MEAN: MeanOptions = { priorWeight: 3, windowSize: 60 }
const PERIOD_MEAN: MeanOptions = { priorWeight: 10, windowSize: 60 }
const CONGESTION_DECAY_SECONDS = 1800

const defineBiasRegression = (kind: Segment["kind"]): Regression => ({
  key: `schedule-bias:${kind}`,
  featureCount: BIAS_FEATURE_COUNT,
  regularisation: 400,
  windowSize: 50_000,
})

/** Observed minus scheduled time across the network. It corrects segments with few samples. */
const SCHEDULE_BIAS = { stop: defineBiasRegression("stop"), road: defineBiasRegression("road") }

/** A longer time is an outlier, such as a breakdown or a driver's break. */
export const getOutlierThreshold = (expectedSeconds: number): number => 2 * expectedSeconds + 60

/** The period's mean, shrunk towards the overall mean, which is shrunk towards the schedule. */
export const estimateTravelSeconds = (
  store: ModelStore,
  { segment, seconds, biasFeatures, durationRatio }: ScheduledSegment,
  period: number,
): number => {
  const values = store.getValues(segment.travelTimeKey, RECORD_LENGTH)
  const predictBias = loadRegression(store, SCHEDULE_BIAS[segment.kind])
  const prior = Math.max(seconds / 4, seconds + predictBias(biasFeatures)) / durationRatio
  const overallMean = getSmoothedMean(values, OVERALL_MEAN_INDEX, prior, OVERALL_MEAN)
  return getSmoothedMean(values, period, durationRatio * overallMean, PERIOD_MEAN)
}

/** The seconds by which the latest buses exceeded the expected time, decayed to `timestamp`. */
export const estimateCongestionSeconds = (
  store: ModelStore,
  segment: Segment,
  timestamp: number,
): number => {
  const values = store.getValues(segment.travelTimeKey, RECORD_LENGTH)
  if (!values) return 0
  const ageSeconds = Math.abs(timestamp - (values[CONGESTION_TIMESTAMP_OFFSET] ?? 0))
  return (values[CONGESTION_OFFSET] ?? 0) * Math.exp(-ageSeconds / CONGESTION_DECAY_SECONDS)
}

export const recordTravelTime = (
  store: ModelStore,
  scheduled: ScheduledSegment,
  observation: { seconds: number; period: number; timestamp: number },
): void => {
  const { segment, biasFeatures, durationRatio } = scheduled
  const { period, timestamp } = observation
  const expectedSeconds = estimateTravelSeconds(store, scheduled, period)
  const seconds = Math.min(observation.seconds, getOutlierThreshold(expectedSeconds))
  const previousCongestion = estimateCongestionSeconds(store, segment, timestamp)

  const values = store.getValuesForUpdate(segment.travelTimeKey, RECORD_LENGTH)
  updateMean(values, OVERALL_MEAN_INDEX, seconds / durationRatio, OVERALL_MEAN)
  updateMean(values, period, seconds, PERIOD_MEAN)
  values[CONGESTION_OFFSET] = (previousCongestion + seconds - expectedSeconds) / 2
  values[CONGESTION_TIMESTAMP_OFFSET] = timestamp
  trainRegression(store, SCHEDULE_BIAS[segment.kind], [
    {
      features: biasFeatures,
      target: seconds - scheduled.seconds,
      weight: 1 / (scheduled.seconds + 10),
    },
  ])
}
