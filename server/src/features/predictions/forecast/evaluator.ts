import {
  type AccuracyCounts,
  countPrediction,
  createAccuracyCounts,
  MAX_SCORED_SECONDS,
} from "../accuracy.ts"
import type { ModelStore } from "../learning/model-store.ts"
import type { Traversal } from "../matching/traversal.ts"
import { getBaseSeconds } from "./base-prediction.ts"
import { recordErrors } from "./early-bias.ts"
import {
  type Forecast,
  type PackedForecast,
  packForecast,
  unpackPrediction,
} from "./packed-forecast.ts"
import { type ObservedArrival, trainResidualModel } from "./residual-model.ts"

/** More frequent forecasts are near duplicates. Skipping them bounds the cost of a fast feed. */
const MIN_FORECAST_INTERVAL_SECONDS = 25
const MAX_FORECAST_AGE_SECONDS = 1800

/** Compares forecasts with observed arrivals, to measure accuracy and train the residual model. */
type Evaluator = {
  recordForecast: (traversal: Traversal, forecast: Forecast) => void
  recordArrival: (traversal: Traversal, stopIndex: number, timestamp: number) => void
  drainAccuracy: () => AccuracyCounts
}

/** The error of carrying the delay forward. Without a trip, that of the scheduled travel time. */
const getBaselineErrorSeconds = ({ vehicle, base, actualSeconds }: ObservedArrival): number => {
  if (vehicle.delaySeconds === undefined) return actualSeconds - base.scheduledSeconds
  const arrivalDelaySeconds = base.delaySeconds + actualSeconds - getBaseSeconds(base)
  return arrivalDelaySeconds - vehicle.delaySeconds
}

export const createEvaluator = (store: ModelStore): Evaluator => {
  const pendingForecasts = new WeakMap<Traversal, PackedForecast[]>()
  let counts = createAccuracyCounts()

  const scorePrediction = (arrival: ObservedArrival, predictedSeconds: number): void => {
    const { actualSeconds } = arrival
    countPrediction(counts, predictedSeconds, actualSeconds)
    if (actualSeconds >= MAX_SCORED_SECONDS) return
    recordErrors(store, actualSeconds - predictedSeconds, getBaselineErrorSeconds(arrival))
  }

  return {
    recordForecast: (traversal, forecast) => {
      const pending = pendingForecasts.get(traversal) ?? []
      const lastTimestamp = pending.at(-1)?.timestamp ?? -Infinity
      if (forecast.timestamp - lastTimestamp < MIN_FORECAST_INTERVAL_SECONDS) return
      const minTimestamp = forecast.timestamp - MAX_FORECAST_AGE_SECONDS
      const recent = pending.filter(({ timestamp }) => timestamp >= minTimestamp)
      pendingForecasts.set(traversal, [...recent, packForecast(forecast)])
    },

    recordArrival: (traversal, stopIndex, timestamp) => {
      const arrivals: ObservedArrival[] = []
      for (const forecast of pendingForecasts.get(traversal) ?? []) {
        const prediction = unpackPrediction(forecast, stopIndex)
        if (!prediction) continue
        const actualSeconds = timestamp - forecast.timestamp
        const arrival = { vehicle: forecast.vehicle, base: prediction.base, actualSeconds }
        scorePrediction(arrival, prediction.predictedSeconds)
        arrivals.push(arrival)
      }
      trainResidualModel(store, arrivals)
    },

    drainAccuracy: () => {
      const result = counts
      counts = createAccuracyCounts()
      return result
    },
  }
}
