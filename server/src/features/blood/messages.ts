import type { OfferStatus, TownTime, Wording } from "@meydan/contracts"
import type { BloodRequestRow } from "../../db/schema/blood.ts"
import type { Message } from "../notifications/index.ts"
import type { OfferCounts } from "./rules.ts"

// These show on locked screens and pass through vendors, so none names a group or a phone number.

export const topicOf = ({ id }: BloodRequestRow): string => `blood:${id}`
export const REMINDER_TOPIC = "blood:reminder"

export const publicPathOf = ({ id }: BloodRequestRow): string => `/blood/${id}`

/** `17.03.2026 18:00` */
export const deadlineText = ({ deadline }: BloodRequestRow, time: TownTime): string =>
  `${time.dayOf(deadline).split("-").reverse().join(".")} ${time.clockOf(deadline)}`

/** For what is true only while the request stays as it is. */
const whileUnchanged = (request: BloodRequestRow): Partial<Message> => ({
  topic: topicOf(request),
  validUntil: request.deadline,
})

const about = (request: BloodRequestRow, title: Wording, text: Wording): Message => ({
  kind: "bloodUpdate",
  link: `blood/${request.id}`,
  title,
  body: { tr: `${request.hospital}: ${text.tr}`, en: `${request.hospital}: ${text.en}` },
})

export const donorAlert = (request: BloodRequestRow): Message => ({
  ...about(
    request,
    { tr: "Acil kan aranıyor", en: "Blood is urgently needed" },
    { tr: "Bir hasta bağışçı bekliyor.", en: "A patient is waiting for donors." },
  ),
  ...whileUnchanged(request),
  kind: "blood",
  publicPath: publicPathOf(request),
})

export const awaitingCheck = (request: BloodRequestRow): Message => ({
  ...about(
    request,
    { tr: "Onay bekleyen kan çağrısı", en: "A blood request needs checking" },
    {
      tr: "Onayladığınızda bağışçılara haber verilecek.",
      en: "Donors are told once you verify it.",
    },
  ),
  ...whileUnchanged(request),
  kind: "staffBlood",
  link: "staff/blood",
})

export const staffReminder = (waiting: number, longestMinutes: number): Message => ({
  kind: "staffBlood",
  link: "staff/blood",
  topic: REMINDER_TOPIC,
  title: { tr: "Kan çağrıları hâlâ bekliyor", en: "Blood requests are still waiting" },
  body: {
    tr: `${waiting} çağrı onay bekliyor. En uzun bekleme: ${longestMinutes} dakika.`,
    en: `${waiting} waiting to be checked. Longest wait: ${longestMinutes} minutes.`,
  },
})

export const opened = (request: BloodRequestRow): Message => ({
  ...about(
    request,
    { tr: "Kan çağrınız yayında", en: "Your blood request is open" },
    { tr: "Uygun bağışçılara haber veriyoruz.", en: "We are telling compatible donors." },
  ),
  ...whileUnchanged(request),
  publicPath: publicPathOf(request),
})

export const removed = (request: BloodRequestRow, reason: string): Message =>
  about(
    request,
    { tr: "Kan çağrınız kaldırıldı", en: "Your blood request was removed" },
    { tr: reason, en: reason },
  )

export const expired = (request: BloodRequestRow): Message =>
  about(
    request,
    { tr: "Kan çağrınızın süresi doldu", en: "Your blood request has expired" },
    {
      tr: "İhtiyaç sürüyorsa yeni bir çağrı oluşturun.",
      en: "If blood is still needed, post a new request.",
    },
  )

export const noNeedToCome = (request: BloodRequestRow): Message =>
  about(
    request,
    { tr: "Gelmenize gerek kalmadı", en: "There is no need to come" },
    {
      tr: "Çağrı kapandı. Yardıma koştuğunuz için teşekkür ederiz.",
      en: "The request has closed. Thank you for being ready to help.",
    },
  )

export const holdOn = (request: BloodRequestRow): Message => ({
  ...about(
    request,
    { tr: "Lütfen şimdilik gelmeyin", en: "Please do not come for now" },
    {
      tr: "Çağrı değişti ve yeniden inceleniyor. Yardıma koştuğunuz için teşekkür ederiz.",
      en: "The request has changed and is being checked again. Thank you for being ready to help.",
    },
  ),
  link: "blood",
})

const OFFER_TITLES: Record<OfferStatus, Wording> = {
  coming: { tr: "Bir bağışçı geliyor", en: "A donor is coming" },
  donated: { tr: "Bir bağış yapıldı", en: "A donor has given blood" },
  withdrew: { tr: "Bir bağışçı gelemiyor", en: "A donor cannot come" },
  turned_away: { tr: "Bir bağış yapılamadı", en: "A donor could not give" },
}

const formatProgress = (units: number, { coming, donated }: OfferCounts): Wording =>
  donated >= units
    ? {
        tr: `${donated} / ${units} ünite bağışlandı. İhtiyaç karşılandıysa çağrınızı kapatın.`,
        en: `Units given: ${donated} of ${units}. If the need is met, please close your request.`,
      }
    : {
        tr: `${donated} / ${units} ünite bağışlandı. Yoldaki bağışçı sayısı: ${coming}.`,
        en: `Units given: ${donated} of ${units}. Donors on their way: ${coming}.`,
      }

/** Omits the donor's name: the text passes through push vendors and outlives a deleted account. */
export const buildOfferMessage = (
  request: BloodRequestRow,
  status: OfferStatus,
  counts: OfferCounts,
): Message => ({
  ...about(request, OFFER_TITLES[status], formatProgress(request.units, counts)),
  ...(status !== "donated" && whileUnchanged(request)),
})

export const REST_IS_OVER: Message = {
  kind: "blood",
  link: "blood",
  title: { tr: "Yeniden kan verebilirsiniz", en: "You can give blood again" },
  body: {
    tr: "Bekleme süreniz doldu. Kan çağrılarını yeniden size bildireceğiz.",
    en: "Your rest is over, and we will tell you about blood requests again.",
  },
}
