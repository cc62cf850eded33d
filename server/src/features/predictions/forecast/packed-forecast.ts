import { findLowerBound } from "../math.ts"
import { type BasePrediction, getBaseSeconds } from "./base-prediction.ts"
import type { VehicleFeatures } from "./vehicle-features.ts"

/** Stops further ahead are predicted but not evaluated. */
const MAX_HORIZON_SECONDS = 1200
const COLUMN_COUNT = 7

/** The predictions after one report. `predictedSeconds[i]` belongs to `basePredictions[i]`. */
export type Forecast = {
  timestamp: number
  vehicle: VehicleFeatures
  basePredictions: BasePrediction[]
  predictedSeconds: number[]
}

/**
 * A forecast awaiting evaluation, with one row of `values` for each stop. A fleet has about
 * 100,000 such rows, which as objects would lengthen garbage collection pauses.
 */
export type PackedForecast = {
  timestamp: number
  vehicle: VehicleFeatures
  firstStopIndex: number
  values: Float32Array
}

export const packForecast = (forecast: Forecast): PackedForecast => {
  const { timestamp, vehicle, basePredictions, predictedSeconds } = forecast
  const rowCount = findLowerBound(
    basePredictions,
    (base) => getBaseSeconds(base) > MAX_HORIZON_SECONDS,
  )
  const values = new Float32Array(rowCount * COLUMN_COUNT)
  basePredictions.slice(0, rowCount).forEach((base, index) => {
    const row = [
      predictedSeconds[index] ?? 0,
      base.travelSeconds,
      base.holdingSeconds,
      base.unabsorbedSeconds,
      base.congestionSeconds,
      base.scheduledSeconds,
      base.delaySeconds,
    ]
    values.set(row, index * COLUMN_COUNT)
  })
  return { timestamp, vehicle, firstStopIndex: basePredictions[0]?.stopIndex ?? 0, values }
}

/** Returns undefined if the forecast has no row for `stopIndex`. */
export const unpackPrediction = (
  { firstStopIndex, values }: PackedForecast,
  stopIndex: number,
): { predictedSeconds: number; base: BasePrediction } | undefined => {
  const offset = (stopIndex - firstStopIndex) * COLUMN_COUNT
  const predictedSeconds = values[offset]
  if (predictedSeconds === undefined) return undefined
  const base = {
    stopIndex,
    travelSeconds: values[offset + 1] ?? 0,
    holdingSeconds: values[offset + 2] ?? 0,
    unabsorbedSeconds: values[offset + 3] ?? 0,
    congestionSeconds: values[offset + 4] ?? 0,
    scheduledSeconds: values[offset + 5] ?? 0,
    delaySeconds: values[offset + 6] ?? 0,
  }
  return { predictedSeconds, base }
}
