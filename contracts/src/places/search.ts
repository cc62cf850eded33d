import { fold } from "../core/index.ts"
import type { Place, PlaceFilter } from "./place.ts"

export type PlaceSearch = (filter: PlaceFilter) => Place[]

type Entry = { place: Place; name: string; text: string }

const PUNCTUATION = /[-–.,:;!?()"“”'’/]/g

/** Folded words, each after a space, so that the start of a word can be looked for. */
const wordsOf = (...texts: (string | null)[]): string =>
  ` ${fold(texts.join(" ").replace(PUNCTUATION, " "))}`

/** Best first. Descriptions match only from a word's start, or short words would find them all. */
const MATCHES: ((entry: Entry, word: string) => boolean)[] = [
  ({ name }, word) => name.includes(` ${word}`),
  ({ name }, word) => name.includes(word),
  ({ text }, word) => text.includes(` ${word}`),
]

/** The guide's search, which the phone also runs on its offline copy. */
export const createPlaceSearch = (places: readonly Place[]): PlaceSearch => {
  const entries = places.map((place): Entry => {
    const name = wordsOf(place.name, place.nameEn)
    return { place, name, text: name + wordsOf(place.description, place.descriptionEn) }
  })

  return ({ q = "", category }) => {
    const words = wordsOf(q).trim().split(" ")
    const candidates = entries.filter(({ place }) => !category || place.category === category)
    const ranked = MATCHES.flatMap((matches) =>
      candidates.filter((entry) => words.every((word) => matches(entry, word))),
    )
    return [...new Set(ranked)].map(({ place }) => place)
  }
}
