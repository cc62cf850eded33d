import type { Language } from "@meydan/contracts"
import type { Deps } from "../../../core/deps.ts"
import { joinParagraphs } from "../text/markdown.ts"
import { compilePhrases, normalizeText } from "../text/phrases.ts"
import { findDocument, formatBestMatch } from "./best-match.ts"
import { describeBuses, isBusQuestion, isStopName, mentionsStop } from "./bus-questions.ts"
import { loadCorpus } from "./documents.ts"
import { formatUnknownStop } from "./format-buses.ts"
import { describePharmacyDuties } from "./pharmacy-duties.ts"
import { describePlaceList } from "./place-lists.ts"
import { describeEvents, describeNews } from "./post-lists.ts"
import { describePrayerTimes } from "./prayer-times.ts"
import { DATE_PHRASES } from "./day-range.ts"
import { getSubjectTerms, type Query } from "./query.ts"

/** Asks for more about a subject without naming it. */
const FOLLOW_UP = compilePhrases(`
  peki, ora*, nerede, nerde, kacta, kaca, ne zaman, acik*, saatler*, ucret*, fiyat*, ne kadar, nasil gi*, ^(ya )?yarin$,
  it, there$, (what|how) about, ^and, hours, how much, ^(where|when|tomorrow)$`)
const TRAVEL = compilePhrases("(nasil|neyle) (gi|ulas)*, nerede, nerde, (get|go) to, where")

const describeContent = async (deps: Deps, query: Query): Promise<string | undefined> => {
  const { time } = deps.town
  const corpus = await loadCorpus(deps)
  const match = findDocument(corpus, query)
  const matchMarkdown = match && formatBestMatch(match, query, time)

  if (isBusQuestion(deps, query.text)) {
    const fallback = mentionsStop(query) ? undefined : matchMarkdown
    return describeBuses(deps, corpus, query) ?? fallback ?? formatUnknownStop(query.language)
  }
  // A destination that no document covers, such as the courthouse, may still have a stop.
  if (!match?.isAnswer && TRAVEL.test(query.text) && isStopName(deps, query)) {
    return describeBuses(deps, corpus, query)
  }
  return (
    describeEvents(corpus, query, time, deps.clock.now()) ??
    describeNews(corpus, query, time) ??
    describePlaceList(corpus, query, time) ??
    matchMarkdown
  )
}

const describeQuery = async (deps: Deps, query: Query): Promise<string | undefined> =>
  joinParagraphs(
    await describePharmacyDuties(deps, query),
    await describePrayerTimes(deps, query),
  ) || describeContent(deps, query)

/**
 * What the town's data says about `question`, as Markdown that can be shown without a model.
 * `earlierQuestions` are the thread's, oldest first, and supply the subject of a follow-up.
 */
export const retrieveFindings = async (
  deps: Deps,
  question: string,
  language: Language,
  earlierQuestions: string[],
): Promise<string | undefined> => {
  const buildQuery = (text: string): Query => ({
    text: normalizeText(text),
    language,
    townName: deps.town.name,
  })
  const hasSubject = (query: Query): boolean => getSubjectTerms(query, ...DATE_PHRASES).length > 0

  const query = buildQuery(question)
  const previous = earlierQuestions.map(buildQuery).findLast(hasSubject)
  if (!previous) return describeQuery(deps, query)

  // A bare stop name after a bus question answers "which stop?".
  const isBareName = getSubjectTerms(query).join(" ") === query.text
  if (isBareName && isBusQuestion(deps, previous.text) && isStopName(deps, query)) {
    return describeBuses(deps, await loadCorpus(deps), query)
  }
  const findings = await describeQuery(deps, query)
  if (findings || hasSubject(query) || !FOLLOW_UP.test(query.text)) return findings
  return describeQuery(deps, buildQuery(`${previous.text} ${query.text}`))
}
