import { clamp } from "../../../core/math.ts"
import type { ModelStore } from "../learning/model-store.ts"
import {
  loadRegression,
  type Regression,
  type Sample,
  trainRegression,
} from "../learning/regression.ts"
import { type BasePrediction, getBaseSeconds } from "./base-prediction.ts"
import type { VehicleFeatures } from "./vehicle-features.ts"

/** The central estimate of the time to a stop, and its expected absolute error. */
export type ArrivalEstimate = { seconds: number; uncertaintySeconds: number }

export type ObservedArrival = {
  vehicle: VehicleFeatures
  base: BasePrediction
  actualSeconds: number
}

type Regressions = { residual: Regression; uncertainty: Regression }

/** For the two groups of `getResidualFeatures`: unknown sign, then positive. */
const RESIDUAL_PRIORS = [...Array<number>(9).fill(0), ...Array<number>(9).fill(0.2)]

const defineRegressions = (state: string): Regressions => ({
  residual: {
    key: `residual:${state}`,
    featureCount: RESIDUAL_PRIORS.length,
    priorCoefficients: RESIDUAL_PRIORS,
    regularisation: 8000,
    windowSize: 500_000,
  },
  uncertainty: {
    key: `uncertainty:${state}`,
    featureCount: 5,
    regularisation: 50,
    windowSize: 500_000,
  },
})
const RUNNING = defineRegressions("running")
const WAITING = defineRegressions("waiting")

/** Independent delays accumulate like a random walk, so the error grows with the square root. */
const getPriorUncertainty = ({ travelSeconds }: BasePrediction): number =>
  2 * Math.sqrt(travelSeconds + 15)

/** Each feature is scaled to the seconds that its cause might plausibly add. */
const getResidualFeatures = (vehicle: VehicleFeatures, base: BasePrediction): number[] => {
  const { unabsorbedSeconds, delaySeconds } = base
  // Both rise from 0 at the bus towards 1 further ahead.
  const fastRamp = unabsorbedSeconds / (unabsorbedSeconds + 30)
  const slowRamp = unabsorbedSeconds / (unabsorbedSeconds + 600)
  return [
    // Group 1, whose sign varies between towns: biases of the base prediction.
    vehicle.isWaiting ? 100 : 10,
    vehicle.secondsToDeparture > 0 ? 60 : 0,
    30 * fastRamp,
    0.3 * unabsorbedSeconds,
    0.5 * Math.min(base.holdingSeconds, 180),
    base.scheduledSeconds - base.travelSeconds,
    0.3 * slowRamp * clamp(delaySeconds, -900, 900),
    20 * Math.min(1, vehicle.stationarySeconds / 30),
    vehicle.isOnShape ? 0 : 60,

    // Group 2, which correlates positively with the residual.
    // Early buses slow down and late buses speed up.
    slowRamp * clamp(-delaySeconds, 0, 300),
    slowRamp * clamp(-delaySeconds, -300, 0),
    // Traffic conditions and a driver's speed persist.
    base.congestionSeconds,
    30 * fastRamp * vehicle.shortTermSlowdown,
    200 * slowRamp * vehicle.mediumTermSlowdown,
    unabsorbedSeconds * vehicle.longTermSlowdown,
    unabsorbedSeconds * vehicle.fleetSlowdown,
    // A stationary bus tends to remain stationary.
    0.3 * Math.min(vehicle.stationarySeconds, 300),
    vehicle.isAtStop ? 20 : 0,
  ]
}

/** Each feature is a fraction by which its cause might change the prior uncertainty. */
const getUncertaintyFeatures = (vehicle: VehicleFeatures, base: BasePrediction): number[] => [
  1,
  base.travelSeconds / (base.travelSeconds + 300),
  Math.min(base.holdingSeconds, 180) / getPriorUncertainty(base) / 3,
  Math.min(vehicle.stationarySeconds, 180) / getPriorUncertainty(base) / 3,
  1 - base.unabsorbedSeconds / (base.travelSeconds + 1),
]

/** Returns a function that adds the learned residual to one of the vehicle's base predictions. */
export const createArrivalEstimator = (
  store: ModelStore,
  vehicle: VehicleFeatures,
): ((base: BasePrediction) => ArrivalEstimate) => {
  const regressions = vehicle.isWaiting ? WAITING : RUNNING
  const predictResidual = loadRegression(store, regressions.residual)
  const predictUncertainty = loadRegression(store, regressions.uncertainty)
  return (base) => {
    const uncertaintyFactor = 1 + predictUncertainty(getUncertaintyFeatures(vehicle, base))
    return {
      seconds: getBaseSeconds(base) + predictResidual(getResidualFeatures(vehicle, base)),
      uncertaintySeconds: getPriorUncertainty(base) * Math.max(0.1, uncertaintyFactor),
    }
  }
}

/** A Huber weight times a Cauchy weight, so that an outlier such as a breakdown has almost none. */
const getRobustWeight = (scaledError: number): number =>
  1 / (Math.max(0.5, scaledError) * (1 + (scaledError / 4) ** 2))

const trainRegressions = (
  store: ModelStore,
  regressions: Regressions,
  arrivals: ObservedArrival[],
): void => {
  const predictResidual = loadRegression(store, regressions.residual)
  const residualSamples: Sample[] = []
  const uncertaintySamples: Sample[] = []
  for (const { vehicle, base, actualSeconds } of arrivals) {
    const features = getResidualFeatures(vehicle, base)
    const residual = actualSeconds - getBaseSeconds(base)
    const scale = getPriorUncertainty(base)
    const scaledError = Math.abs(residual - predictResidual(features)) / scale
    const weight = getRobustWeight(scaledError) / scale ** 2
    residualSamples.push({ features, target: residual, weight })
    uncertaintySamples.push({
      features: getUncertaintyFeatures(vehicle, base),
      target: Math.min(scaledError, 5) - 1,
      weight: 1,
    })
  }
  trainRegression(store, regressions.residual, residualSamples)
  trainRegression(store, regressions.uncertainty, uncertaintySamples)
}

export const trainResidualModel = (
  store: ModelStore,
  arrivals: readonly ObservedArrival[],
): void => {
  const waiting = arrivals.filter(({ vehicle }) => vehicle.isWaiting)
  const running = arrivals.filter(({ vehicle }) => !vehicle.isWaiting)
  trainRegressions(store, WAITING, waiting)
  trainRegressions(store, RUNNING, running)
}
