import type { Experience } from "./experience.ts"

/** A ridge regression that learns as samples come. Its weights start at zero. */
export type Regression = {
  key: string
  /** The number of inputs. */
  size: number
  /** How much evidence it takes to move a weight. */
  caution: number
  /** About how many samples are remembered. */
  memory: number
}

export type Sample = { inputs: readonly number[]; outcome: number; weight: number }

// The lesson holds the weights, and then the normal equations: each row, with its right side last.
const lessonLength = (size: number): number => size + size * (size + 1)
const rowStart = (size: number, row: number): number => size + row * (size + 1)

/** The regression as it stands, as a function of its inputs. */
export const estimator = (
  experience: Experience,
  { key, size }: Regression,
): ((inputs: readonly number[]) => number) => {
  const weights = experience.recall(key, lessonLength(size))
  return (inputs) => {
    if (!weights) return 0
    let total = 0
    for (let i = 0; i < size; i++) total += (weights[i] ?? 0) * (inputs[i] ?? 0)
    return total
  }
}

const addSample = (values: number[], size: number, { inputs, outcome, weight }: Sample): void => {
  for (let row = 0; row < size; row++) {
    const scaled = weight * (inputs[row] ?? 0)
    if (scaled === 0) continue
    const start = rowStart(size, row)
    for (let i = 0; i < size; i++) {
      values[start + i] = (values[start + i] ?? 0) + scaled * (inputs[i] ?? 0)
    }
    values[start + size] = (values[start + size] ?? 0) + scaled * outcome
  }
}

/** One Gauss-Seidel sweep. The equations change slowly, so one after each batch keeps up. */
const improveWeights = (values: number[], { size, caution }: Regression): void => {
  for (let row = 0; row < size; row++) {
    const start = rowStart(size, row)
    let rest = values[start + size] ?? 0
    for (let i = 0; i < size; i++) {
      if (i !== row) rest -= (values[start + i] ?? 0) * (values[i] ?? 0)
    }
    values[row] = rest / ((values[start + row] ?? 0) + caution)
  }
}

export const train = (
  experience: Experience,
  regression: Regression,
  samples: readonly Sample[],
): void => {
  if (samples.length === 0) return
  const { key, size, memory } = regression
  const values = experience.revise(key, lessonLength(size))
  const kept = Math.exp(-samples.length / memory)
  for (let i = size; i < values.length; i++) values[i] = (values[i] ?? 0) * kept
  for (const sample of samples) addSample(values, size, sample)
  improveWeights(values, regression)
}
