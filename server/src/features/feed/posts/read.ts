import type { Post, PostRef, TownEvent } from "@meydan/contracts"
import { and, eq, gt, type SQL } from "drizzle-orm"
import type { BaseDeps } from "../../../core/deps.ts"
import { found } from "../../../core/errors.ts"
import { type PostRow, posts } from "../../../db/schema/feed.ts"
import { presentPost } from "./present.ts"

export const isPost = ({ type, id }: PostRef): SQL | undefined =>
  and(eq(posts.id, id), eq(posts.type, type))

const eventsAmong = (rows: PostRow[]): TownEvent[] =>
  rows.map(presentPost).filter((post) => post.type === "event")

export const readPost = async ({ db }: BaseDeps, ref: PostRef): Promise<Post> =>
  presentPost(found(await db.select().from(posts).where(isPost(ref))))

export const readEvent = async ({ db }: BaseDeps, id: string): Promise<TownEvent> =>
  found(eventsAmong(await db.select().from(posts).where(eq(posts.id, id))))

/** Events that have not ended, soonest first. */
export const comingEvents = async ({ db, clock }: BaseDeps, limit: number): Promise<TownEvent[]> =>
  eventsAmong(
    await db
      .select()
      .from(posts)
      .where(gt(posts.endsAt, clock.now()))
      .orderBy(posts.startsAt)
      .limit(limit),
  )
