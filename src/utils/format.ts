import {
  type Day,
  durationText,
  epochOf,
  formatPhone,
  HOUR,
  inLanguage,
  type Instant,
  type Language,
  MINUTE,
  shiftDay,
  type TownTime,
} from "@meydan/contracts"
import { format } from "date-fns/format"
import { enGB } from "date-fns/locale/en-GB"
import { tr } from "date-fns/locale/tr"
import { parseISO } from "date-fns/parseISO"
import i18n from "locales/i18n"
import { serverNow } from "services/serverClock"

export type Format = {
  /** `08:30` */
  clock: (instant: Instant) => string
  /** A calendar day by a date-fns pattern; `7 Ocak 2027` without one. */
  day: (day: Day, pattern?: string) => string
  /** `7 Ocak 2027` */
  date: (instant: Instant) => string
  /** `Bugün 08:30`, `Yarın 08:30`, `7 Oca 08:30` */
  moment: (instant: Instant) => string
  /** `5 dk önce` within the hour, and otherwise as `moment`. */
  ago: (instant: Instant) => string
  /** `1 sa 20 dk` */
  duration: (seconds: number) => string
  /** `350 m`, `1,2 km` */
  distance: (metres: number) => string
  /** `1.250` */
  number: (value: number) => string
  /** `0532 123 45 67` for a Turkish number; others as they are. */
  phone: (e164: string) => string
  /** Capitals by the language's own rules, in which `i` may become `İ`. */
  capitals: (text: string) => string
  /** Staff-written content, in English where there is some and the user reads it. */
  content: (tr: string, en: string | null | undefined) => string
}

const dateLocales = { tr, en: enGB }

/** Applies the Turkish `i` to `İ` mapping without depending on the engine's locale data. */
export const toLocaleUpperCase = (language: Language, text: string): string =>
  (language === "tr" ? text.replace(/i/g, "İ") : text).toUpperCase()

export const createFormat = (language: Language, time: TownTime): Format => {
  const t = i18n.getFixedT(language)
  const numbers = new Intl.NumberFormat(language, { maximumFractionDigits: 1 })

  const day: Format["day"] = (value, pattern = "d MMMM yyyy") =>
    format(parseISO(`${value}T12:00`), pattern, { locale: dateLocales[language] })

  const formatDayName = (value: Day): string => {
    const today = time.dayOf(serverNow())
    if (value === today) return t("today")
    if (value === shiftDay(today, 1)) return t("tomorrow")
    if (value === shiftDay(today, -1)) return t("yesterday")
    return day(value, value.slice(0, 4) === today.slice(0, 4) ? "d MMM" : "d MMM yyyy")
  }

  const moment: Format["moment"] = (instant) =>
    `${formatDayName(time.dayOf(instant))} ${time.clockOf(instant)}`

  return {
    day,
    moment,
    clock: time.clockOf,
    date: (instant) => day(time.dayOf(instant)),
    ago: (instant) => {
      const age = serverNow() - epochOf(instant)
      if (age < MINUTE) return t("just_now")
      return age < HOUR ? t("minutes_ago", { minutes: Math.floor(age / MINUTE) }) : moment(instant)
    },
    duration: (seconds) => durationText(seconds, language),
    distance: (metres) =>
      metres < 995 ? `${Math.round(metres / 10) * 10} m` : `${numbers.format(metres / 1000)} km`,
    number: (value) => numbers.format(value),
    phone: formatPhone,
    capitals: (text) => toLocaleUpperCase(language, text),
    content: (turkish, english) => inLanguage(language, turkish, english),
  }
}
