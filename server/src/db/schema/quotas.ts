import { integer, pgTable, text } from "drizzle-orm/pg-core"
import { instant } from "../columns.ts"

export const quotas = pgTable("quotas", {
  key: text().primaryKey(),
  used: integer().notNull(),
  /** How much the latest taker got, so that one statement can both take and tell. */
  lastGranted: integer().notNull(),
  resetsAt: instant().notNull(),
})
