import { z } from "zod"
import { daySchema, instantSchema } from "../core/index.ts"
import { busFeedStateSchema } from "./vehicles.ts"

export const TIMETABLE_WARNING_DAYS = 14

const busFeedProblemSchema = z.enum(["unreachable", "unreadable", "frozen", "empty"])
export type BusFeedProblem = z.infer<typeof busFeedProblemSchema>

/** `GET /buses/health`, for staff. */
export const busFeedHealthSchema = z.object({
  feed: busFeedStateSchema,
  problem: busFeedProblemSchema.nullable(),
  lastReadAt: instantSchema.nullable(),
  newestPositionAt: instantSchema.nullable(),
  busesSeen: z.number(),
  /** Buses on the map that give no arrivals: off their line, or on no known line. */
  busesUnmatched: z.number(),
  entriesDropped: z.number(),
  /** Lines that the feed names and the timetable lacks. */
  unknownLines: z.array(z.string()),
  timetable: z
    .object({
      lines: z.number(),
      stops: z.number(),
      lastDay: daySchema.nullable(),
      /** 0 on the last day, and negative after it. */
      daysLeft: z.number().nullable(),
    })
    .nullable(),
  /** Over the last seven days; null until a prediction has been checked. Shares are per cent. */
  accuracy: z
    .object({
      score: z.number(),
      meanErrorSeconds: z.number(),
      checked: z.number(),
      horizons: z.array(
        z.object({ fromMinutes: z.number(), toMinutes: z.number(), share: z.number().nullable() }),
      ),
    })
    .nullable(),
})
export type BusFeedHealth = z.infer<typeof busFeedHealthSchema>
