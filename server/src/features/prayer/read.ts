import { type Day, listMonthDays, type Month, type PrayerDay } from "@meydan/contracts"
import { inArray } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import { found } from "../../core/errors.ts"
import { prayerDays } from "../../db/schema/prayer.ts"
import { computePrayerTimes } from "./compute.ts"

/** The imported official times of each date, or else times computed for the town's centre. */
const getPrayerDays = async ({ db, town }: BaseDeps, dates: Day[]): Promise<PrayerDay[]> => {
  const rows = await db.select().from(prayerDays).where(inArray(prayerDays.date, dates))
  return dates.map((date) => {
    const official = rows.find((row) => row.date === date)
    return official
      ? { ...official, source: "official" }
      : { date, ...computePrayerTimes(date, town.centre, town.time), source: "computed" }
  })
}

export const getPrayerDay = async (deps: BaseDeps, day: Day): Promise<PrayerDay> =>
  found(await getPrayerDays(deps, [day]))

export const getPrayerMonth = (deps: BaseDeps, month: Month): Promise<PrayerDay[]> =>
  getPrayerDays(deps, listMonthDays(month))
