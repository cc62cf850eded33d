import { formatPhone, type Language, type PharmacyDuty } from "@meydan/contracts"
import type { Deps } from "../../../core/deps.ts"
import { getDutiesAt } from "../../pharmacies/index.ts"
import { MEDICINE } from "../advice/medical-phrases.ts"
import { formatDay, formatInstant } from "../text/format.ts"
import { escapeMarkdown, formatList, joinParagraphs } from "../text/markdown.ts"
import { compilePhrases } from "../text/phrases.ts"
import { parseDayRange } from "./day-range.ts"
import type { Query } from "./query.ts"
import { formatScreenLink } from "./screens.ts"

const MAX_DUTY_COUNT = 8
/** A later day is looked up in the evening, because part-day duties start at closing time. */
const EVENING = "20:00"

const PHARMACY = compilePhrases(`
  ecza(ha)?ne*, ezcane*, nobetci (kim|hangi|nere)*, (ph|f)armac*, chemists?, drug ?stores?`)

const TEXT = {
  tr: {
    current: "Şu an nöbetçi olan eczaneler:",
    formatHeading: (day: string) => `${day} akşamı nöbetçi olan eczaneler:`,
    formatEnd: (end: string) => `Nöbet bitişi: ${end}`,
    noRota:
      "Sorduğunuz zaman için girilmiş bir nöbet listesi bulamadım. Kapalı eczanelerin kapısında nöbetçi eczaneler yazar.",
  },
  en: {
    current: "Pharmacies on duty now:",
    formatHeading: (day: string) => `Pharmacies on duty on the evening of ${day}:`,
    formatEnd: (end: string) => `On duty until ${end}`,
    noRota:
      "I could not find a duty rota for that time. Closed pharmacies post the ones on duty on their doors.",
  },
}

const formatDuty = ({ town }: Deps, duty: PharmacyDuty, language: Language): string => {
  const lines = [
    `**${escapeMarkdown(duty.pharmacyName)}**`,
    duty.address && escapeMarkdown(duty.address),
    `[${formatPhone(duty.phone)}](tel:${duty.phone})`,
    TEXT[language].formatEnd(formatInstant(town.time, duty.dutyEnd, language)),
  ]
  // Two trailing spaces are a Markdown line break; the indent keeps the lines in one list item.
  return lines.filter(Boolean).join("  \n  ")
}

export const describePharmacyDuties = async (
  deps: Deps,
  { text, language }: Query,
): Promise<string | undefined> => {
  if (!PHARMACY.test(text) && !MEDICINE.test(text)) return undefined
  const { time } = deps.town
  const now = deps.clock.now()
  const today = time.dayOf(now)
  const day = parseDayRange(text, today)?.firstDay ?? today
  const duties = await getDutiesAt(deps, day === today ? now : time.instantOf(day, EVENING))

  const { current, formatHeading, noRota } = TEXT[language]
  const heading = day === today ? current : formatHeading(formatDay(day, language))
  return joinParagraphs(
    duties.length > 0 ? heading : noRota,
    formatList(duties.slice(0, MAX_DUTY_COUNT).map((duty) => formatDuty(deps, duty, language))),
    formatScreenLink("pharmacies", language),
  )
}
