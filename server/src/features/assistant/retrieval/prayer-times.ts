import {
  type Language,
  PRAYER_NAMES,
  type PrayerDay,
  type PrayerName,
  shiftDay,
  type Wording,
} from "@meydan/contracts"
import type { Deps } from "../../../core/deps.ts"
import { getPrayerDay } from "../../prayer/index.ts"
import { formatDay } from "../text/format.ts"
import { formatList, joinParagraphs } from "../text/markdown.ts"
import { compilePhrases } from "../text/phrases.ts"
import { parseDayRange } from "./day-range.ts"
import type { Query } from "./query.ts"
import { formatScreenLink } from "./screens.ts"

const PRAYER = compilePhrases(`
  namaz(?!gah)*, ezan*, iftar*, sahur*, imsa[kg]*, ikindi*, yatsi*, oruc*, vakitler*, (ogle|aksam) vakti,
  gunes ~ dog*, pray(er)?s?, sala[ht], a(dh|th|z)an, fajr, dhuhr, zuhr, asr, maghrib, isha, suhoor, sunrise,
  break* (the|my|our) fast`)
/** Their times are not among the six, so the table would mislead. */
const SPECIAL_PRAYER = compilePhrases("(bayram|cenaze|teravih) namaz*, (eid|funeral) prayers?")

const PRAYERS: Record<PrayerName, { label: Wording; phrases: RegExp }> = {
  imsak: {
    label: { tr: "İmsak", en: "Fajr (imsak)" },
    phrases: compilePhrases("imsa[kg]*, sahur*, sabah, fajr, suhoor, morning, dawn"),
  },
  gunes: {
    label: { tr: "Güneş", en: "Sunrise" },
    phrases: compilePhrases("gunes, sunrise"),
  },
  ogle: {
    label: { tr: "Öğle", en: "Dhuhr" },
    phrases: compilePhrases("ogle*, cuma namaz*, dhuhr, zuhr, noon, midday, friday prayers?"),
  },
  ikindi: {
    label: { tr: "İkindi", en: "Asr" },
    phrases: compilePhrases("ikindi*, asr, afternoon"),
  },
  aksam: {
    label: { tr: "Akşam", en: "Maghrib" },
    phrases: compilePhrases("(?<!bu )aksam, iftar*, oruc* ~ ac*, maghrib, evening, fast"),
  },
  yatsi: {
    label: { tr: "Yatsı", en: "Isha" },
    phrases: compilePhrases("yatsi*, isha, night"),
  },
}

const TEXT = {
  tr: {
    formatHeading: (day: string) => `${day} için namaz vakitleri:`,
    official: "Vakitler resmî takvimden alınmıştır.",
    computed: "Vakitler hesaplanmıştır; resmî takvimden bir dakika farklı olabilir.",
  },
  en: {
    formatHeading: (day: string) => `Prayer times for ${day}:`,
    official: "These times are from the official table.",
    computed: "These times are computed, and may differ from the official table by a minute.",
  },
}

const formatPrayer = (day: PrayerDay, name: PrayerName, language: Language): string =>
  `${PRAYERS[name].label[language]}: ${day[name]}`

/** Lists the day's six times. A named prayer is bold, and gets tomorrow's time too once it has passed. */
export const describePrayerTimes = async (
  deps: Deps,
  { text, language }: Query,
): Promise<string | undefined> => {
  if (!PRAYER.test(text) || SPECIAL_PRAYER.test(text)) return undefined
  const { time } = deps.town
  const now = deps.clock.now()
  const today = time.dayOf(now)
  const day = await getPrayerDay(deps, parseDayRange(text, today)?.firstDay ?? today)
  const askedName = PRAYER_NAMES.find((name) => PRAYERS[name].phrases.test(text))
  const hasPassed = askedName && time.instantOf(day.date, day[askedName]) <= now
  const nextDay = hasPassed && (await getPrayerDay(deps, shiftDay(day.date, 1)))

  const items = PRAYER_NAMES.map((name) => {
    const item = formatPrayer(day, name, language)
    return name === askedName ? `**${item}**` : item
  })
  return joinParagraphs(
    TEXT[language].formatHeading(formatDay(day.date, language)),
    formatList(items),
    nextDay &&
      `**${formatDay(nextDay.date, language)}, ${formatPrayer(nextDay, askedName, language)}**`,
    TEXT[language][day.source],
    formatScreenLink("prayer-times", language),
  )
}
