import { MINUTE, SECOND, type TownTime } from "@meydan/contracts"
import type { Timetable } from "../timetable/index.ts"
import { computeBasePredictions } from "./forecast/base-prediction.ts"
import { createEvaluator } from "./forecast/evaluator.ts"
import { predictArrivalSeconds } from "./forecast/predict.ts"
import { getVehicleFeatures, type VehicleFeatures } from "./forecast/vehicle-features.ts"
import type { ModelStore } from "./learning/model-store.ts"
import { learnFromSegmentExit, updateSlowdowns } from "./learning/observations.ts"
import { createPeriodLookup } from "./learning/periods.ts"
import { createSegmentEstimator } from "./learning/segment-estimates.ts"
import { createFleetSlowdown, createSlowdowns, type Slowdowns } from "./learning/slowdown.ts"
import { createMatchState, type Match, matchReport, type MatchState } from "./matching/matcher.ts"
import type { Traversal } from "./matching/traversal.ts"
import { createTripAssigner } from "./matching/trip-assigner.ts"
import { getNextStopIndex } from "./network/pattern-position.ts"
import type { BusRun, TrackedBus, Tracker } from "./types.ts"

/** A longer gap between two reports, in either direction, resets the vehicle's state. */
const MAX_REPORT_GAP_MS = 20 * MINUTE

type VehicleState = {
  lastReportAt: number
  lastResult?: TrackedBus
  matchState: MatchState
  slowdowns: Slowdowns
}

type BusStatus = Omit<TrackedBus, "bearing">

const UNMATCHED: BusStatus = { state: "unmatched", run: null }

/** `predictedSeconds` covers the stops not yet reached, so it omits one that the bus is at. */
const toBusRun = (
  { pattern, tripInstance, along, timestamp }: Traversal,
  { isWaiting, secondsToDeparture }: VehicleFeatures,
  predictedSeconds: number[],
): BusRun => {
  const nextStop = isWaiting ? 0 : getNextStopIndex(pattern, along)
  const firstPredictedIndex = pattern.stops.length - predictedSeconds.length
  const arrivals: number[] = []
  for (let stopIndex = nextStop; stopIndex < pattern.stops.length; stopIndex++) {
    const seconds =
      stopIndex < firstPredictedIndex
        ? secondsToDeparture
        : (predictedSeconds[stopIndex - firstPredictedIndex] ?? 0)
    arrivals.push(Math.round((timestamp + seconds) * SECOND))
  }
  const trip = tripInstance?.trip ?? null
  return { pattern, trip, serviceDay: tripInstance?.serviceDay ?? null, along, nextStop, arrivals }
}

/** Tracks the buses of one timetable. Learned parameters go into `store`, which outlives it. */
export const createTracker = (timetable: Timetable, time: TownTime, store: ModelStore): Tracker => {
  const vehicles = new Map<string, VehicleState>()
  const assigner = createTripAssigner(timetable, time)
  const evaluator = createEvaluator(store)
  const getPeriod = createPeriodLookup(time)
  const getSegmentEstimates = createSegmentEstimator(store)
  const fleetSlowdown = createFleetSlowdown()

  const processMatch = (match: Match, slowdowns: Slowdowns): BusStatus => {
    const { traversal, step, stationarySeconds } = match
    const { timestamp } = traversal
    const period = getPeriod(timestamp)
    const estimates = getSegmentEstimates(traversal, period)
    const context = { traversal, estimates, period }
    if (step) updateSlowdowns(slowdowns, context, step)
    for (const exit of step?.exits ?? []) {
      learnFromSegmentExit(store, context, exit)
      const { kind, stopIndex } = exit.segment
      if (kind === "road") evaluator.recordArrival(traversal, stopIndex + 1, exit.exitTimestamp)
    }
    if (traversal.isFinished) return { state: "finished", run: null }

    const vehicle = getVehicleFeatures(traversal, stationarySeconds, slowdowns)
    const basePredictions = computeBasePredictions(traversal, estimates, vehicle.secondsToDeparture)
    const predictedSeconds = predictArrivalSeconds(store, vehicle, basePredictions)
    evaluator.recordForecast(traversal, { timestamp, vehicle, basePredictions, predictedSeconds })
    const state = vehicle.isWaiting ? "waiting" : "running"
    return { state, run: toBusRun(traversal, vehicle, predictedSeconds) }
  }

  return {
    processReport: (report) => {
      const { vehicleId, at } = report
      let vehicle = vehicles.get(vehicleId)
      if (!vehicle || Math.abs(at - vehicle.lastReportAt) > MAX_REPORT_GAP_MS) {
        vehicle = {
          lastReportAt: at,
          matchState: createMatchState(vehicleId),
          slowdowns: createSlowdowns(fleetSlowdown),
        }
        vehicles.set(vehicleId, vehicle)
      }
      if (vehicle.lastResult && at <= vehicle.lastReportAt) return vehicle.lastResult

      const match = matchReport(timetable, assigner, vehicle.matchState, report)
      const { state, run } = match ? processMatch(match, vehicle.slowdowns) : UNMATCHED
      const bearing = report.bearing ?? vehicle.matchState.motion?.heading ?? null
      vehicle.lastReportAt = at
      vehicle.lastResult = { bearing, state, run }
      return vehicle.lastResult
    },
    evictBefore: (at) => {
      for (const [vehicleId, { lastReportAt }] of vehicles) {
        if (lastReportAt < at) vehicles.delete(vehicleId)
      }
    },
    drainAccuracy: evaluator.drainAccuracy,
  }
}
