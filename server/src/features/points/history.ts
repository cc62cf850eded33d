import type { Page, PageQuery, PointsEntry } from "@meydan/contracts"
import { and, eq } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { newestFirst } from "../../db/paging.ts"
import { pointsEntries } from "../../db/schema/points.ts"
import type { Caller } from "../../http/endpoint.ts"
import { entryInWords } from "./rules.ts"

export const listEntries = async (
  { db }: Deps,
  caller: Caller,
  query: PageQuery,
): Promise<Page<PointsEntry>> => {
  const paging = newestFirst(pointsEntries.createdAt, pointsEntries.id, query)
  const rows = await db
    .select()
    .from(pointsEntries)
    .where(and(eq(pointsEntries.userId, caller.id), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.toPage(
    rows,
    (entry) => entry.createdAt,
    (entry) => ({
      id: String(entry.id),
      amount: entry.amount,
      reason: entry.reason,
      refId: entry.cause,
      label: entryInWords(entry),
      createdAt: entry.createdAt.toISOString(),
    }),
  )
}
