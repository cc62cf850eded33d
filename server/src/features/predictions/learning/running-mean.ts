// A record holds running means as pairs: the sample count at `2 * index`, then the mean.

/** Both are sample counts: the weight of the prior, and the window beyond which samples decay. */
export type MeanOptions = { priorWeight: number; windowSize: number }

/** The mean at `index`, shrunk towards `prior`. */
export const getSmoothedMean = (
  values: readonly number[] | undefined,
  index: number,
  prior: number,
  { priorWeight }: MeanOptions,
): number => {
  const count = values?.[2 * index] ?? 0
  const mean = values?.[2 * index + 1] ?? 0
  return (count * mean + priorWeight * prior) / (count + priorWeight)
}

export const updateMean = (
  values: number[],
  index: number,
  sample: number,
  { windowSize }: MeanOptions,
): void => {
  const count = Math.min(windowSize, (values[2 * index] ?? 0) + 1)
  const mean = values[2 * index + 1] ?? 0
  values[2 * index] = count
  values[2 * index + 1] = mean + (sample - mean) / count
}
