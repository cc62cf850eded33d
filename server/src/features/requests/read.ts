import type { CivicRequest, ListedRequest, Page, PageQuery, RequestCase } from "@meydan/contracts"
import { and, eq } from "drizzle-orm"
import { found } from "../../core/errors.ts"
import type { Queries, Transaction } from "../../db/connect.ts"
import { newestFirst } from "../../db/paging.ts"
import { users } from "../../db/schema/accounts.ts"
import { civicRequests, type RequestRow, requestUpdates } from "../../db/schema/requests.ts"
import type { Caller } from "../../http/endpoint.ts"
import { listDuplicates } from "./duplicates.ts"
import { presentRequest } from "./present.ts"

const timelineOf = async (db: Queries, requestId: string): Promise<RequestCase["updates"]> => {
  const { id, fromStatus, toStatus, message, photoId, createdAt } = requestUpdates
  const rows = await db
    .select({ id, fromStatus, toStatus, message, photoId, createdAt, staffName: users.displayName })
    .from(requestUpdates)
    .leftJoin(users, eq(users.id, requestUpdates.staffId))
    .where(eq(requestUpdates.requestId, requestId))
    .orderBy(requestUpdates.revision)
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }))
}

export const withTimeline = async (db: Queries, row: RequestRow): Promise<CivicRequest> => ({
  ...presentRequest(row),
  updates: await timelineOf(db, row.id),
})

/** The caller's own request, which nobody else can change until the transaction ends. */
export const holdOwnRequest = async (
  tx: Transaction,
  caller: Caller,
  id: string,
): Promise<RequestRow> =>
  found(
    await tx
      .select()
      .from(civicRequests)
      .where(and(eq(civicRequests.id, id), eq(civicRequests.userId, caller.id)))
      .for("update"),
  )

/** To anyone but its owner and staff, a request does not exist. */
export const readRequest = async (
  db: Queries,
  caller: Caller,
  id: string,
): Promise<CivicRequest> => {
  const visible = caller.role === "staff" ? undefined : eq(civicRequests.userId, caller.id)
  const rows = await db
    .select()
    .from(civicRequests)
    .where(and(eq(civicRequests.id, id), visible))
  return withTimeline(db, found(rows))
}

export const readCase = async (db: Queries, id: string): Promise<RequestCase> => {
  const { request, ownerName } = found(
    await db
      .select({ request: civicRequests, ownerName: users.displayName })
      .from(civicRequests)
      .leftJoin(users, eq(users.id, civicRequests.userId))
      .where(eq(civicRequests.id, id)),
  )
  const [updates, duplicates] = await Promise.all([timelineOf(db, id), listDuplicates(db, id)])
  return { ...presentRequest(request), ownerName, updates, duplicates }
}

export const listOwnRequests = async (
  db: Queries,
  caller: Caller,
  query: PageQuery,
): Promise<Page<ListedRequest>> => {
  const paging = newestFirst(civicRequests.createdAt, civicRequests.id, query)
  const rows = await db
    .select()
    .from(civicRequests)
    .where(and(eq(civicRequests.userId, caller.id), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.toPage(rows, (row) => row.createdAt, presentRequest)
}
