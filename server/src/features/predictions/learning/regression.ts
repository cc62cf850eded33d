import type { ModelStore } from "./model-store.ts"

/** An online ridge regression. */
export type Regression = {
  key: string
  featureCount: number
  /** The values that the coefficients start at and are shrunk towards. Zeros by default. */
  priorCoefficients?: readonly number[]
  /** The L2 penalty. */
  regularisation: number
  /** The sample count over which old samples decay by a factor of e. */
  windowSize: number
}

export type Sample = { features: readonly number[]; target: number; weight: number }

// Record layout: the coefficients, then each row of the normal equations with its right-hand side.
const getRowOffset = (featureCount: number, row: number): number =>
  featureCount + row * (featureCount + 1)

const getRecordLength = (featureCount: number): number => getRowOffset(featureCount, featureCount)

/** Returns a function that evaluates the regression on a feature vector. */
export const loadRegression = (
  store: ModelStore,
  { key, featureCount, priorCoefficients }: Regression,
): ((features: readonly number[]) => number) => {
  const values = store.getValues(key, getRecordLength(featureCount)) ?? priorCoefficients
  return (features) => {
    if (!values) return 0
    let total = 0
    for (let index = 0; index < featureCount; index++) {
      total += (values[index] ?? 0) * (features[index] ?? 0)
    }
    return total
  }
}

const addSample = (values: number[], featureCount: number, sample: Sample): void => {
  const { features, target, weight } = sample
  for (let row = 0; row < featureCount; row++) {
    const weighted = weight * (features[row] ?? 0)
    if (weighted === 0) continue
    const offset = getRowOffset(featureCount, row)
    for (let column = 0; column < featureCount; column++) {
      values[offset + column] = (values[offset + column] ?? 0) + weighted * (features[column] ?? 0)
    }
    values[offset + featureCount] = (values[offset + featureCount] ?? 0) + weighted * target
  }
}

/** One Gauss-Seidel iteration. The equations change slowly, so one for each batch is enough. */
const updateCoefficients = (
  values: number[],
  { featureCount, priorCoefficients, regularisation }: Regression,
): void => {
  for (let row = 0; row < featureCount; row++) {
    const offset = getRowOffset(featureCount, row)
    const prior = priorCoefficients?.[row] ?? 0
    let remainder = (values[offset + featureCount] ?? 0) + regularisation * prior
    for (let column = 0; column < featureCount; column++) {
      if (column !== row) remainder -= (values[offset + column] ?? 0) * (values[column] ?? 0)
    }
    values[row] = remainder / ((values[offset + row] ?? 0) + regularisation)
  }
}

export const trainRegression = (
  store: ModelStore,
  regression: Regression,
  samples: readonly Sample[],
): void => {
  if (samples.length === 0) return
  const { key, featureCount, windowSize } = regression
  const values = store.getValuesForUpdate(key, getRecordLength(featureCount))
  const decay = Math.exp(-samples.length / windowSize)
  for (let index = featureCount; index < values.length; index++) {
    values[index] = (values[index] ?? 0) * decay
  }
  for (const sample of samples) addSample(values, featureCount, sample)
  updateCoefficients(values, regression)
}
