import { z } from "zod"
import { daySchema, epochOf, type Instant, instantSchema, SECOND } from "../core/index.ts"
import { directionSchema } from "./network.ts"

export const BUS_REFRESH_INTERVAL = 15 * SECOND

const STALE_AFTER = 120 * SECOND
const GONE_AFTER = 300 * SECOND

/** A stale bus is drawn grey, and one that is gone is not drawn. */
export const freshnessOf = (positionAt: Instant, now: Instant): "fresh" | "stale" | "gone" => {
  const age = epochOf(now) - epochOf(positionAt)
  if (age > GONE_AFTER) return "gone"
  return age > STALE_AFTER ? "stale" : "fresh"
}

/** `GET /buses/vehicles` lists these. It answers 503 while the feed is down, or there is none. */
export const vehicleSchema = z.object({
  vehicleId: z.string(),
  /** As the feed wrote it when the timetable has no such line, and null when it names none. */
  lineId: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  bearing: z.number().nullable(),
  timestamp: instantSchema,
  /** Set once the bus is matched to its line. */
  direction: directionSchema.optional(),
  /** Where it is among that direction's stops: 2.5 is halfway from the third to the fourth. */
  ladderPosition: z.number().optional(),
})
export type Vehicle = z.infer<typeof vehicleSchema>

/** `GET /buses/vehicles/{id}`; 404 once the bus is gone. */
export const vehicleDetailSchema = vehicleSchema.extend({
  headsign: z.string().nullable(),
  nextStops: z.array(z.object({ stopId: z.string(), name: z.string(), arrivesAt: instantSchema })),
})
export type VehicleDetail = z.infer<typeof vehicleDetailSchema>

/** `none`: the town has no feed. `idle`: it works, and no bus is running. `down`: the banner. */
export const busFeedStateSchema = z.enum(["none", "live", "idle", "down"])
export type BusFeedState = z.infer<typeof busFeedStateSchema>

/** `GET /buses/status` */
export const busStatusSchema = z.object({
  feed: busFeedStateSchema,
  /** The next trip to start. Set only while no bus is seen and none is timetabled to be out. */
  firstDeparture: z.object({ at: instantSchema, lineId: z.string() }).nullable(),
  /** Null before the first import. */
  timetable: z
    .object({
      /** Changes with each import: time to fetch lines and stops again. */
      version: z.string(),
      lastDay: daySchema.nullable(),
      outOfDate: z.boolean(),
    })
    .nullable(),
})
export type BusStatus = z.infer<typeof busStatusSchema>
