import { integer, json, pgTable, primaryKey, text } from "drizzle-orm/pg-core"
import { instant } from "../columns.ts"

/**
 * One row: an import replaces it. Servers load the timetable whole and never query inside it, so it
 * is kept as documents, whose shapes are in features/timetable/stored.ts.
 */
export const timetables = pgTable("timetables", {
  version: text().primaryKey(),
  network: json().notNull(),
  importedAt: instant().notNull(),
})

/** A row for each pattern, so that a running server can load a few at a time. */
export const timetablePatterns = pgTable(
  "timetable_patterns",
  {
    version: text()
      .notNull()
      .references(() => timetables.version, { onDelete: "cascade" }),
    position: integer().notNull(),
    pattern: json().notNull(),
  },
  (table) => [primaryKey({ columns: [table.version, table.position] })],
)
