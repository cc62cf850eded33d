/**
 * The Transit app's ETA accuracy benchmark. By the time that was really left, a bus may come
 * `early` seconds before its prediction or `late` seconds after it.
 */
const WINDOWS = [
  { fromMinutes: 0, toMinutes: 3, early: 30, late: 90 },
  { fromMinutes: 3, toMinutes: 6, early: 60, late: 150 },
  { fromMinutes: 6, toMinutes: 10, early: 60, late: 210 },
  { fromMinutes: 10, toMinutes: 15, early: 90, late: 270 },
] as const

export const MEASURED_SECONDS = 60 * Math.max(...WINDOWS.map(({ toMinutes }) => toMinutes))

/** A count for each window. Tallies add up field by field. */
export type AccuracyTally = { asked: number; accurate: number; errorSeconds: number }[]

export type Accuracy = {
  /** The mean of the horizons' shares, in per cent. */
  score: number
  meanErrorSeconds: number
  checked: number
  /** `share` is the per cent of accurate predictions, or null where none was checked. */
  horizons: { fromMinutes: number; toMinutes: number; share: number | null }[]
}

export const emptyTally = (): AccuracyTally =>
  WINDOWS.map(() => ({ asked: 0, accurate: 0, errorSeconds: 0 }))

/** Counts a bus that was said to be `predicted` seconds away and took `actual`. */
export const countOutcome = (tally: AccuracyTally, predicted: number, actual: number): void => {
  const index = WINDOWS.findIndex(({ toMinutes }) => actual < toMinutes * 60)
  if (index < 0 || actual < 0) return
  const window = WINDOWS[index]
  const count = tally[index]
  if (!window || !count) return
  const error = actual - predicted
  count.asked += 1
  count.errorSeconds += Math.abs(error)
  if (error >= -window.early && error <= window.late) count.accurate += 1
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0)

/** Null until a prediction has been checked. */
export const summariseAccuracy = (tally: AccuracyTally): Accuracy | null => {
  const checked = sum(tally.map(({ asked }) => asked))
  if (checked === 0) return null
  const horizons = WINDOWS.map(({ fromMinutes, toMinutes }, index) => {
    const count = tally[index]
    const share = count?.asked ? (100 * count.accurate) / count.asked : null
    return { fromMinutes, toMinutes, share }
  })
  const shares = horizons.flatMap(({ share }) => share ?? [])
  return {
    score: sum(shares) / shares.length,
    meanErrorSeconds: sum(tally.map(({ errorSeconds }) => errorSeconds)) / checked,
    checked,
    horizons,
  }
}
