import {
  type Day,
  MINUTE,
  PRAYER_NAMES,
  type PrayerName,
  type PrayerTimes,
} from "@meydan/contracts"
import { sql } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import type { TownFolder } from "../../core/town.ts"
import { type PrayerDayRow, prayerDays } from "../../db/schema/prayer.ts"
import { splitIntoBatches } from "../../tables/batches.ts"
import { parseDateTime } from "../../tables/date-time.ts"
import type { TableSchema } from "../../tables/header.ts"
import { CellError, readTable, type TableRow } from "../../tables/read-table.ts"
import { computePrayerTimes } from "./compute.ts"

type PrayerColumn = "date" | PrayerName

const PRAYER_SCHEMA: TableSchema<PrayerColumn> = {
  headers: {
    date: ["Tarih", "Miladi Tarih", "date"],
    imsak: ["İmsak"],
    gunes: ["Güneş"],
    ogle: ["Öğle"],
    ikindi: ["İkindi"],
    aksam: ["Akşam"],
    yatsi: ["Yatsı"],
  },
  requiredGroups: [["date"], ...PRAYER_NAMES.map((name) => [name])],
}

const parsePrayerTimes = (row: TableRow<PrayerColumn>): PrayerTimes => {
  const times = {} as PrayerTimes
  let previousClock = ""
  for (const name of PRAYER_NAMES) {
    const clock = parseDateTime(row[name])?.clock
    if (!clock || clock === "24:00") throw new CellError(name, "expected a valid HH:mm")
    if (clock <= previousClock) {
      throw new CellError(name, `expected a time after the previous prayer's ${previousClock}`)
    }
    times[name] = clock
    previousClock = clock
  }
  return times
}

/** Returns one row per date, in date order. */
export const readPrayerFile = async (path: string): Promise<PrayerDayRow[]> => {
  const timesByDate = new Map<Day, PrayerTimes>()
  const days = await readTable(path, PRAYER_SCHEMA, (row) => {
    const date = parseDateTime(row.date)?.day
    if (!date) throw new CellError("date", "expected a valid DD.MM.YYYY")
    const times = parsePrayerTimes(row)
    const earlierTimes = timesByDate.get(date)
    if (!earlierTimes) {
      timesByDate.set(date, times)
      return { date, ...times }
    }
    if (PRAYER_NAMES.every((name) => earlierTimes[name] === times[name])) return undefined
    throw new CellError("date", "an earlier row has this date with different times")
  })
  return days.sort((a, b) => a.date.localeCompare(b.date))
}

/** Inserts the days in one transaction, replacing any stored times of the same dates. */
export const savePrayerDays = ({ db }: BaseDeps, days: PrayerDayRow[]): Promise<void> =>
  db.transaction(async (tx) => {
    const set = Object.fromEntries(
      PRAYER_NAMES.map((name) => [name, sql`excluded.${sql.identifier(name)}`]),
    )
    for (const batch of splitIntoBatches(days)) {
      await tx.insert(prayerDays).values(batch).onConflictDoUpdate({ target: prayerDays.date, set })
    }
  })

/** The largest difference between the day's times and those computed for the town's centre. */
export const getDeviationMinutes = (day: PrayerDayRow, { centre, time }: TownFolder): number => {
  const computed = computePrayerTimes(day.date, centre, time)
  const toEpochMs = (clock: string): number => time.instantOf(day.date, clock).getTime()
  const deviationsMs = PRAYER_NAMES.map((name) =>
    Math.abs(toEpochMs(day[name]) - toEpochMs(computed[name])),
  )
  return Math.max(...deviationsMs) / MINUTE
}
