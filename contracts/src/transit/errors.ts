import type { ErrorTable } from "../core/errors.ts"

export const transitErrors = {
  bus_feed_down: {
    status: 503,
    tr: "Canlı veri alınamıyor.",
    en: "Live data unavailable.",
  },
} as const satisfies ErrorTable
