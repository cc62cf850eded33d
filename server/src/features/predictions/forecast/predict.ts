import type { ModelStore } from "../learning/model-store.ts"
import type { BasePrediction } from "./base-prediction.ts"
import { applyEarlyBias, getBiasFactor } from "./early-bias.ts"
import { createArrivalEstimator } from "./residual-model.ts"
import type { VehicleFeatures } from "./vehicle-features.ts"

/** The lower bound of a prediction, as a fraction of the expected travel time. */
const MIN_TRAVEL_FRACTION = 1 / 3

/** The final seconds to each stop: non-decreasing, and never before the bus can depart. */
export const predictArrivalSeconds = (
  store: ModelStore,
  vehicle: VehicleFeatures,
  basePredictions: readonly BasePrediction[],
): number[] => {
  const estimateArrival = createArrivalEstimator(store, vehicle)
  const biasFactor = getBiasFactor(store)
  let seconds = 0
  return basePredictions.map((base) => {
    const minSeconds = vehicle.secondsToDeparture + MIN_TRAVEL_FRACTION * base.travelSeconds
    seconds = Math.max(seconds, minSeconds, applyEarlyBias(estimateArrival(base), biasFactor))
    return seconds
  })
}
