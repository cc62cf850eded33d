import type { PointsReason, Wording } from "@meydan/contracts"
import { sql } from "drizzle-orm"
import {
  bigint,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
} from "drizzle-orm/pg-core"
import { instant } from "../columns.ts"
import { ownerId } from "./accounts.ts"

/** A balance is the sum of these, so they are never changed and last as long as the account. */
export const pointsEntries = pgTable(
  "points_entries",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    userId: ownerId(),
    amount: integer().notNull(),
    reason: text().$type<PointsReason>().notNull(),
    cause: text().notNull(),
    label: jsonb().$type<Wording>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique("points_entries_once_per_cause").on(table.userId, table.reason, table.cause),
    index("points_entries_by_user").on(table.userId, table.createdAt, table.id),
    check(
      "points_entries_only_vouchers_cost",
      sql`${table.amount} > 0 or ${table.reason} = 'redeem'`,
    ),
  ],
)

/** One row a user: the run of town days, up to `lastDay`, on which they earned or played. */
export const streaks = pgTable("streaks", {
  userId: ownerId().primaryKey(),
  days: integer().notNull(),
  longest: integer().notNull(),
  lastDay: date().notNull(),
})
