import { epochOf, inLanguage, type Language, type TownEvent } from "@meydan/contracts"
import { createEvent } from "ics"

/** The library escapes line feeds only, and calendars would break a line at a lone return too. */
const plain = (text: string): string =>
  text.replace(/\r\n?/g, "\n").replace(/(?![\n\t])\p{Control}/gu, " ")

/** An iCalendar file. Its times are in UTC, so a calendar in any zone shows the right moment. */
export const calendarFile = (event: TownEvent, language: Language): string => {
  const { error, value } = createEvent({
    productId: "-//Meydan//Events//TR",
    uid: event.id,
    start: epochOf(event.startsAt),
    end: epochOf(event.endsAt),
    startOutputType: "utc",
    endOutputType: "utc",
    title: plain(inLanguage(language, event.title, event.titleEn)),
    description: plain(inLanguage(language, event.body, event.bodyEn)),
    location: plain(event.venue),
  })
  if (value === null)
    throw new Error("An event could not be written as iCalendar", { cause: error })
  return value
}
