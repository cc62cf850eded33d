import type { TownTime } from "@meydan/contracts"
import { formatList, joinParagraphs } from "../text/markdown.ts"
import { compilePhrases } from "../text/phrases.ts"
import { extractTerms } from "../text/terms.ts"
import type { Corpus, DocumentHit, TownDocument } from "./documents.ts"
import { formatDocument, formatTitle } from "./format-documents.ts"
import { getSubjectTerms, type Query } from "./query.ts"

const MAX_RELATED_COUNT = 3

/** The share of a question's terms that a document must contain to be an answer, or a suggestion. */
const MIN_ANSWER_COVERAGE = 0.6
const MIN_SUGGESTION_COVERAGE = 0.28

/** Stemming covers nouns only, so an unmatched Turkish verb does not lower the coverage. */
const CONJUGATED_VERB =
  /[iu]yor?|m[ae]li(y|$)|[ae]bilir|[ae]c[ae][kg]|[ae]y[iu]m$|..[dt][iu][mk]$|..m[iu]s$/

const HOURS_QUESTION = compilePhrases(`
  kacta, kaca kadar, saat(i|ler)*, acik*, acil(is|iyor|ir)*, kapali*, kapan*,
  open(s|ing)?, clos(e|es|ed|ing), hours`)
const PRICE_QUESTION = compilePhrases(`
  ucret*, fiyat*, kac (para|lira|tl), (giris|bilet)* ne kadar, price*, costs?, fees?, how much`)
const PRICE_IN_TEXT = /ücret|₺|\b(TL|lira|free|fares?)\b/i

const TEXT = {
  tr: {
    suggestion: "Sorunuzun tam karşılığını bulamadım. Şu bilgi işinize yarayabilir:",
    noHours: "Rehberde ziyaret saatleri yazmıyor; gitmeden önce teyit etmenizi öneririm.",
    noPrice: "Kayıtlarda ücret bilgisi yok.",
    related: "Şunlara da bakabilirsiniz:",
  },
  en: {
    suggestion: "I could not find an exact answer. This may help:",
    noHours: "The guide does not list its opening hours, so check before you go.",
    noPrice: "The records do not give a price.",
    related: "See also:",
  },
}

type BestMatch = {
  hit: DocumentHit
  /** False if the document covers only part of the question, or only mentions its subject. */
  isAnswer: boolean
  related: TownDocument[]
}

export const findBestMatch = (corpus: Corpus, terms: string[]): BestMatch | undefined => {
  const getCoverage = ({ matchedTerms }: DocumentHit): number =>
    matchedTerms.length /
    terms.filter((term) => matchedTerms.includes(term) || !CONJUGATED_VERB.test(term)).length
  // A word that occurs only in a body is weak evidence, so such a hit needs every term.
  const [hit, ...otherHits] = corpus
    .search(terms)
    .filter((hit) => getCoverage(hit) >= (hit.headingMatchCount > 0 ? MIN_SUGGESTION_COVERAGE : 1))
  if (!hit) return undefined

  const related = otherHits
    .filter((other) => getCoverage(other) === getCoverage(hit) && other.document.type !== "article")
    .slice(0, MAX_RELATED_COUNT)
    .map(({ document }) => document)
  const isPassingMention = hit.headingMatchCount === 0 && terms.length === 1
  return { hit, related, isAnswer: getCoverage(hit) >= MIN_ANSWER_COVERAGE && !isPassingMention }
}

/** Searches for the town's own name only if the question has no other subject. */
export const findDocument = (corpus: Corpus, query: Query): BestMatch | undefined => {
  const terms = getSubjectTerms(query)
  const [townTerm] = extractTerms(query.text, query.language)
  return findBestMatch(corpus, terms.length === 0 && townTerm ? [townTerm] : terms)
}

export const formatBestMatch = (
  { hit: { document }, isAnswer, related }: BestMatch,
  { text, language }: Query,
  time: TownTime,
): string => {
  const markdown = formatDocument(document, language, time)
  const lacksHours = document.type === "place" && !document.openingHours
  return joinParagraphs(
    !isAnswer && TEXT[language].suggestion,
    markdown,
    HOURS_QUESTION.test(text) && lacksHours && TEXT[language].noHours,
    PRICE_QUESTION.test(text) && !PRICE_IN_TEXT.test(markdown) && TEXT[language].noPrice,
    related.length > 0 && TEXT[language].related,
    formatList(related.map((other) => formatTitle(other, language))),
  )
}
