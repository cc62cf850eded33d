import { type Day, shiftDay, weekdayOf } from "@meydan/contracts"
import { compilePhrases } from "../text/phrases.ts"

const TODAY = compilePhrases("bugun*, bu (aksam|gece)*, today, tonight, this evening")
const TOMORROW = compilePhrases("yarin*, tomorrow")
const WEEKEND = compilePhrases("hafta ?sonu*, weekend")
const NEXT_WEEK = compilePhrases("haftaya, (gelecek|onumuzdeki) hafta*, next week")
const THIS_WEEK = compilePhrases("bu hafta*, this week")
/** From Sunday. "Pazar" also means "market", and "Cuma Pazarı" is a market's name. */
const WEEKDAYS = [
  "pazar gunu, bu pazar, sunday",
  "pazartesi, monday",
  "sali(?! pazar), tuesday",
  "carsamba, wednesday",
  "persembe, thursday",
  "cuma(?! pazar), friday",
  "cumartesi, saturday",
].map(compilePhrases)

export const DATE_PHRASES = [TODAY, TOMORROW, WEEKEND, NEXT_WEEK, THIS_WEEK, ...WEEKDAYS]

/** Both ends are inclusive. */
type DayRange = { firstDay: Day; lastDay: Day }

/** The days that normalized `text` refers to, if any. Weeks end on Sunday. */
export const parseDayRange = (text: string, today: Day): DayRange | undefined => {
  const buildRange = (firstOffset: number, lastOffset = firstOffset): DayRange => ({
    firstDay: shiftDay(today, firstOffset),
    lastDay: shiftDay(today, lastOffset),
  })
  const countDaysUntil = (weekday: number): number => (weekday - weekdayOf(today) + 7) % 7
  const daysUntilSunday = countDaysUntil(0)
  const weekday = WEEKDAYS.findIndex((phrases) => phrases.test(text))

  if (TOMORROW.test(text)) return buildRange(1)
  if (weekday >= 0) return buildRange(countDaysUntil(weekday))
  if (WEEKEND.test(text)) return buildRange(Math.max(0, daysUntilSunday - 1), daysUntilSunday)
  if (NEXT_WEEK.test(text)) return buildRange(daysUntilSunday + 1, daysUntilSunday + 7)
  if (THIS_WEEK.test(text)) return buildRange(0, daysUntilSunday)
  if (TODAY.test(text)) return buildRange(0)
  return undefined
}
