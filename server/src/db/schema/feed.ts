import type { PostType } from "@meydan/contracts"
import { sql } from "drizzle-orm"
import { check, index, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant, primaryId } from "../columns.ts"

/** News and events. They are the town's archive, kept until staff delete them. */
export const posts = pgTable(
  "posts",
  {
    id: primaryId(),
    type: text().$type<PostType>().notNull(),
    title: text().notNull(),
    titleEn: text(),
    body: text().notNull(),
    bodyEn: text(),
    imageId: uuid(),
    startsAt: instant(),
    endsAt: instant(),
    venue: text(),
    publishedAt: instant().notNull(),
  },
  (table) => [
    check(
      "posts_only_events_take_place",
      sql`num_nonnulls(${table.startsAt}, ${table.endsAt}, ${table.venue})
        = case ${table.type} when 'event' then 3 else 0 end`,
    ),
    index("posts_by_type").on(table.type, table.publishedAt, table.id),
    index("posts_by_end")
      .on(table.endsAt)
      .where(sql`${table.endsAt} is not null`),
  ],
)
export type PostRow = typeof posts.$inferSelect

export const stories = pgTable(
  "stories",
  {
    id: primaryId(),
    imageId: uuid().notNull(),
    caption: text().notNull(),
    captionEn: text(),
    publishedAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index("stories_by_expiry").on(table.expiresAt, table.id)],
)
export type StoryRow = typeof stories.$inferSelect
