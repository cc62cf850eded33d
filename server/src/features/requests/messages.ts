import { REQUEST_STATUS_NAMES, type RequestAnswer, type Wording } from "@meydan/contracts"
import type { RequestRow } from "../../db/schema/requests.ts"
import type { Message } from "../notifications/index.ts"

/** Push services refuse a message of over 4 kB, and the whole text is one tap away. */
const LONGEST_QUOTE = 240

const quote = (text: string): Wording => {
  const characters = [...text]
  const shown =
    characters.length > LONGEST_QUOTE ? `${characters.slice(0, LONGEST_QUOTE).join("")}…` : text
  return { tr: shown, en: shown }
}

export const topicOf = (request: RequestRow): string => `request:${request.id}`

const titleOf = ({ toStatus }: RequestAnswer): Wording => {
  if (!toStatus) return { tr: "Talebinize yanıt geldi", en: "Your request has a reply" }
  const name = REQUEST_STATUS_NAMES[toStatus]
  return { tr: `Talebinizin durumu: ${name.tr}`, en: `Your request is now: ${name.en}` }
}

export const answerMessage = (request: RequestRow, answer: RequestAnswer): Message => ({
  kind: "request",
  topic: topicOf(request),
  link: `requests/${request.id}`,
  title: titleOf(answer),
  body: quote(`“${request.title}”: ${answer.message}`),
})

export const disputeMessage = ({ id, number, title }: RequestRow): Message => ({
  kind: "request",
  link: `staff/requests/${id}`,
  title: {
    tr: `#${number}: talep sahibi sorunun sürdüğünü bildirdi`,
    en: `#${number}: the owner says it is not fixed`,
  },
  body: quote(title),
})

/** For the staff log, which holds nothing that a resident wrote. */
export const answerSummary = ({ number }: RequestRow, { toStatus }: RequestAnswer): Wording => {
  const done = toStatus ? REQUEST_STATUS_NAMES[toStatus] : { tr: "Yanıtlandı", en: "Replied" }
  return { tr: `Talep #${number}: ${done.tr}`, en: `Request #${number}: ${done.en}` }
}
