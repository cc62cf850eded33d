import type { PlaceCategory, TownTime, Wording } from "@meydan/contracts"
import { formatList, joinParagraphs } from "../text/markdown.ts"
import { compilePhrases } from "../text/phrases.ts"
import { findBestMatch } from "./best-match.ts"
import type { Corpus } from "./documents.ts"
import { formatSummary } from "./format-documents.ts"
import { DATE_PHRASES } from "./day-range.ts"
import { getSubjectTerms, type Query } from "./query.ts"
import { formatScreenLink } from "./screens.ts"

const MAX_PLACE_COUNT = 5

const SIGHTSEEING = compilePhrases(`
  gez(il|eb|me|el|ey|se|ec|er)*, gezi, gor(ul|mem|mel)*, turistik, ne(ler)? yap(ilir|abiliri)*,
  nere(ye|lere) (gid|git|gotur)*, sight*, attraction*, tourist, must see, highlights?, (shouldnt|not) ~ miss,
  (what|where|things?|places?) ~ (see|visit|visiting), (what|things?) to do, what can (i|we) do`)

type PlaceList = { category?: PlaceCategory; phrases: RegExp; heading: Wording }

const PLACE_LISTS: PlaceList[] = [
  {
    category: "museum",
    phrases: compilePhrases("muze*, museums?"),
    heading: { tr: "Rehberdeki müzeler:", en: "Museums in the guide:" },
  },
  {
    category: "historic",
    phrases: compilePhrases(`
      tarihi (yer|mekan|yapi|eser)*, oren yer*, historic(al)?( (site|building|spot)s?)?, monuments`),
    heading: { tr: "Rehberdeki tarihî yerler:", en: "Historic places in the guide:" },
  },
  {
    category: "nature",
    phrases: compilePhrases("doga(l|da)?, parklar*, yuruyus*, yesil alan*, nature, parks, walks?"),
    heading: { tr: "Rehberdeki parklar ve sahiller:", en: "Parks and shores in the guide:" },
  },
  {
    category: "food",
    phrases: compilePhrases(`
      restoran*, lokanta*, nere?de (yemek )?y(en|iy|es|er)*, yemek (yiyecek|yenecek), aciktim,
      restaurants?, ((some)?where|places?) ~ (eat|dinner|lunch), hungry`),
    heading: { tr: "Rehberdeki lezzet durakları:", en: "Places for food in the guide:" },
  },
  {
    phrases: SIGHTSEEING,
    heading: { tr: "Gezmeye şuralardan başlayabilirsiniz:", en: "You could start with these:" },
  },
]

const INEXACT: Wording = {
  tr: "Sorunuzun tam karşılığını bulamadım.",
  en: "I could not find an exact answer.",
}

/** Lists a category of the guide, unless the rest of the question names a place or an article. */
export const describePlaceList = (
  corpus: Corpus,
  query: Query,
  time: TownTime,
): string | undefined => {
  const { text, language } = query
  const list = PLACE_LISTS.find(({ phrases }) => phrases.test(text))
  if (!list) return undefined
  const otherTerms = getSubjectTerms(query, list.phrases, SIGHTSEEING, ...DATE_PHRASES)
  const otherHit = findBestMatch(corpus, otherTerms)?.hit
  const namesDocument =
    otherHit?.headingMatchCount && ["place", "article"].includes(otherHit.document.type)
  if (namesDocument) return undefined

  const items = corpus.places
    .filter(({ category }) => !list.category || category === list.category)
    .slice(0, MAX_PLACE_COUNT)
    .map((place) => formatSummary({ ...place, type: "place" }, language, time))
  if (items.length === 0) return undefined
  return joinParagraphs(
    otherTerms.length > 0 && INEXACT[language],
    list.heading[language],
    formatList(items),
    formatScreenLink("guide", language),
  )
}
