import type { Post } from "@meydan/contracts"
import type { PostRow } from "../../../db/schema/feed.ts"

export const presentPost = (row: PostRow): Post => {
  const { id, title, titleEn, body, bodyEn, imageId, startsAt, endsAt, venue } = row
  const post = {
    id,
    title,
    titleEn,
    body,
    bodyEn,
    imageId,
    publishedAt: row.publishedAt.toISOString(),
  }
  if (startsAt === null || endsAt === null || venue === null) return { type: "news", ...post }
  return {
    type: "event",
    ...post,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
    venue,
  }
}
