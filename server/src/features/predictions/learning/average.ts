// A running average takes two neighbouring values of a lesson: its weight, then its mean.

/** The average at `slot`, drawn towards a prior that counts as `priorWeight` samples. */
export const averageOr = (
  values: readonly number[] | undefined,
  slot: number,
  prior: number,
  priorWeight: number,
): number => {
  const weight = values?.[2 * slot] ?? 0
  return (weight * (values?.[2 * slot + 1] ?? 0) + priorWeight * prior) / (weight + priorWeight)
}

/** Beyond `memory` samples, the old ones fade. */
export const addToAverage = (
  values: number[],
  slot: number,
  sample: number,
  memory: number,
): void => {
  const weight = Math.min(memory, (values[2 * slot] ?? 0) + 1)
  const mean = values[2 * slot + 1] ?? 0
  values[2 * slot] = weight
  values[2 * slot + 1] = mean + (sample - mean) / weight
}
