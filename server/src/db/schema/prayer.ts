import { date, pgTable, text } from "drizzle-orm/pg-core"

/** Imported official times, as `HH:mm`. No retention limit: it grows by one row a day. */
export const prayerDays = pgTable("prayer_days", {
  date: date().primaryKey(),
  imsak: text().notNull(),
  gunes: text().notNull(),
  ogle: text().notNull(),
  ikindi: text().notNull(),
  aksam: text().notNull(),
  yatsi: text().notNull(),
})
export type PrayerDayRow = typeof prayerDays.$inferSelect
