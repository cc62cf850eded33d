import { type Arrival, type Language, metresBetween, type Place } from "@meydan/contracts"
import type { Deps } from "../../../core/deps.ts"
import { findStopBoards } from "../../buses/index.ts"
import { currentTimetable, type Line, type Stop } from "../../timetable/index.ts"
import { formatInstant } from "../text/format.ts"
import { escapeMarkdown, formatAppLink, formatList, joinParagraphs } from "../text/markdown.ts"
import { formatDirectionsLink, formatTitle } from "./format-documents.ts"
import { formatScreenLink } from "./screens.ts"
import { listLinesAt } from "./stop-search.ts"

const MAX_ARRIVALS_PER_STOP = 3

const TEXT = {
  tr: {
    formatLines: (stop: string, lines: string) => `**${stop}** durağından geçen hatlar: ${lines}`,
    formatDirection: (nextStop: string) => `${nextStop} yönü`,
    formatNearestStop: (place: string, metres: number) =>
      `${place} için en yakın durak kuş uçuşu ${metres} m uzakta.`,
    formatNamesake: (place: string) =>
      `Adları benzese de ${place} aşağıdaki durağın yakınında değil.`,
    sharedLines: "Her iki duraktan da geçen hatlar:",
    noSharedLine: "Bu durakların ikisinden de geçen bir hat bulamadım; aktarma gerekebilir.",
    noArrivals: "Önümüzdeki saatlerde bu duraktan kalkan bir otobüs görünmüyor.",
    lineHint:
      "Hattın durakları ve sefer saatleri kendi sayfasında. Durağınızın adını yazarsanız sıradaki otobüsleri söyleyebilirim.",
    unknownStop:
      "Sorunuzda tanıdığım bir durak adı bulamadım. Durağın adını yazabilir ya da haritadan seçebilirsiniz.",
    noTimetable: "Kayıtlarda otobüs tarifesi bulamadım.",
    live: "canlı",
    scheduled: "tarife",
  },
  en: {
    formatLines: (stop: string, lines: string) => `Lines that call at **${stop}**: ${lines}`,
    formatDirection: (nextStop: string) => `towards ${nextStop}`,
    formatNearestStop: (place: string, metres: number) =>
      `The nearest stop to ${place} is ${metres} m away in a straight line.`,
    formatNamesake: (place: string) =>
      `Despite the similar name, ${place} is not near the stop below.`,
    sharedLines: "Lines that call at both stops:",
    noSharedLine: "I could not find a line that calls at both stops, so you may need to change.",
    noArrivals: "No bus is due to leave this stop in the coming hours.",
    lineHint:
      "The line's page has its stops and timetable. Tell me your stop, and I can list the next buses.",
    unknownStop:
      "I could not find a stop name in your question. Type the stop's name, or choose it on the map.",
    noTimetable: "I could not find a bus timetable in the town's records.",
    live: "live",
    scheduled: "timetable",
  },
}

const formatLineLinks = (lines: Line[]): string =>
  lines.map(({ id, name }) => formatAppLink(name, `lines/${encodeURIComponent(id)}`)).join(", ")

const formatArrival = (
  { town: { time }, clock }: Deps,
  arrival: Arrival,
  language: Language,
): string => {
  const { arrivesAt, line, headsign, live } = arrival
  const isToday = time.dayOf(arrivesAt) === time.dayOf(clock.now())
  const arrivalTime = isToday ? time.clockOf(arrivesAt) : formatInstant(time, arrivesAt, language)
  const source = live ? TEXT[language].live : TEXT[language].scheduled
  return `**${arrivalTime}** ${escapeMarkdown(`${line.name} ${headsign}`)} (${source})`
}

/** The lines and next buses at each stop called `stopName`; only those of `line` if it has any. */
export const formatStop = (
  deps: Deps,
  stopName: string,
  language: Language,
  line?: Line,
): string => {
  const text = TEXT[language]
  const boards = findStopBoards(deps, stopName)
  const isOnLine = ({ lineId }: Arrival): boolean => lineId === line?.id
  const hasLine = boards.some(({ arrivals }) => arrivals.some(isOnLine))
  const sections = boards.flatMap(({ stop, arrivals }) => {
    const items = (hasLine ? arrivals.filter(isOnLine) : arrivals)
      .slice(0, MAX_ARRIVALS_PER_STOP)
      .map((arrival) => formatArrival(deps, arrival, language))
    if (items.length === 0) return []
    const label = stop.towards ? `${stop.name}, ${text.formatDirection(stop.towards)}` : stop.name
    return [formatAppLink(label, `buses?stopId=${encodeURIComponent(stop.id)}`), formatList(items)]
  })
  const lineLinks = formatLineLinks(listLinesAt(currentTimetable(deps), [stopName]))
  return joinParagraphs(
    text.formatLines(escapeMarkdown(stopName), lineLinks),
    ...(sections.length > 0 ? sections : [text.noArrivals]),
  )
}

export const formatSharedLines = (
  deps: Deps,
  firstNames: string[],
  secondNames: string[],
  language: Language,
): string => {
  const timetable = currentTimetable(deps)
  const items = firstNames.flatMap((firstName) => {
    const firstLines = listLinesAt(timetable, [firstName])
    return secondNames.flatMap((secondName) => {
      const lines = listLinesAt(timetable, [secondName]).filter((line) => firstLines.includes(line))
      if (lines.length === 0) return []
      return `${escapeMarkdown(`${firstName} – ${secondName}`)}: ${formatLineLinks(lines)}`
    })
  })
  return joinParagraphs(
    items.length > 0 ? TEXT[language].sharedLines : TEXT[language].noSharedLine,
    formatList(items),
    formatScreenLink("route", language),
  )
}

export const formatStopNearPlace = (
  deps: Deps,
  stop: Stop,
  place: Place,
  language: Language,
): string => {
  const title = formatTitle({ ...place, type: "place" }, language)
  const metres = Math.ceil(metresBetween(stop, place) / 10) * 10
  return joinParagraphs(
    TEXT[language].formatNearestStop(title, metres),
    formatStop(deps, stop.name, language),
    formatDirectionsLink(place, language),
  )
}

export const formatLine = (line: Line, language: Language): string =>
  joinParagraphs(
    `**${formatLineLinks([line])}** ${escapeMarkdown(line.longName)}`,
    TEXT[language].lineHint,
  )

export const formatNamesakeWarning = (place: Place, language: Language): string =>
  TEXT[language].formatNamesake(formatTitle({ ...place, type: "place" }, language))

export const formatUnknownStop = (language: Language): string =>
  joinParagraphs(TEXT[language].unknownStop, formatScreenLink("buses", language))

export const formatMissingTimetable = (language: Language): string =>
  joinParagraphs(TEXT[language].noTimetable, formatScreenLink("route", language))
