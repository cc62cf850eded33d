import { z } from "zod"
import { pageQuerySchema } from "../core/index.ts"
import { newsItemSchema, townEventSchema } from "./post.ts"

const feedCampaignSchema = newsItemSchema.omit({ body: true, bodyEn: true }).extend({
  type: z.literal("campaign"),
  shopName: z.string().nullable(),
  pointsCost: z.number(),
})

/** News and events come whole, so that the last feed can be read through offline. */
export const feedItemSchema = z.discriminatedUnion("type", [
  newsItemSchema,
  townEventSchema,
  feedCampaignSchema,
])
export type FeedItem = z.infer<typeof feedItemSchema>

export const feedTypeSchema = z.enum(["news", "event", "campaign"])
export type FeedType = z.infer<typeof feedTypeSchema>

export const feedQuerySchema = pageQuerySchema.extend({ type: feedTypeSchema.optional() })
export type FeedQuery = z.infer<typeof feedQuerySchema>
