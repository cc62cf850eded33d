import { metresBetween, type Place } from "@meydan/contracts"
import type { Deps } from "../../../core/deps.ts"
import { currentTimetable, type Timetable } from "../../timetable/index.ts"
import { joinParagraphs } from "../text/markdown.ts"
import { compilePhrases } from "../text/phrases.ts"
import { findBestMatch } from "./best-match.ts"
import type { Corpus } from "./documents.ts"
import {
  formatLine,
  formatMissingTimetable,
  formatNamesakeWarning,
  formatSharedLines,
  formatStop,
  formatStopNearPlace,
} from "./format-buses.ts"
import { DATE_PHRASES } from "./day-range.ts"
import { getSubjectTerms, type Query } from "./query.ts"
import {
  findLine,
  findNearestStop,
  findStopNames,
  replaceDestinationSynonyms,
  type StopMatch,
} from "./stop-search.ts"

const MAX_NAMESAKE_METRES = 2000

const BUS = compilePhrases(`
  otobus*, otobos*, otobuz*, dura[kg]*, hat, hat(ti|lar|la|ta)*, numarali, nolu, toplu tasima*,
  kac numara*, giden araba*, hangi araba*, bus, buses, stops?, lines?, public transport`)
const STOP = compilePhrases("dura[kg]*, stops?, bus (at|from)")

/** A line name such as "Ç3" identifies a bus question; a bare number or word does not. */
const LINE_CODE = /\p{L}.*\d|\d.*\p{L}/u

export const isBusQuestion = (deps: Deps, text: string): boolean =>
  BUS.test(text) || LINE_CODE.test(findLine(currentTimetable(deps), text)?.name ?? "")

const getStopTerms = (query: Query): string[] =>
  getSubjectTerms({ ...query, text: replaceDestinationSynonyms(query.text) }, BUS, ...DATE_PHRASES)

/** Whether the question names a stop, which need not exist. */
export const mentionsStop = (query: Query): boolean =>
  STOP.test(query.text) && getStopTerms(query).length > 0

/** Whether every term of the question belongs to one stop name. */
export const isStopName = (deps: Deps, query: Query): boolean => {
  const terms = getStopTerms(query)
  return findStopNames(currentTimetable(deps), terms)?.matchedTerms.length === terms.length
}

/** A guide place that shares the stop's name but is far from it, as Troy is from the "Troya" stop. */
const findDistantNamesake = (
  timetable: Timetable,
  corpus: Corpus,
  { names, matchedTerms }: StopMatch,
): Place | undefined => {
  const namesakeIds = corpus
    .search(matchedTerms)
    .filter(({ headingMatchCount }) => headingMatchCount === matchedTerms.length)
    .map(({ id }) => id)
  const namesakes = corpus.places.filter(({ id }) => namesakeIds.includes(id))
  const stops = [...timetable.stops.values()].filter(({ name }) => names.includes(name))
  const isNearStop = (place: Place): boolean =>
    stops.some((stop) => metresBetween(stop, place) <= MAX_NAMESAKE_METRES)
  return namesakes.some(isNearStop) ? undefined : namesakes[0]
}

/** Describes the buses at the stop, the two stops, the guide place or the line that `query` names. */
export const describeBuses = (deps: Deps, corpus: Corpus, query: Query): string | undefined => {
  const { text, language } = query
  const timetable = currentTimetable(deps)
  if (timetable.stops.size === 0) return formatMissingTimetable(language)
  const line = findLine(timetable, text)
  const terms = getStopTerms(query)
  const stops = findStopNames(timetable, terms)

  const match = findBestMatch(corpus, getSubjectTerms(query, BUS, ...DATE_PHRASES))
  const place = match?.isAnswer && match.hit.document.type === "place" && match.hit.document
  if (place && match.hit.headingMatchCount > (stops?.matchedTerms.length ?? 0)) {
    const nearestStop = findNearestStop(timetable, place)
    return nearestStop && formatStopNearPlace(deps, nearestStop, place, language)
  }
  if (!stops) return line && formatLine(line, language)

  const otherTerms = terms.filter((term) => !stops.matchedTerms.includes(term))
  const otherStops = findStopNames(timetable, otherTerms)
  if (otherStops) return formatSharedLines(deps, stops.names, otherStops.names, language)
  const namesake = findDistantNamesake(timetable, corpus, stops)
  return joinParagraphs(
    namesake && formatNamesakeWarning(namesake, language),
    ...stops.names.map((name) => formatStop(deps, name, language, line)),
  )
}
