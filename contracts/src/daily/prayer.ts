import { z } from "zod"
import { daySchema, epochOf, type Instant, shiftDay, type TownTime } from "../core/index.ts"

/** In chronological order. */
export const PRAYER_NAMES = ["imsak", "gunes", "ogle", "ikindi", "aksam", "yatsi"] as const
export type PrayerName = (typeof PRAYER_NAMES)[number]

/** Each time is `HH:mm` on the town's wall clock. */
export type PrayerTimes = Record<PrayerName, string>

const clockTimeSchema = z.iso.time({ precision: -1 })

export const prayerDaySchema = z.object({
  date: daySchema,
  imsak: clockTimeSchema,
  gunes: clockTimeSchema,
  ogle: clockTimeSchema,
  ikindi: clockTimeSchema,
  aksam: clockTimeSchema,
  yatsi: clockTimeSchema,
  source: z.enum(["official", "computed"]),
})
export type PrayerDay = z.infer<typeof prayerDaySchema>

export type NextPrayer = { name: PrayerName; startsAt: Date }

/** The first time after `now`, today or tomorrow. `undefined` if `days` lacks the date it needs. */
export const getNextPrayer = (
  days: readonly PrayerDay[],
  now: Instant,
  time: TownTime,
): NextPrayer | undefined => {
  const today = time.dayOf(now)
  for (const date of [today, shiftDay(today, 1)]) {
    const day = days.find((candidate) => candidate.date === date)
    if (!day) return undefined
    for (const name of PRAYER_NAMES) {
      const startsAt = time.instantOf(date, day[name])
      if (startsAt.getTime() > epochOf(now)) return { name, startsAt }
    }
  }
  return undefined
}
