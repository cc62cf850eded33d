import {
  epochOf,
  type FeedItem,
  type FeedQuery,
  feedTypeSchema,
  type Page,
  type PageQuery,
  type PostType,
} from "@meydan/contracts"
import { and, eq, sql } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import { newestFirst } from "../../db/paging.ts"
import { posts } from "../../db/schema/feed.ts"
import { campaigns, shops } from "../../db/schema/shops.ts"
import { onOffer } from "../shops/index.ts"
import { presentPost } from "./posts/present.ts"

const postsAfter = async (
  { db }: BaseDeps,
  type: PostType,
  page: PageQuery,
): Promise<FeedItem[]> => {
  const { where, orderBy, limit } = newestFirst(posts.publishedAt, posts.id, page)
  const rows = await db
    .select()
    .from(posts)
    .where(and(eq(posts.type, type), where))
    .orderBy(...orderBy)
    .limit(limit)
  return rows.map(presentPost)
}

const listCampaignPage = async ({ db, clock }: BaseDeps, page: PageQuery): Promise<FeedItem[]> => {
  // Ordering the subquery by validUntil makes PostgreSQL use that index. With the createdAt index,
  // the last page would scan every expired campaign.
  const active = db
    .select()
    .from(campaigns)
    .where(onOffer(clock.now()))
    .orderBy(campaigns.validUntil)
    .as("active")
  const { where, orderBy, limit } = newestFirst(active.createdAt, active.id, page)
  const rows = await db
    .select({
      id: active.id,
      title: active.title,
      titleEn: active.titleEn,
      imageId: sql<string | null>`coalesce(${active.pictureId}, ${shops.pictureId})`,
      shopName: shops.name,
      pointsCost: active.pointsCost,
      publishedAt: active.createdAt,
    })
    .from(active)
    .innerJoin(shops, eq(shops.id, active.shopId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit)
  return rows.map((row) => ({
    ...row,
    type: "campaign",
    publishedAt: row.publishedAt.toISOString(),
  }))
}

/** The database's own order, in which each source arrives. */
const byNewest = (a: FeedItem, b: FeedItem): number =>
  epochOf(b.publishedAt) - epochOf(a.publishedAt) || (a.id < b.id ? 1 : -1)

/** Takes a page from each source's index and keeps the newest, so depth and size cost nothing. */
export const listFeed = async (
  deps: BaseDeps,
  { type, ...page }: FeedQuery,
): Promise<Page<FeedItem>> => {
  const { toPage } = newestFirst(posts.publishedAt, posts.id, page)
  const sources = (type ? [type] : feedTypeSchema.options).map((source) =>
    source === "campaign" ? listCampaignPage(deps, page) : postsAfter(deps, source, page),
  )
  const items = (await Promise.all(sources)).flat().sort(byNewest)
  return toPage(
    items,
    ({ publishedAt }) => new Date(publishedAt),
    (item) => item,
  )
}
