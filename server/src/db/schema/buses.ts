import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
} from "drizzle-orm/pg-core"
import { instant, primaryId } from "../columns.ts"

export const busNotices = pgTable(
  "bus_notices",
  {
    id: primaryId(),
    title: text().notNull(),
    titleEn: text(),
    body: text().notNull(),
    bodyEn: text(),
    /** The timetable's ids, with no foreign key: a notice outlives an import. */
    lineIds: text().array().notNull(),
    stopIds: text().array().notNull(),
    firstDay: date().notNull(),
    lastDay: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("bus_notices_by_time").on(table.createdAt, table.id),
    index("bus_notices_by_last_day").on(table.lastDay),
  ],
)

/** What the predictor has learned, such as the travel times between two stops. No positions. */
export const busModelRecords = pgTable(
  "bus_model_records",
  {
    key: text().primaryKey(),
    values: doublePrecision().array().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [index("bus_model_records_by_time").on(table.updatedAt)],
)

/** How predictions compared with the passes that followed, hour by hour. */
export const busAccuracy = pgTable("bus_accuracy", {
  hour: instant().primaryKey(),
  checked: integer().notNull(),
  counts: jsonb().notNull(),
})

/** One row while the feed is down, and none otherwise, so that staff are told once. */
export const busFeedOutage = pgTable("bus_feed_outage", {
  ongoing: boolean().primaryKey().default(true),
  since: instant().notNull(),
  staffTold: boolean().notNull().default(false),
})
