import type { ChatMessage } from "@meydan/contracts"
import { sql } from "drizzle-orm"
import { check, index, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { instant, primaryId } from "../columns.ts"
import { users } from "./accounts.ts"

/** A user's threads last as long as the account. Guests' threads and empty threads expire. */
export const chatThreads = pgTable(
  "chat_threads",
  {
    id: primaryId(),
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    /** Keyed hash of a guest's `X-Install-Id`. */
    installHash: text(),
    title: text().notNull().default(""),
    createdAt: instant().notNull(),
    /** `createdAt` of the newest message, or of the thread while it has none. */
    updatedAt: instant().notNull(),
  },
  (table) => [
    check("chat_threads_one_owner", sql`num_nonnulls(${table.userId}, ${table.installHash}) = 1`),
    index("chat_threads_by_user").on(table.userId, table.updatedAt, table.id),
    index("chat_threads_by_install").on(table.installHash, table.updatedAt, table.id),
    index("chat_threads_empty")
      .on(table.updatedAt)
      .where(sql`${table.title} = ''`),
  ],
)
export type ChatThreadRow = typeof chatThreads.$inferSelect

export const chatMessages = pgTable(
  "chat_messages",
  {
    id: primaryId(),
    threadId: uuid()
      .notNull()
      .references(() => chatThreads.id, { onDelete: "cascade" }),
    role: text().$type<ChatMessage["role"]>().notNull(),
    text: text().notNull(),
    /** The request's `Idempotency-Key`, on both the question and its answer. */
    idempotencyKey: text(),
    /** Strictly increasing within a thread. */
    createdAt: instant().notNull(),
  },
  (table) => [index("chat_messages_by_thread").on(table.threadId, table.createdAt, table.id)],
)
export type ChatMessageRow = typeof chatMessages.$inferSelect
