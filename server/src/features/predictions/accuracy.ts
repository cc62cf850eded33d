/**
 * The buckets of the Transit app's ETA accuracy benchmark, by actual time to arrival. A prediction
 * is accurate if the bus arrives at most `earlySeconds` before it or `lateSeconds` after it.
 */
const BUCKETS = [
  { fromMinutes: 0, toMinutes: 3, earlySeconds: 30, lateSeconds: 90 },
  { fromMinutes: 3, toMinutes: 6, earlySeconds: 60, lateSeconds: 150 },
  { fromMinutes: 6, toMinutes: 10, earlySeconds: 60, lateSeconds: 210 },
  { fromMinutes: 10, toMinutes: 15, earlySeconds: 90, lateSeconds: 270 },
] as const

export const MAX_SCORED_SECONDS = 60 * Math.max(...BUCKETS.map(({ toMinutes }) => toMinutes))

/** One entry for each bucket. Two sets of counts merge by adding each field. */
export type AccuracyCounts = { checked: number; accurate: number; errorSeconds: number }[]

export type Accuracy = {
  /** The mean of the horizons' shares, in per cent. */
  score: number
  meanErrorSeconds: number
  checked: number
  /** `share` is the percentage of accurate predictions, or null if none was checked. */
  horizons: { fromMinutes: number; toMinutes: number; share: number | null }[]
}

export const createAccuracyCounts = (): AccuracyCounts =>
  BUCKETS.map(() => ({ checked: 0, accurate: 0, errorSeconds: 0 }))

/** Adds one prediction to `counts`. Both durations start when the prediction was made. */
export const countPrediction = (
  counts: AccuracyCounts,
  predictedSeconds: number,
  actualSeconds: number,
): void => {
  const index = BUCKETS.findIndex(({ toMinutes }) => actualSeconds < toMinutes * 60)
  if (index < 0 || actualSeconds < 0) return
  const bucket = BUCKETS[index]
  const count = counts[index]
  if (!bucket || !count) return
  const error = actualSeconds - predictedSeconds
  count.checked += 1
  count.errorSeconds += Math.abs(error)
  if (error >= -bucket.earlySeconds && error <= bucket.lateSeconds) count.accurate += 1
}

const sumValues = (values: number[]): number => values.reduce((total, value) => total + value, 0)

/** Returns null if `counts` holds no prediction. */
export const summariseAccuracy = (counts: AccuracyCounts): Accuracy | null => {
  const checked = sumValues(counts.map((count) => count.checked))
  if (checked === 0) return null
  const horizons = BUCKETS.map(({ fromMinutes, toMinutes }, index) => {
    const count = counts[index]
    const share = count?.checked ? (100 * count.accurate) / count.checked : null
    return { fromMinutes, toMinutes, share }
  })
  const shares = horizons.flatMap(({ share }) => share ?? [])
  return {
    score: sumValues(shares) / shares.length,
    meanErrorSeconds: sumValues(counts.map(({ errorSeconds }) => errorSeconds)) / checked,
    checked,
    horizons,
  }
}
