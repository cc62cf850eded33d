import { dayKindOf, dayKindSchema, MINUTE, SECOND, type TownTime } from "@meydan/contracts"
import { LRUCache } from "lru-cache"

/** The hours at which traffic changes its character. */
const BAND_STARTS = [0, 7, 9, 12, 14, 16, 18, 20]
const QUARTER_HOUR = 15 * MINUTE

/** A period is one band of one kind of day, numbered from 0. */
export const PERIODS = dayKindSchema.options.length * BAND_STARTS.length

export const createPeriodClock = (time: TownTime): ((at: number) => number) => {
  const periods = new LRUCache<number, number>({
    max: 4,
    memoMethod: (quarter) => {
      const instant = quarter * QUARTER_HOUR
      const hour = Number.parseInt(time.clockOf(instant), 10)
      const kind = dayKindSchema.options.indexOf(dayKindOf(time.dayOf(instant)))
      return kind * BAND_STARTS.length + BAND_STARTS.findLastIndex((start) => start <= hour)
    },
  })
  return (at) => periods.memo(Math.floor((at * SECOND) / QUARTER_HOUR))
}
