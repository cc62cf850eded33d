import fc from "fast-check"
import { expect, test } from "vitest"
import { createModelStore } from "../../../server/src/features/predictions/index.ts"
import {
  loadRegression,
  trainRegression,
} from "../../../server/src/features/predictions/learning/regression.ts"
import { holds } from "../../support/property.ts"

const regression = {
  key: "test",
  featureCount: 2,
  priorCoefficients: [0, 0.5],
  regularisation: 0.01,
  windowSize: 1000,
}

/** Trains on `batchCount` batches of five points of the line `intercept + slope * x`. */
const trainOnLine = (store, { intercept, slope, batchCount }) => {
  const samples = [-1, 0, 1, 2, 3].map((x) => ({
    features: [1, x],
    target: intercept + slope * x,
    weight: 1,
  }))
  for (let index = 0; index < batchCount; index++) trainRegression(store, regression, samples)
}

test("an untrained regression uses its prior coefficients", () => {
  expect(loadRegression(createModelStore(), regression)([1, 10])).toBe(5)
})

test("a feature that is always zero in training keeps its prior coefficient", () => {
  const store = createModelStore()
  trainRegression(store, regression, [{ features: [1, 0], target: 30, weight: 1 }])
  expect(loadRegression(store, regression)([0, 10])).toBeCloseTo(5)
})

test("the regression converges on any line", () => {
  const coefficient = fc.integer({ min: -50, max: 50 })
  const property = fc.property(coefficient, coefficient, (intercept, slope) => {
    const store = createModelStore()
    trainOnLine(store, { intercept, slope, batchCount: 50 })
    expect(loadRegression(store, regression)([1, 4])).toBeCloseTo(intercept + 4 * slope, 1)
  })
  holds(property, 50)
})

test("samples much older than the window have no effect", () => {
  const store = createModelStore()
  trainOnLine(store, { intercept: 100, slope: 0, batchCount: 2000 })
  trainOnLine(store, { intercept: 10, slope: 0, batchCount: 2000 })
  expect(loadRegression(store, regression)([1, 0])).toBeCloseTo(10, 1)
})
