import { describe, expect, test } from "vitest"
import {
  countPrediction,
  createAccuracyCounts,
} from "../../../server/src/features/predictions/accuracy.ts"
import { summariseAccuracy } from "../../../server/src/features/predictions/index.ts"
import {
  buildPathReports,
  createGridTracker,
  PATHS,
  processReports,
  toEpochMs,
} from "../../support/grid-town.ts"

/** Each argument is [predictedSeconds, actualSeconds]. */
const scorePredictions = (...pairs) => {
  const counts = createAccuracyCounts()
  for (const [predicted, actual] of pairs) countPrediction(counts, predicted, actual)
  return summariseAccuracy(counts)
}

describe("the accuracy metric", () => {
  test.each([
    [179, 30, 90],
    [180, 60, 150],
    [360, 60, 210],
    [899, 90, 270],
  ])("accepts a bus %i s away that is up to %i s early or %i s late", (actual, early, late) => {
    const predictions = [actual + early + 1, actual + early, actual - late, actual - late - 1]
    const scores = predictions.map((predicted) => scorePredictions([predicted, actual]).score)
    expect(scores).toEqual([0, 100, 100, 0])
  })

  test("ignores a bus that is 15 minutes away", () => {
    expect(scorePredictions([900, 900])).toBeNull()
  })

  test("weights horizons equally, whatever their prediction counts", () => {
    const accuracy = scorePredictions([60, 60], [60, 70], [60, 80], [400, 230])
    expect(accuracy.horizons.map(({ share }) => share)).toEqual([100, 0, null, null])
    expect(accuracy.score).toBe(50)
  })

  test("averages the absolute error over all predictions", () => {
    expect(scorePredictions([60, 70], [60, 80], [400, 340]).meanErrorSeconds).toBe(30)
  })
})

describe("the tracker's self-evaluation", () => {
  const trackTrip = (options) => {
    const tracker = createGridTracker()
    const trip = { startAt: toEpochMs("08:00"), tripId: "Aout-08:00" }
    processReports(buildPathReports(PATHS.Aout, { ...trip, ...options }), tracker)
    return tracker
  }

  test("scores 100% for a bus that runs on schedule", () => {
    expect(summariseAccuracy(trackTrip().drainAccuracy()).score).toBe(100)
  })

  test("counts misses for a bus that is much faster than its schedule", () => {
    const tracker = trackTrip({ metresPerSecond: 12.5 })
    expect(summariseAccuracy(tracker.drainAccuracy()).score).toBeLessThan(30)
  })

  test("resets its counts when they are drained", () => {
    const tracker = trackTrip()
    tracker.drainAccuracy()
    expect(summariseAccuracy(tracker.drainAccuracy())).toBeNull()
  })

  test("does not interpolate an arrival between reports 4 minutes apart", () => {
    expect(summariseAccuracy(trackTrip({ intervalSeconds: 240 }).drainAccuracy())).toBeNull()
  })
})
