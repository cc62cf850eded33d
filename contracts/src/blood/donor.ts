import { z } from "zod"
import { daySchema, idSchema, instantSchema } from "../core/index.ts"

export const offerStatusSchema = z.enum(["coming", "donated", "withdrew", "turned_away"])
export type OfferStatus = z.infer<typeof offerStatusSchema>

/** Between two donations of whole blood. */
export const REST_DAYS = { men: 90, women: 120 } as const

export const offerOutcomeSchema = z.object({
  status: offerStatusSchema.exclude(["coming"]),
  /** Asked with each donation, so that an account need not record a sex. */
  restDays: z.literal([REST_DAYS.men, REST_DAYS.women]).default(REST_DAYS.women),
})
export type OfferOutcome = z.infer<typeof offerOutcomeSchema>

/** The only reply in which a donor gets the number. */
export const revealedContactSchema = z.object({
  id: idSchema,
  bloodRequestId: idSchema,
  status: offerStatusSchema,
  contactPhone: z.string(),
  createdAt: instantSchema,
})
export type RevealedContact = z.infer<typeof revealedContactSchema>

export const donorRecordSchema = z.object({
  /** Donations, and offers that await their outcome. Newest first. */
  history: z.array(
    z.object({
      bloodRequestId: idSchema,
      hospital: z.string(),
      status: offerStatusSchema,
      at: instantSchema,
    }),
  ),
  /** Null once the rest after the last donation is over. */
  nextDonationOn: daySchema.nullable(),
  alertsPausedUntil: instantSchema.nullable(),
})
export type DonorRecord = z.infer<typeof donorRecordSchema>

export const alertPauseSchema = z.object({ paused: z.boolean() })
