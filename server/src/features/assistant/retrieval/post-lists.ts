import type { Post, TownTime } from "@meydan/contracts"
import { formatList, joinParagraphs } from "../text/markdown.ts"
import { compilePhrases } from "../text/phrases.ts"
import type { Corpus } from "./documents.ts"
import { formatSummary } from "./format-documents.ts"
import { DATE_PHRASES, parseDayRange } from "./day-range.ts"
import { getSubjectTerms, type Query } from "./query.ts"
import { formatScreenLink } from "./screens.ts"

const MAX_POST_COUNT = 5

const NEWS = compilePhrases(`
  (son |yeni |guncel )?(belediye* )?(haber(?!siz)|duyuru|gelisme|gundem)*, son dakika, neler oluyor,
  (latest |recent |local )?(news|announcements?|headlines), (what|whats|anything) (is )?new`)
const EVENTS = compilePhrases(`
  (yaklasan )?(etkinli|aktivite)*, (bugun|yarin|aksam|hafta|haftaya|sonu|haftasonu) ne(ler)? var,
  (upcoming )?events?, activities, (what|whats|anything) (is )?(on|happening|going on)`)
/** Kinds of event. A question about one lists the other events if none of that kind is found. */
const EVENT_KINDS = compilePhrases(`
  konser(ler*|e|i)?, tiyatro*, festival*, senlik*, sergi(ler*)?, canli muzik*,
  concerts?, live music, theat(re|er)s?, exhibitions?`)

const TEXT = {
  tr: {
    news: "Son haberler:",
    noNews: "Henüz yayımlanmış bir haber bulamadım.",
    otherNews: "Bu konuda bir haber bulamadım. Son haberler şöyle:",
    events: "Takvimdeki etkinlikler:",
    noEvents: "Takvimde yaklaşan bir etkinlik bulamadım.",
    otherEvents: "Sorunuza tam uyan bir etkinlik bulamadım. Takvimdekiler şöyle:",
  },
  en: {
    news: "The latest news:",
    noNews: "I could not find any published news yet.",
    otherNews: "I could not find news about that. Here is the latest:",
    events: "Events in the calendar:",
    noEvents: "I could not find any upcoming events in the calendar.",
    otherEvents: "I could not find an event that matches exactly. These are in the calendar:",
  },
}

/** The posts that contain any of `terms`, or all posts if `terms` is empty. */
const filterByTerms = <Item extends Post>(
  corpus: Corpus,
  posts: Item[],
  terms: string[],
): Item[] => {
  const matchedIds = new Set(corpus.search(terms).map(({ id }) => id))
  return posts.filter(({ id }) => terms.length === 0 || matchedIds.has(id))
}

const formatPosts = (heading: string, posts: Post[], { language }: Query, time: TownTime): string =>
  joinParagraphs(
    heading,
    formatList(posts.slice(0, MAX_POST_COUNT).map((post) => formatSummary(post, language, time))),
    formatScreenLink("feed", language),
  )

export const describeNews = (corpus: Corpus, query: Query, time: TownTime): string | undefined => {
  if (!NEWS.test(query.text)) return undefined
  const text = TEXT[query.language]
  const matches = filterByTerms(corpus, corpus.news, getSubjectTerms(query, NEWS, ...DATE_PHRASES))
  if (matches.length > 0) return formatPosts(text.news, matches, query, time)
  return formatPosts(
    corpus.news.length > 0 ? text.otherNews : text.noNews,
    corpus.news,
    query,
    time,
  )
}

export const describeEvents = (
  corpus: Corpus,
  query: Query,
  time: TownTime,
  now: Date,
): string | undefined => {
  if (!EVENTS.test(query.text) && !EVENT_KINDS.test(query.text)) return undefined
  const { events } = corpus
  const text = TEXT[query.language]
  const range = parseDayRange(query.text, time.dayOf(now))
  const matches = filterByTerms(
    corpus,
    events,
    getSubjectTerms(query, ...DATE_PHRASES, EVENTS),
  ).filter(
    ({ startsAt, endsAt }) =>
      !range || (time.dayOf(startsAt) <= range.lastDay && time.dayOf(endsAt) >= range.firstDay),
  )
  if (matches.length > 0) return formatPosts(text.events, matches, query, time)
  return formatPosts(events.length > 0 ? text.otherEvents : text.noEvents, events, query, time)
}
