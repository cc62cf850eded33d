import type { PlaceCategory } from "@meydan/contracts"
import {
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core"
import { instant, primaryId } from "../columns.ts"
import { ownerId } from "./accounts.ts"

/** The guide. It holds what staff keep in it. */
export const places = pgTable("places", {
  id: primaryId(),
  /** Its name in the town's `places.json`. Places that staff add have none. */
  key: text().unique(),
  name: text().notNull(),
  nameEn: text(),
  category: text().$type<PlaceCategory>().notNull(),
  description: text().notNull(),
  descriptionEn: text(),
  openingHours: text(),
  openingHoursEn: text(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  photoIds: uuid().array().notNull(),
  /** The guide lists places in the order they were added. */
  position: integer().generatedAlwaysAsIdentity(),
  /** Drawn afresh at each edit, so that every process can tell that its copy is stale. */
  revision: integer().generatedByDefaultAsIdentity(),
})
export type PlaceRow = typeof places.$inferSelect

/** Kept as long as the account, because a place counts only once. */
export const visits = pgTable(
  "visits",
  {
    userId: ownerId(),
    placeId: uuid()
      .notNull()
      .references(() => places.id, { onDelete: "cascade" }),
    visitedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.placeId] }),
    index("visits_by_place").on(table.placeId),
    index("visits_by_time").on(table.visitedAt),
  ],
)
