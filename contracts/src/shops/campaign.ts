import { z } from "zod"
import {
  daySchema,
  idSchema,
  instantSchema,
  optionalText,
  pageQuerySchema,
  typedText,
} from "../core/index.ts"
import { shopSchema } from "./shop.ts"

export const MOST_VOUCHERS_PER_PERSON = 100

/** What a campaign promises, and what a voucher keeps of it. */
export const termsSchema = z.object({
  title: z.string(),
  titleEn: z.string().nullable(),
  description: z.string(),
  descriptionEn: z.string().nullable(),
  pointsCost: z.number().int(),
})
export type Terms = z.infer<typeof termsSchema>

export const campaignSchema = termsSchema.extend({
  id: idSchema,
  merchantId: idSchema.nullable(),
  shop: shopSchema,
  pictureId: idSchema.nullable(),
  validUntil: instantSchema,
  /** Whether it is on offer: `running` or `soldOut`. */
  active: z.boolean(),
  state: z.enum(["running", "soldOut", "paused", "ended", "takenDown"]),
  takeDownReason: z.string().nullable(),
  limitPerPerson: z.number().int(),
  stock: z.number().int().nullable(),
  /** What is left of the stock, if there is one. */
  remaining: z.number().int().nullable(),
})
export type Campaign = z.infer<typeof campaignSchema>
export type CampaignState = Campaign["state"]

/** A campaign as one person sees it. `held` counts their vouchers, used or waiting, towards its limit. */
export const campaignOfferSchema = campaignSchema.extend({ held: z.number().int() })
export type CampaignOffer = z.infer<typeof campaignOfferSchema>

export const campaignQuerySchema = pageQuerySchema.extend({
  shopId: idSchema.optional(),
  maxCost: z.coerce.number().int().min(0).max(1_000_000_000).optional(),
})
export type CampaignQuery = z.infer<typeof campaignQuerySchema>

export const nearestRewardSchema = z.object({ campaign: campaignSchema.nullable() })
export type NearestReward = z.infer<typeof nearestRewardSchema>

export const campaignDraftSchema = z.object({
  title: typedText(1, 80),
  titleEn: optionalText(80),
  description: typedText(1, 1000),
  descriptionEn: optionalText(1000),
  pictureId: idSchema.nullable().default(null),
  pointsCost: z.number().int().min(1).max(1_000_000),
  validUntil: instantSchema,
  limitPerPerson: z.number().int().min(1).max(MOST_VOUCHERS_PER_PERSON).default(1),
  stock: z.number().int().min(1).max(1_000_000).nullable().default(null),
})
export type CampaignDraft = z.infer<typeof campaignDraftSchema>

export const campaignSwitchSchema = z.object({ active: z.boolean() })

export const takeDownSchema = z.object({ reason: typedText(5, 300) })
export type TakeDown = z.infer<typeof takeDownSchema>

const voucherCountsSchema = z.object({
  issued: z.number().int(),
  redeemed: z.number().int(),
  expired: z.number().int(),
})
export type VoucherCounts = z.infer<typeof voucherCountsSchema>

/** What a merchant learns about a campaign: numbers, and nothing about any customer. */
export const campaignFiguresSchema = z.object({
  campaign: campaignSchema,
  total: voucherCountsSchema,
  /** The latest town days, oldest first. */
  days: z.array(voucherCountsSchema.extend({ day: daySchema })),
})
export type CampaignFigures = z.infer<typeof campaignFiguresSchema>
