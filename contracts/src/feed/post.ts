import { z } from "zod"
import { epochOf, idSchema, instantSchema, optionalText, saying, typedText } from "../core/index.ts"

/** What staff write in a news item. */
export const newsContentSchema = z.object({
  title: typedText(1, 120),
  titleEn: optionalText(120),
  body: typedText(1, 5000),
  bodyEn: optionalText(5000),
  imageId: idSchema.nullable().default(null),
})
type NewsContent = z.infer<typeof newsContentSchema>

export const eventContentSchema = newsContentSchema
  .extend({ startsAt: instantSchema, endsAt: instantSchema, venue: typedText(1, 160) })
  .refine(({ startsAt, endsAt }) => !(epochOf(endsAt) <= epochOf(startsAt)), {
    path: ["endsAt"],
    ...saying({ tr: "Bitiş, başlangıçtan sonra olmalı.", en: "The end must be after the start." }),
  })
export type EventContent = z.infer<typeof eventContentSchema>

export const newsItemSchema = z.object({
  type: z.literal("news"),
  id: idSchema,
  title: z.string(),
  titleEn: z.string().nullable(),
  body: z.string(),
  bodyEn: z.string().nullable(),
  imageId: idSchema.nullable(),
  publishedAt: instantSchema,
})
export type NewsItem = z.infer<typeof newsItemSchema>

export const townEventSchema = newsItemSchema.extend({
  type: z.literal("event"),
  startsAt: instantSchema,
  endsAt: instantSchema,
  venue: z.string(),
})
export type TownEvent = z.infer<typeof townEventSchema>

/** What staff publish in the feed. */
export type Post = NewsItem | TownEvent
export type PostType = Post["type"]
export type PostRef = Pick<Post, "type" | "id">
export type PostContent = NewsContent | EventContent

export const POST_PATHS: Record<PostType, string> = { news: "/news", event: "/events" }
