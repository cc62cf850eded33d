import { clamp } from "../../../core/math.ts"
import type { ModelStore } from "../learning/model-store.ts"
import { getSmoothedMean, type MeanOptions, updateMean } from "../learning/running-mean.ts"
import type { ArrivalEstimate } from "./residual-model.ts"

// Missing a bus is worse than waiting for one, so predictions are biased early by a multiple of
// their uncertainty. The bias adds error, so a feedback loop holds the mean absolute error below
// that of the baseline, which carries the current delay forward.

const BIAS_FACTOR = { min: 0.3, initial: 0.65, max: 1.2 }
/** The error budget, as a fraction of the baseline's error. */
const BUDGET_FRACTION = 0.92
/** The change in the bias factor for each unit of unused budget. */
const FEEDBACK_GAIN = 8

// Record layout: the running mean of the predictor's error, then that of the budget.
const RECORD_KEY = "error-budget"
const RECORD_LENGTH = 4
const ERROR_INDEX = 0
const BUDGET_INDEX = 1
const ERROR_MEAN: MeanOptions = { priorWeight: 40_000, windowSize: 500_000 }
const PRIOR_ERROR_SECONDS = 60

export const recordErrors = (
  store: ModelStore,
  errorSeconds: number,
  baselineErrorSeconds: number,
): void => {
  const values = store.getValuesForUpdate(RECORD_KEY, RECORD_LENGTH)
  updateMean(values, ERROR_INDEX, Math.abs(errorSeconds), ERROR_MEAN)
  updateMean(values, BUDGET_INDEX, BUDGET_FRACTION * Math.abs(baselineErrorSeconds), ERROR_MEAN)
}

/** The early bias as a multiple of the uncertainty. */
export const getBiasFactor = (store: ModelStore): number => {
  const values = store.getValues(RECORD_KEY, RECORD_LENGTH)
  const error = getSmoothedMean(values, ERROR_INDEX, PRIOR_ERROR_SECONDS, ERROR_MEAN)
  const budget = getSmoothedMean(values, BUDGET_INDEX, PRIOR_ERROR_SECONDS, ERROR_MEAN)
  const factor = BIAS_FACTOR.initial + FEEDBACK_GAIN * (1 - error / budget)
  return clamp(factor, BIAS_FACTOR.min, BIAS_FACTOR.max)
}

/** Approximates the centre of each accuracy bucket's window. A larger bias lowers the accuracy. */
const getMaxBiasSeconds = (seconds: number): number => 3.4 * Math.sqrt(Math.max(1, seconds))

/** Returns the seconds to arrival that riders are shown. */
export const applyEarlyBias = (
  { seconds, uncertaintySeconds }: ArrivalEstimate,
  biasFactor: number,
): number => seconds - Math.min(biasFactor * uncertaintySeconds, getMaxBiasSeconds(seconds))
