import type { Language } from "@meydan/contracts"
import { normalizeText, removePhrases } from "../text/phrases.ts"
import { listQueryStems } from "../text/stems.ts"
import { extractTerms } from "../text/terms.ts"

/** Bounds the number of index lookups per question. */
const MAX_TERM_COUNT = 24

export type Query = {
  /** The question after `normalizeText`. */
  text: string
  language: Language
  townName: string
}

/** The words that name the subject, without `ignoredPhrases` and without the town's own name. */
export const getSubjectTerms = (
  { text, language, townName }: Query,
  ...ignoredPhrases: RegExp[]
): string[] => {
  const townWords = normalizeText(townName).split(" ")
  return extractTerms(ignoredPhrases.reduce(removePhrases, text), language)
    .filter((term) => !listQueryStems(term).some((stem) => townWords.includes(stem)))
    .slice(0, MAX_TERM_COUNT)
}
