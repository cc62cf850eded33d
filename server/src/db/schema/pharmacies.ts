import { sql } from "drizzle-orm"
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core"
import { instant, primaryId } from "../columns.ts"

export const pharmacies = pgTable("pharmacies", {
  id: primaryId(),
  /** The normalised name and the phone number. See `getPharmacyKey`. */
  key: text().notNull().unique(),
  /** `key` at the first import, so that a file still matches after staff edit the name or phone. */
  importKey: text(),
  name: text().notNull(),
  phone: text().notNull(),
  address: text(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  /** When true, an import only fills in a missing address or location. */
  editedByStaff: boolean().notNull().default(false),
})
export type PharmacyRow = typeof pharmacies.$inferSelect

/** No retention limit: a town adds a few rows a day, and none holds personal data. */
export const pharmacyDuties = pgTable(
  "pharmacy_duties",
  {
    id: primaryId(),
    pharmacyId: uuid()
      .notNull()
      .references(() => pharmacies.id, { onDelete: "cascade" }),
    dutyStart: instant().notNull(),
    dutyEnd: instant().notNull(),
  },
  (table) => [
    uniqueIndex("pharmacy_duties_by_pharmacy").on(table.pharmacyId, table.dutyStart),
    index("pharmacy_duties_by_end").on(table.dutyEnd, table.dutyStart),
    check("pharmacy_duties_period", sql`${table.dutyStart} < ${table.dutyEnd}`),
  ],
)

/** One row, whose `revision` increases with every change to the other two tables. */
export const pharmacyRevision = pgTable("pharmacy_revision", {
  id: boolean().primaryKey().default(true),
  revision: integer().notNull(),
})
