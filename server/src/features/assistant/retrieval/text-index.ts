import MiniSearch, { type SearchResult } from "minisearch"
import { normalizeText } from "../text/phrases.ts"
import { listIndexStems, listQueryStems } from "../text/stems.ts"
import { isStopWord } from "../text/terms.ts"

/** Shorter words are too often one edit away from an unrelated word. */
const MIN_FUZZY_LENGTH = 7

export type IndexEntry = { id: string; title: string; keywords?: string; body?: string }

export type TextIndex = MiniSearch<IndexEntry>

export type Hit = {
  id: string
  /** BM25, summed over the matched terms. */
  score: number
  matchedTerms: string[]
  /** How many of `matchedTerms` are in the title or the keywords. */
  headingMatchCount: number
}

export const createTextIndex = (): TextIndex =>
  new MiniSearch<IndexEntry>({
    fields: ["title", "keywords", "body"],
    tokenize: (text) => normalizeText(text).split(" "),
    // Short stop words would match short query stems: "dolar" has the possible stem "do".
    processTerm: (word) => (word.length <= 3 && isStopWord(word) ? null : listIndexStems(word)),
    // `searchTerm` passes stems, which must not be stemmed again.
    searchOptions: { boost: { title: 6, keywords: 4 }, processTerm: (stem) => stem },
  })

/** Each entry's best result over the stems of `term`. Allows one typo if nothing else matches. */
const searchTerm = (index: TextIndex, term: string): SearchResult[] => {
  const results = listQueryStems(term).flatMap((stem) => index.search(stem))
  if (results.length === 0 && term.length >= MIN_FUZZY_LENGTH) {
    return index.search(term, { fuzzy: 1, fields: ["title", "keywords"] })
  }
  results.sort((a, b) => a.score - b.score)
  return [...new Map(results.map((result) => [result.id, result])).values()]
}

/** A term in the title or the keywords counts twice. */
const countMatches = (hit: Hit): number => hit.matchedTerms.length + hit.headingMatchCount

/** Entries that match any of `terms`, by match count and then by score. */
export const searchTerms = (index: TextIndex, terms: string[]): Hit[] => {
  const hits = new Map<string, Hit>()
  for (const term of terms) {
    for (const result of searchTerm(index, term)) {
      const id = String(result.id)
      const hit = hits.get(id) ?? { id, score: 0, matchedTerms: [], headingMatchCount: 0 }
      const fields = Object.values(result.match).flat()
      hit.score += result.score
      hit.matchedTerms.push(term)
      if (fields.some((field) => field !== "body")) hit.headingMatchCount += 1
      hits.set(id, hit)
    }
  }
  return [...hits.values()].sort(
    (a, b) =>
      countMatches(b) - countMatches(a) ||
      b.matchedTerms.length - a.matchedTerms.length ||
      b.score - a.score,
  )
}
