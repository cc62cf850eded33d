import type { Routes } from "navigation/route"

export type DailyParams = {
  Pharmacies: undefined
  PrayerTimes: undefined
}

export const dailyRoutes: Routes<DailyParams> = {}
