import { type Day, daySchema, fold } from "@meydan/contracts"

/** A cell holds a date, a time or both. `clock` is `HH:mm`, and `utcOffset` is `Z` or `±HH:mm`. */
export type DateTimeParts = { day?: Day; clock?: string; utcOffset?: string }

/** The first three letters of each name, without accents: Turkish, then English. */
const MONTH_PREFIXES = [
  ...["oca", "sub", "mar", "nis", "may", "haz", "tem", "agu", "eyl", "eki", "kas", "ara"],
  ...["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"],
]
const WEEKDAY_PATTERN = /^(paz|pzt|sal|car|per|cum|cmt|mon|tue|wed|thu|fri|sat|sun)[a-z]*$/

const TIME_PATTERN = new RegExp(
  [
    String.raw`(?:^| )(?<hour>\d{1,2})[:.](?<minute>[0-5]\d)`,
    String.raw`(?<seconds>:\d{2}(?:[.,]\d+)?)?`,
    String.raw`(?: ?(?<meridiem>am|pm))?`,
    String.raw`(?: ?(?<utc>z|utc)| ?(?<offset>[+-][01]\d:?[0-5]\d))?`,
    String.raw`(?=,? |$)`,
  ].join(""),
)

const parseMonth = (token: string): string | undefined => {
  if (/^\d{1,2}$/.test(token)) return token.padStart(2, "0")
  const index = MONTH_PREFIXES.indexOf(token.slice(0, 3))
  return index === -1 ? undefined : String((index % 12) + 1).padStart(2, "0")
}

const buildDay = (year: string, month: string, dayOfMonth: string): Day | undefined => {
  const fullYear = year.length === 2 ? `20${year}` : year
  return daySchema.safeParse(`${fullYear}-${parseMonth(month)}-${dayOfMonth.padStart(2, "0")}`).data
}

/** Numeric dates are day-first, unless they start with a four-digit year. */
const parseDate = (text: string): Day | undefined => {
  const tokens = text
    .replace(/^(20\d{2})(0\d|1[0-2])(\d{2})$/, "$1-$2-$3")
    .split(/[ .,/-]+/)
    .filter((token) => token !== "" && !WEEKDAY_PATTERN.test(token))
  if (tokens.length !== 3) return undefined
  const [first = "", second = "", third = ""] = tokens
  if (/^\d{4}$/.test(first)) return buildDay(first, second, third)
  if (/^[a-z]/.test(first)) return buildDay(third, first, second)
  return buildDay(third, second, first)
}

const buildClock = (hour: number, minute: string, meridiem?: string): string | undefined => {
  if (meridiem && hour > 12) return undefined
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === "pm" ? 12 : 0) : hour
  const clock = `${String(hourOfDay).padStart(2, "0")}:${minute}`
  return clock <= "24:00" ? clock : undefined
}

/**
 * Parses `16.08.2026 08:30`, `09:00 31/10/2026`, `16 Ağustos 2026 Pazar`, `8.30` or ISO 8601.
 * Returns `undefined` if `text` is empty or any part of it is invalid.
 */
export const parseDateTime = (text: string): DateTimeParts | undefined => {
  const normalised = fold(text).replace(/(?<=\d)t(?=\d)/, " ")
  const timeGroups = TIME_PATTERN.exec(normalised)?.groups
  const dateText = normalised.replace(TIME_PATTERN, "").trim()
  const day = parseDate(dateText)
  if (!timeGroups) return day ? { day } : undefined
  if (dateText !== "" && !day) return undefined

  const { hour, minute = "", seconds, meridiem, utc, offset } = timeGroups
  // `08:30-19:00` is a range of times, not a time with a negative UTC offset.
  if (offset?.startsWith("-") && !seconds) return undefined
  const clock = buildClock(Number(hour), minute, meridiem)
  const utcOffset = utc ? "Z" : offset?.replace(/:?(\d{2})$/, ":$1")
  return clock ? { day, clock, utcOffset } : undefined
}

/**
 * Detects month-first dates that are also valid day-first, such as 03/01/2026 and 03/02/2026: all
 * share the first number while the second varies. Returns the index of a cell that shows it, or -1.
 */
export const findMonthFirstDateIndex = (cells: string[]): number => {
  const matches = cells.map((cell) => /(?<![\d/])(\d{1,2})\/(\d{1,2})\/\d{2}/.exec(cell))
  const firstNumbers = new Set(matches.flatMap((match) => (match ? [Number(match[1])] : [])))
  const secondNumbers = new Set(matches.flatMap((match) => (match ? [Number(match[2])] : [])))
  const [firstNumber = 0] = firstNumbers
  if (firstNumbers.size !== 1 || secondNumbers.size < 2 || firstNumber > 12) return -1
  return matches.findIndex((match) => match !== null && Number(match[2]) !== firstNumber)
}
