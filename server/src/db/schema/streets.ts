import { integer, json, pgTable, primaryKey, text } from "drizzle-orm/pg-core"
import { instant } from "../columns.ts"

/** One row: an import replaces it. */
export const streetNetworks = pgTable("street_networks", {
  version: text().primaryKey(),
  /** The credit that must be shown with a route on these streets. */
  attribution: text(),
  importedAt: instant().notNull(),
})

/** The edges in batches, so that a running server can load one batch at a time. */
export const streetBatches = pgTable(
  "street_batches",
  {
    version: text()
      .notNull()
      .references(() => streetNetworks.version, { onDelete: "cascade" }),
    position: integer().notNull(),
    edges: json().notNull(),
  },
  (table) => [primaryKey({ columns: [table.version, table.position] })],
)
