import { SECOND } from "@meydan/contracts"
import fc from "fast-check"
import { describe, expect, test } from "vitest"
import {
  applyEarlyBias,
  getBiasFactor,
  recordErrors,
} from "../../../server/src/features/predictions/forecast/early-bias.ts"
import { createModelStore } from "../../../server/src/features/predictions/index.ts"
import { buildReports, getArrival, getLastResult, toEpochMs } from "../../support/grid-town.ts"
import { holds } from "../../support/property.ts"

test.each([
  { stopId: "500,0", scheduledTime: "08:01:40", min: 5, max: 30 },
  { stopId: "4000,0", scheduledTime: "08:13:20", min: 30, max: 90 },
])(
  "an untrained prediction for $scheduledTime is $min to $max s early",
  ({ stopId, scheduledTime, min, max }) => {
    const onSchedule = { startAt: toEpochMs("08:00:50"), tripId: "Aout-08:00" }
    const bus = getLastResult(buildReports(["250,0"], onSchedule))
    const biasSeconds = (toEpochMs(scheduledTime) - getArrival(bus, stopId)) / SECOND
    expect(biasSeconds).toBeGreaterThan(min)
    expect(biasSeconds).toBeLessThan(max)
  },
)

test("more uncertainty never gives a later prediction", () => {
  const duration = fc.nat(3600)
  holds(
    fc.property(duration, duration, duration, (seconds, uncertainty, increase) => {
      const before = applyEarlyBias({ seconds, uncertaintySeconds: uncertainty }, 1)
      const after = applyEarlyBias({ seconds, uncertaintySeconds: uncertainty + increase }, 1)
      expect(after).toBeLessThanOrEqual(before)
    }),
  )
})

describe("the bias factor, with a baseline error of 60 s,", () => {
  const initialFactor = getBiasFactor(createModelStore())
  const getFactorAfterErrors = (errorSeconds) => {
    const store = createModelStore()
    for (let index = 0; index < 5000; index++) recordErrors(store, errorSeconds, 60)
    return getBiasFactor(store)
  }

  test("rises when the predictor's error is lower", () => {
    expect(getFactorAfterErrors(40)).toBeGreaterThan(initialFactor)
  })

  test("falls when the predictor's error is higher", () => {
    expect(getFactorAfterErrors(80)).toBeLessThan(initialFactor)
  })

  test("stays positive when the predictor's error is far higher", () => {
    expect(getFactorAfterErrors(8000)).toBeGreaterThan(0)
  })
})
