import { after, type ChatMessage, type Page, type PageQuery } from "@meydan/contracts"
import { and, desc, eq } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { found } from "../../core/errors.ts"
import { newestFirst } from "../../db/paging.ts"
import { type ChatMessageRow, chatMessages, chatThreads } from "../../db/schema/assistant.ts"
import { truncateText } from "./text/format.ts"

const MAX_TITLE_LENGTH = 60

const toMessageResponse = (row: ChatMessageRow): ChatMessage => ({
  id: row.id,
  threadId: row.threadId,
  role: row.role,
  text: row.text,
  createdAt: row.createdAt.toISOString(),
})

/** Newest first. The caller must have checked the thread's owner. */
export const listMessages = async (
  { db }: Deps,
  threadId: string,
  page: PageQuery,
): Promise<Page<ChatMessage>> => {
  const paging = newestFirst(chatMessages.createdAt, chatMessages.id, page)
  const rows = await db
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.threadId, threadId), paging.where))
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.toPage(rows, (row) => row.createdAt, toMessageResponse)
}

/** The answer and the question stored under `idempotencyKey`, or an empty array. */
export const findExchange = async (
  { db }: Deps,
  threadId: string,
  idempotencyKey: string,
): Promise<ChatMessage[]> => {
  const rows = await db
    .select()
    .from(chatMessages)
    .where(
      and(eq(chatMessages.threadId, threadId), eq(chatMessages.idempotencyKey, idempotencyKey)),
    )
    .orderBy(desc(chatMessages.createdAt))
    .limit(2)
  return rows.map(toMessageResponse)
}

type Exchange = { threadId: string; question: string; answer: string; idempotencyKey?: string }

/** Stores both messages atomically and returns them newest first. Throws a 404 if the thread is gone. */
export const saveExchange = (
  { db, clock }: Deps,
  { threadId, question, answer, idempotencyKey }: Exchange,
): Promise<ChatMessage[]> =>
  db.transaction(async (tx) => {
    const isThread = eq(chatThreads.id, threadId)
    const thread = found(await tx.select().from(chatThreads).where(isThread).for("update"))
    // Distinct timestamps keep each answer directly after its question, under parallel sends too.
    const askedAt = new Date(Math.max(clock.now().getTime(), thread.updatedAt.getTime() + 1))
    const answeredAt = after(askedAt, 1)
    const title = thread.title || truncateText(question, MAX_TITLE_LENGTH)
    await tx.update(chatThreads).set({ title, updatedAt: answeredAt }).where(isThread)
    const rows = await tx
      .insert(chatMessages)
      .values([
        { threadId, idempotencyKey, role: "assistant", text: answer, createdAt: answeredAt },
        { threadId, idempotencyKey, role: "user", text: question, createdAt: askedAt },
      ])
      .returning()
    return rows.map(toMessageResponse)
  })
