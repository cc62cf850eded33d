import {
  after,
  type ChatThread,
  DAY,
  GUEST_CHAT_RETENTION_DAYS,
  type Page,
  type PageQuery,
} from "@meydan/contracts"
import { and, eq, isNull, lte, ne, or } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { found } from "../../core/errors.ts"
import { newestFirst } from "../../db/paging.ts"
import { type ChatThreadRow, chatThreads } from "../../db/schema/assistant.ts"
import { chargeThread } from "./limits.ts"
import { isOwnedBy, type Owner } from "./owner.ts"

const GUEST_RETENTION_MS = GUEST_CHAT_RETENTION_DAYS * DAY
const EMPTY_RETENTION_MS = 7 * DAY

const toThreadResponse = (row: ChatThreadRow): ChatThread => ({
  id: row.id,
  userId: row.userId,
  title: row.title,
  createdAt: row.createdAt.toISOString(),
  updatedAt: row.updatedAt.toISOString(),
})

export const createThread = (deps: Deps, owner: Owner): Promise<ChatThread> =>
  deps.db.transaction(async (tx) => {
    await chargeThread(deps, tx, owner)
    const now = deps.clock.now()
    const ownerColumns =
      owner.kind === "user" ? { userId: owner.userId } : { installHash: owner.installHash }
    const rows = await tx
      .insert(chatThreads)
      .values({ ...ownerColumns, createdAt: now, updatedAt: now })
      .returning()
    return toThreadResponse(found(rows))
  })

/** Threads that have messages, most recently used first. */
export const listThreads = async (
  { db }: Deps,
  owner: Owner,
  page: PageQuery,
): Promise<Page<ChatThread>> => {
  const { where, orderBy, limit, toPage } = newestFirst(chatThreads.updatedAt, chatThreads.id, page)
  const rows = await db
    .select()
    .from(chatThreads)
    .where(and(isOwnedBy(owner), ne(chatThreads.title, ""), where))
    .orderBy(...orderBy)
    .limit(limit)
  return toPage(rows, (row) => row.updatedAt, toThreadResponse)
}

/** Throws a 404 unless the thread exists and belongs to `owner`. */
export const requireThread = async ({ db }: Deps, owner: Owner, id: string): Promise<void> => {
  const condition = and(eq(chatThreads.id, id), isOwnedBy(owner))
  found(await db.select({ id: chatThreads.id }).from(chatThreads).where(condition))
}

export const deleteThread = async ({ db }: Deps, owner: Owner, id: string): Promise<void> => {
  const condition = and(eq(chatThreads.id, id), isOwnedBy(owner))
  found(await db.delete(chatThreads).where(condition).returning({ id: chatThreads.id }))
}

export const deleteExpiredThreads = async ({ db, clock }: Deps): Promise<void> => {
  const { userId, title, updatedAt } = chatThreads
  const now = clock.now()
  await db
    .delete(chatThreads)
    .where(
      or(
        and(isNull(userId), lte(updatedAt, after(now, -GUEST_RETENTION_MS))),
        and(eq(title, ""), lte(updatedAt, after(now, -EMPTY_RETENTION_MS))),
      ),
    )
}
