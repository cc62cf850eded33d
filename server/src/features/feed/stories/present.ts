import type { Story } from "@meydan/contracts"
import type { StoryRow } from "../../../db/schema/feed.ts"

export const presentStory = (row: StoryRow): Story => ({
  id: row.id,
  imageId: row.imageId,
  caption: row.caption,
  captionEn: row.captionEn,
  publishedAt: row.publishedAt.toISOString(),
  expiresAt: row.expiresAt.toISOString(),
})
