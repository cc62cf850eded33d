import type { BloodGroup, NotificationKind, Wording } from "@meydan/contracts"
import { sql } from "drizzle-orm"
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core"
import { instant } from "../columns.ts"
import { ownerId } from "./accounts.ts"

/** Opted-in donors with one of `bloodGroups`, except the owner of the request `bloodRequestId`. */
export type DonorAudience = { bloodGroups: BloodGroup[]; bloodRequestId: string }

/** One message, however many people it is for. */
export const notifications = pgTable(
  "notifications",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    kind: text().$type<NotificationKind>().notNull(),
    title: jsonb().$type<Wording>().notNull(),
    body: jsonb().$type<Wording>().notNull(),
    link: text().notNull(),
    publicPath: text(),
    topic: text(),
    validUntil: instant(),
    /** Null when the recipients were named, and so have their inbox entries from the start. */
    donors: jsonb().$type<DonorAudience>(),
    /** The fan-out goes through recipients in order of id, and has finished up to this one. */
    fannedOutTo: uuid(),
    recipients: integer().notNull().default(0),
    sent: integer().notNull().default(0),
    failed: integer().notNull().default(0),
    overBudget: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("notifications_by_time").on(table.createdAt),
    index("notifications_by_topic")
      .on(table.topic)
      .where(sql`${table.topic} is not null`),
  ],
)
export type NotificationRow = typeof notifications.$inferSelect

export const inboxEntries = pgTable(
  "inbox_entries",
  {
    notificationId: bigint({ mode: "number" })
      .notNull()
      .references(() => notifications.id, { onDelete: "cascade" }),
    userId: ownerId(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.notificationId, table.userId] }),
    index("inbox_entries_by_user").on(table.userId, table.createdAt, table.notificationId),
  ],
)
