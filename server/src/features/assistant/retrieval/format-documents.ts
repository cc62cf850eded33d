import { inLanguage, type Language, type Place, type TownTime } from "@meydan/contracts"
import { formatDay, formatInstant, truncateText } from "../text/format.ts"
import { escapeMarkdown, formatAppLink, joinParagraphs } from "../text/markdown.ts"
import type { TownDocument } from "./documents.ts"
import { formatScreenLink } from "./screens.ts"

const MAX_BODY_LENGTH = 900
const MAX_SUMMARY_LENGTH = 110

const TEXT = {
  tr: { openingHours: "Ziyaret saatleri", directions: "Yol tarifi" },
  en: { openingHours: "Opening hours", directions: "Directions" },
}

/** A link to the document's screen. An article has none, so its title is plain text. */
export const formatTitle = (document: TownDocument, language: Language): string => {
  if (document.type === "place") {
    return formatAppLink(
      inLanguage(language, document.name, document.nameEn),
      `places/${document.id}`,
    )
  }
  const title = inLanguage(language, document.title, document.titleEn)
  if (document.type === "article") return escapeMarkdown(title)
  return formatAppLink(title, `${document.type === "news" ? "news" : "events"}/${document.id}`)
}

const formatBody = (document: TownDocument, language: Language, maxLength: number): string => {
  const body =
    document.type === "place"
      ? inLanguage(language, document.description, document.descriptionEn)
      : inLanguage(language, document.body, document.bodyEn)
  return escapeMarkdown(truncateText(body, maxLength))
}

/** The publication date of a news item, or the start and venue of an event. */
const formatDateline = (
  document: TownDocument,
  language: Language,
  time: TownTime,
): string | undefined => {
  if (document.type === "news") return formatDay(time.dayOf(document.publishedAt), language)
  if (document.type !== "event") return undefined
  const { startsAt, endsAt, venue } = document
  const isSingleDay = time.dayOf(startsAt) === time.dayOf(endsAt)
  const end = isSingleDay ? time.clockOf(endsAt) : formatInstant(time, endsAt, language)
  return `${formatInstant(time, startsAt, language)} – ${end}, ${escapeMarkdown(venue)}`
}

export const formatDirectionsLink = (place: Place, language: Language): string => {
  const name = encodeURIComponent(inLanguage(language, place.name, place.nameEn))
  return formatAppLink(TEXT[language].directions, `route?to=${place.lat},${place.lng}&name=${name}`)
}

const formatPlaceFooter = (place: Place, language: Language): string => {
  const hours = inLanguage(language, place.openingHours ?? "", place.openingHoursEn)
  return joinParagraphs(
    hours && `${TEXT[language].openingHours}: ${escapeMarkdown(hours)}`,
    formatDirectionsLink(place, language),
  )
}

export const formatDocument = (
  document: TownDocument,
  language: Language,
  time: TownTime,
): string =>
  joinParagraphs(
    `**${formatTitle(document, language)}**`,
    formatDateline(document, language, time),
    formatBody(document, language, MAX_BODY_LENGTH),
    document.type === "place" && formatPlaceFooter(document, language),
    document.type === "article" && document.screen && formatScreenLink(document.screen, language),
  )

/** One line, for a list item. */
export const formatSummary = (
  document: TownDocument,
  language: Language,
  time: TownTime,
): string => {
  const detail =
    formatDateline(document, language, time) ?? formatBody(document, language, MAX_SUMMARY_LENGTH)
  return `${formatTitle(document, language)}: ${detail}`
}
