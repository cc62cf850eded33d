import { dayKindOf, dayKindSchema, MINUTE, SECOND, type TownTime } from "@meydan/contracts"
import { LRUCache } from "lru-cache"

/** The local hour at which each time-of-day band starts. */
const BAND_START_HOURS = [0, 7, 9, 12, 14, 16, 18, 20]
const QUARTER_HOUR_MS = 15 * MINUTE

/** A period is one band of one kind of day, indexed from 0. */
export const PERIOD_COUNT = dayKindSchema.options.length * BAND_START_HOURS.length

/** Returns a memoised function from epoch seconds to period index. */
export const createPeriodLookup = (time: TownTime): ((timestamp: number) => number) => {
  const cache = new LRUCache<number, number>({
    max: 4,
    memoMethod: (quarterHour) => {
      const instant = quarterHour * QUARTER_HOUR_MS
      const hour = Number.parseInt(time.clockOf(instant), 10)
      const dayKindIndex = dayKindSchema.options.indexOf(dayKindOf(time.dayOf(instant)))
      const bandIndex = BAND_START_HOURS.findLastIndex((startHour) => startHour <= hour)
      return dayKindIndex * BAND_START_HOURS.length + bandIndex
    },
  })
  return (timestamp) => cache.memo(Math.floor((timestamp * SECOND) / QUARTER_HOUR_MS))
}
