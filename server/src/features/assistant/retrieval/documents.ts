import { isDeepStrictEqual } from "node:util"
import { MAX_PAGE_SIZE, type NewsItem, type Place, type TownEvent } from "@meydan/contracts"
import { type Deps, perServer } from "../../../core/deps.ts"
import { eachInSlices } from "../../../core/slices.ts"
import { comingEvents, listFeed } from "../../feed/index.ts"
import { searchPlaces } from "../../places/index.ts"
import { type Article, getArticles } from "./articles.ts"
import { createTextIndex, type Hit, type IndexEntry, searchTerms } from "./text-index.ts"

export type TownDocument =
  (Place & { type: "place" }) | (Article & { type: "article" }) | NewsItem | TownEvent

export type DocumentHit = Hit & { document: TownDocument }

export type Corpus = {
  /** In the guide's order. */
  places: Place[]
  /** Newest first. */
  news: NewsItem[]
  /** Events that have not ended, soonest first. */
  events: TownEvent[]
  search: (terms: string[]) => DocumentHit[]
}

const getIndexState = perServer(() => ({
  index: createTextIndex(),
  documents: new Map<string, TownDocument>(),
}))

/** Both languages share one entry, because English questions often use Turkish names. */
const toIndexEntry = (document: TownDocument): IndexEntry =>
  document.type === "place"
    ? {
        id: document.id,
        title: [document.name, document.nameEn].join(" "),
        body: [document.description, document.descriptionEn].join(" "),
      }
    : {
        id: document.id,
        title: [document.title, document.titleEn].join(" "),
        keywords: document.type === "article" ? (document.keywords ?? undefined) : undefined,
        body: [document.body, document.bodyEn, "venue" in document ? document.venue : ""].join(" "),
      }

/** Re-indexes only the documents that were added, edited or removed since the last question. */
const updateIndex = async (deps: Deps, currentDocuments: TownDocument[]): Promise<void> => {
  const { index, documents } = getIndexState(deps)
  const currentIds = new Set(currentDocuments.map(({ id }) => id))
  for (const [id, document] of documents) {
    if (currentIds.has(id)) continue
    index.remove(toIndexEntry(document))
    documents.delete(id)
  }
  await eachInSlices(currentDocuments, (document) => {
    const indexed = documents.get(document.id)
    if (isDeepStrictEqual(indexed, document)) return
    if (indexed) index.remove(toIndexEntry(indexed))
    index.add(toIndexEntry(document))
    documents.set(document.id, document)
  })
}

/** The town's searchable content as it is in the database now. */
export const loadCorpus = async (deps: Deps): Promise<Corpus> => {
  const places = await searchPlaces(deps)
  const events = await comingEvents(deps, MAX_PAGE_SIZE)
  const { items } = await listFeed(deps, { type: "news", limit: MAX_PAGE_SIZE })
  const news = items.filter((item) => item.type === "news")
  await updateIndex(deps, [
    ...places.map((place) => ({ ...place, type: "place" as const })),
    ...getArticles(deps).map((article) => ({ ...article, type: "article" as const })),
    ...news,
    ...events,
  ])

  const { index, documents } = getIndexState(deps)
  const search = (terms: string[]): DocumentHit[] =>
    searchTerms(index, terms).flatMap((hit) => {
      const document = documents.get(hit.id)
      return document ? { ...hit, document } : []
    })
  return { places, news, events, search }
}
