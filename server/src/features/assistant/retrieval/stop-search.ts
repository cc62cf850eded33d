import { metresBetween, type Point } from "@meydan/contracts"
import { memoizeByObject } from "../../../core/memoize.ts"
import type { Line, Stop, Timetable } from "../../timetable/index.ts"
import { compilePhrases, normalizeText } from "../text/phrases.ts"
import { createTextIndex, type Hit, searchTerms, type TextIndex } from "./text-index.ts"

const MAX_NAMES_PER_MATCH = 3
const MAX_WALK_METRES = 600

/** Stops have Turkish names, so common destinations are replaced by the word that a name would use. */
const DESTINATION_SYNONYMS = Object.entries({
  hastane: "hospital, hastahane*",
  kampus: "campus, university, universite*, uni, uniye",
  iskele: "pier, ferry( (port|terminal))?, feribot*",
  otogar: "(bus|coach) (station|terminal), (otobus )?terminal*",
  havalimani: "airport, hava ?alani*",
  belediye: "(town|city) hall",
  adliye: "courthouse",
  stadyum: "stadium, stad[ai]?",
  kutuphane: "library",
  devlet: "state",
  meydan: "square",
  yurt: "dorm*",
}).map(([word, phrases]) => ({ word, phrases: compilePhrases(phrases) }))

export const replaceDestinationSynonyms = (text: string): string =>
  DESTINATION_SYNONYMS.reduce((result, { word, phrases }) => result.replace(phrases, word), text)

/** Words that many stop names share, and that cannot identify a stop without the rest of its name. */
const GENERIC_WORDS = compilePhrases(`
  meydan*, cadde*, soka[kg]*, bulvar*, mahalle*, kavsa[kg]*, yol*, park*, cami*, muze*, kale*,
  lise*, okul*, fakulte*, sahil*, kent*, evler*, yeni, eski, \\d+`)

/** One entry per distinct name of a served stop; the name is the entry's id. */
const getStopIndex = memoizeByObject((timetable: Timetable): TextIndex => {
  const index = createTextIndex()
  const names = new Set(listServedStops(timetable).map(({ name }) => name))
  index.addAll([...names].map((name) => ({ id: name, title: name })))
  return index
})

const listServedStops = ({ stops, callsByStop }: Timetable): Stop[] =>
  [...stops.values()].filter(({ id }) => callsByStop.has(id))

/** The hits that satisfy `predicate`, or all of them if none does. */
const preferHits = (hits: Hit[], predicate: (hit: Hit) => boolean): Hit[] =>
  hits.some(predicate) ? hits.filter(predicate) : hits

/** "Eski Hastane" is where the hospital used to be, so it must not answer "the hospital". */
const isCurrentName = ({ id }: Hit): boolean => !normalizeText(id).startsWith("eski ")

export type StopMatch = {
  /** Several when the terms fit more than one name equally, as "hastane" may. */
  names: string[]
  matchedTerms: string[]
}

/** The stop names that contain the most of `terms`. A name given in full beats a partial one. */
export const findStopNames = (timetable: Timetable, terms: string[]): StopMatch | undefined => {
  const isFullName = ({ id, matchedTerms }: Hit): boolean =>
    matchedTerms.length >= normalizeText(id).split(" ").length
  const hits = searchTerms(getStopIndex(timetable), terms).filter(
    (hit) => isFullName(hit) || hit.matchedTerms.some((term) => !GENERIC_WORDS.test(term)),
  )
  const matchedTerms = hits[0]?.matchedTerms
  if (!matchedTerms) return undefined

  const candidates = hits.filter((hit) => hit.matchedTerms.join() === matchedTerms.join())
  const bestHits = preferHits(preferHits(candidates, isFullName), isCurrentName)
  return { names: bestHits.slice(0, MAX_NAMES_PER_MATCH).map(({ id }) => id), matchedTerms }
}

/** The nearest served stop within walking distance of `point`. */
export const findNearestStop = (timetable: Timetable, point: Point): Stop | undefined =>
  listServedStops(timetable)
    .filter((stop) => metresBetween(stop, point) <= MAX_WALK_METRES)
    .sort((a, b) => metresBetween(a, point) - metresBetween(b, point))[0]

/** The line whose name occurs in normalized `text`, written as "c3" or as "c 3". */
export const findLine = (timetable: Timetable, text: string): Line | undefined => {
  const words = text.split(" ")
  const wordPairs = words.slice(1).map((word, index) => `${words[index]}${word}`)
  const candidates = new Set([...words, ...wordPairs])
  return [...timetable.lines.values()].find(({ name }) =>
    candidates.has(normalizeText(name).replaceAll(" ", "")),
  )
}

/** The lines that call at any stop with one of `stopNames`. */
export const listLinesAt = (timetable: Timetable, stopNames: string[]): Line[] => {
  const lines = listServedStops(timetable)
    .filter(({ name }) => stopNames.includes(name))
    .flatMap(({ id }) => timetable.callsByStop.get(id) ?? [])
    .map(({ pattern }) => pattern.line)
  return [...new Set(lines)].sort((a, b) => a.name.localeCompare(b.name, "tr", { numeric: true }))
}
