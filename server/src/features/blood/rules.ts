import {
  type BloodGroup,
  fold,
  LONGEST_BLOOD_DEADLINE,
  MINUTE,
  type OfferStatus,
  type Wording,
} from "@meydan/contracts"

export const UNFINISHED_PER_USER = 3
export const REVEALS_PER_DAY = 5

const REMINDERS_AFTER = [10 * MINUTE, 20 * MINUTE, 40 * MINUTE]

export const remindersDue = (pendingSince: Date, now: Date): number =>
  REMINDERS_AFTER.filter((wait) => now.getTime() - pendingSince.getTime() >= wait).length

export const deadlineProblem = (deadline: Date, now: Date): Wording | undefined => {
  const left = deadline.getTime() - now.getTime()
  if (left <= 0) return { tr: "İleri bir zaman seçin.", en: "Choose a time in the future." }
  if (left <= LONGEST_BLOOD_DEADLINE) return undefined
  return { tr: "En fazla 14 gün sonrasını seçin.", en: "Choose a time within 14 days." }
}

type Need = { bloodGroup: BloodGroup; hospital: string }

export const isSameNeed = (a: Need, b: Need): boolean =>
  a.bloodGroup === b.bloodGroup && fold(a.hospital) === fold(b.hospital)

type Posting = Need & { units: number; deadline: Date; contactPhone: string | null }

/** A double tap or a retry sends exactly what the first call did. */
export const isRepeat = (a: Posting, b: Posting): boolean =>
  isSameNeed(a, b) &&
  a.units === b.units &&
  a.contactPhone === b.contactPhone &&
  a.deadline.getTime() === b.deadline.getTime()

/** Why staff should suspect that two requests are for one patient. */
export const likenessOf = (a: Posting, b: Posting): "phone" | "need" | undefined => {
  if (a.contactPhone === b.contactPhone) return "phone"
  return isSameNeed(a, b) ? "need" : undefined
}

export type OfferCounts = { coming: number; donated: number }

export const countOffers = (offers: { status: OfferStatus }[]): OfferCounts => ({
  coming: offers.filter(({ status }) => status === "coming").length,
  donated: offers.filter(({ status }) => status === "donated").length,
})

const DATE_PATTERN = /\b(?:0?[1-9]|[12]\d|3[01])[./](?:0?[1-9]|1[0-2])[./]20\d\d\b/
/** Ten or more digits, with up to three separator characters between any two. */
const PHONE_PATTERN = /[+(]*\d(?:[\s()./_–-]{0,3}\d){9,}/
/** The date alternative comes first, because "17.03.2026 14" also matches PHONE_PATTERN. */
const DATE_OR_PHONE_PATTERN = new RegExp(`(${DATE_PATTERN.source})|${PHONE_PATTERN.source}`, "g")

/** A phone number in a public field would bypass the reveal log and the daily reveal limit. */
export const redactPhoneNumbers = (text: string): string =>
  text.replace(DATE_OR_PHONE_PATTERN, (_match, date: string | undefined) => date ?? "…")
