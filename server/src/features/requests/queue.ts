import {
  after,
  DAY,
  fold,
  type Page,
  type QueuedRequest,
  type QueueQuery,
  type QueueStatus,
  type RequestAge,
} from "@meydan/contracts"
import { and, eq, getTableColumns, gte, like, lt, not, type SQL } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import { newestFirst } from "../../db/paging.ts"
import { civicRequests, isOpen } from "../../db/schema/requests.ts"
import { hasDuplicate } from "./duplicates.ts"
import { presentRequest } from "./present.ts"

const AGES: Record<RequestAge, { compare: typeof lt; days: number }> = {
  under_1_day: { compare: gte, days: 1 },
  over_3_days: { compare: lt, days: 3 },
  over_7_days: { compare: lt, days: 7 },
  over_30_days: { compare: lt, days: 30 },
}

const ofAge = (age: RequestAge, now: Date): SQL => {
  const { compare, days } = AGES[age]
  return compare(civicRequests.createdAt, after(now, -days * DAY))
}

const inStatus = (status: QueueStatus): SQL => {
  if (status === "open") return isOpen(civicRequests)
  return status === "disputed" ? not(civicRequests.fixed) : eq(civicRequests.status, status)
}

const matching = (search: string): SQL | undefined => {
  const folded = fold(search)
  const number = /^#(\d{1,9})$/.exec(folded)?.[1]
  if (number) return eq(civicRequests.number, Number(number))
  const words = folded.replace(/[\\%_]/g, "\\$&").split(" ")
  return and(...words.map((word) => like(civicRequests.searchText, `%${word}%`)))
}

export const listQueue = async (
  { db, clock }: BaseDeps,
  { status, category, kind, age, q, ...page }: QueueQuery,
): Promise<Page<QueuedRequest>> => {
  const paging = newestFirst(civicRequests.createdAt, civicRequests.id, page)
  const rows = await db
    .select({ ...getTableColumns(civicRequests), likelyDuplicate: hasDuplicate(db) })
    .from(civicRequests)
    .where(
      and(
        status && inStatus(status),
        category && eq(civicRequests.category, category),
        kind && eq(civicRequests.kind, kind),
        age && ofAge(age, clock.now()),
        q ? matching(q) : undefined,
        paging.where,
      ),
    )
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.toPage(
    rows,
    (row) => row.createdAt,
    (row) => ({ ...presentRequest(row), likelyDuplicate: row.likelyDuplicate }),
  )
}
