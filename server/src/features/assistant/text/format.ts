import type { Day, Instant, Language, TownTime } from "@meydan/contracts"

const DAY_OPTIONS = { day: "numeric", month: "long", year: "numeric", timeZone: "UTC" } as const
const DAY_FORMATS = {
  tr: new Intl.DateTimeFormat("tr", DAY_OPTIONS),
  en: new Intl.DateTimeFormat("en-GB", DAY_OPTIONS),
}

/** `17 Mart 2026`. Answers are stored, so they use dates instead of "today". */
export const formatDay = (day: Day, language: Language): string =>
  DAY_FORMATS[language].format(new Date(day))

/** `17 Mart 2026 08:30`, in the town's time zone. */
export const formatInstant = (time: TownTime, instant: Instant, language: Language): string =>
  `${formatDay(time.dayOf(instant), language)} ${time.clockOf(instant)}`

/** One line of at most `maxLength` code points, cut at a word boundary where there is one. */
export const truncateText = (text: string, maxLength: number): string => {
  const characters = [...text.replace(/\s+/g, " ").trim()]
  if (characters.length <= maxLength) return characters.join("")
  const prefix = characters.slice(0, maxLength - 1).join("")
  return `${prefix.replace(/ \S*$/, "")}…`
}
