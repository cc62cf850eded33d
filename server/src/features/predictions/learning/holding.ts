import { clamp } from "../../../core/math.ts"
import type { ModelStore } from "./model-store.ts"
import { getSmoothedMean, type MeanOptions, updateMean } from "./running-mean.ts"
import type { ScheduledSegment, StopKind } from "./scheduled-segments.ts"

// Holding is an early bus waiting at a stop for its scheduled departure. The holding ratio is the
// time waited divided by the time ahead of schedule.

const STOP_KINDS: Record<StopKind, { key: string; priorRatio: number }> = {
  layover: { key: "holding:kind:layover", priorRatio: 0.9 },
  timingPoint: { key: "holding:kind:timing-point", priorRatio: 0.5 },
  regular: { key: "holding:kind:regular", priorRatio: 0 },
}
const KIND_MEAN: MeanOptions = { priorWeight: 5, windowSize: 1000 }
const STOP_MEAN: MeanOptions = { priorWeight: 4, windowSize: 30 }
/** A mean this close to 0 or 1 is treated as noise around that bound. */
const DEAD_BAND = 0.1
/** Each record is one running mean. */
const RECORD_LENGTH = 2

/** The stop's mean ratio, shrunk towards the mean for its kind of stop. From 0 to 1. */
export const estimateHoldingRatio = (
  store: ModelStore,
  { segment, stopKind }: ScheduledSegment,
): number => {
  const { key, priorRatio } = STOP_KINDS[stopKind]
  const kindValues = store.getValues(key, RECORD_LENGTH)
  const stopValues = store.getValues(segment.holdingKey, RECORD_LENGTH)
  const kindMean = getSmoothedMean(kindValues, 0, priorRatio, KIND_MEAN)
  const stopMean = getSmoothedMean(stopValues, 0, kindMean, STOP_MEAN)
  return clamp((stopMean - DEAD_BAND) / (1 - 2 * DEAD_BAND), 0, 1)
}

export const recordHoldingRatio = (
  store: ModelStore,
  { segment, stopKind }: ScheduledSegment,
  ratio: number,
): void => {
  // The range is wider than 0 to 1 so that noise on either side cancels out.
  const sample = clamp(ratio, -0.5, 1.5)
  const { key } = STOP_KINDS[stopKind]
  updateMean(store.getValuesForUpdate(key, RECORD_LENGTH), 0, sample, KIND_MEAN)
  updateMean(store.getValuesForUpdate(segment.holdingKey, RECORD_LENGTH), 0, sample, STOP_MEAN)
}
