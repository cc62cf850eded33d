import type { ErrorTable } from "../core/errors.ts"

export const transitErrors = {
  bus_feed_down: {
    status: 503,
    tr: "Canlı veri alınamıyor.",
    en: "Live data unavailable.",
  },
  not_in_timetable: {
    status: 400,
    tr: "Tarifede böyle bir hat ya da durak yok: {id}",
    en: "The timetable has no such line or stop: {id}",
  },
} as const satisfies ErrorTable
