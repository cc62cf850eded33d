import { z } from "zod"
import { idSchema, instantSchema, optionalText, typedText } from "../core/index.ts"

export const STORY_HOURS = 24

/** What staff put in a story. */
export const storyContentSchema = z.object({
  imageId: idSchema,
  caption: typedText(1, 160),
  captionEn: optionalText(160),
})
export type StoryContent = z.infer<typeof storyContentSchema>

export const storySchema = z.object({
  id: idSchema,
  imageId: idSchema,
  caption: z.string(),
  captionEn: z.string().nullable(),
  publishedAt: instantSchema,
  expiresAt: instantSchema,
})
export type Story = z.infer<typeof storySchema>
