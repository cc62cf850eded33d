import { type BusNotice, getNoticeStatus, type Page, type PageQuery } from "@meydan/contracts"
import { desc, eq, gte } from "drizzle-orm"
import pLimit from "p-limit"
import { type Deps, perServer } from "../../../core/deps.ts"
import { found } from "../../../core/errors.ts"
import { newestFirst } from "../../../db/paging.ts"
import { busNotices } from "../../../db/schema/buses.ts"
import { presentNotice } from "./present.ts"

const memory = perServer(() => ({ notOver: [] as BusNotice[], oneAtATime: pLimit(1) }))

/** Refreshes take turns, so that a slow one cannot put back what a newer one replaced. */
export const refreshNotices = (deps: Deps): Promise<void> =>
  memory(deps).oneAtATime(async () => {
    const rows = await deps.db
      .select()
      .from(busNotices)
      .where(gte(busNotices.lastDay, deps.town.time.dayOf(deps.clock.now())))
      .orderBy(desc(busNotices.createdAt), desc(busNotices.id))
    memory(deps).notOver = rows.map(presentNotice)
  })

/** Reads the in-memory cache, so it never queries the database. */
export const getActiveNotices = (deps: Deps): BusNotice[] => {
  const today = deps.town.time.dayOf(deps.clock.now())
  return memory(deps).notOver.filter((notice) => getNoticeStatus(notice, today) === "active")
}

export const listNotices = async ({ db }: Deps, query: PageQuery): Promise<Page<BusNotice>> => {
  const { where, orderBy, limit, toPage } = newestFirst(busNotices.createdAt, busNotices.id, query)
  const rows = await db
    .select()
    .from(busNotices)
    .where(where)
    .orderBy(...orderBy)
    .limit(limit)
  return toPage(rows, ({ createdAt }) => createdAt, presentNotice)
}

export const readNotice = async ({ db }: Deps, id: string): Promise<BusNotice> =>
  presentNotice(found(await db.select().from(busNotices).where(eq(busNotices.id, id))))
