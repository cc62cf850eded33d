import { z } from "zod"
import {
  instantSchema,
  type Point,
  pointSchema,
  queryInstantSchema,
  saying,
} from "../core/index.ts"
import { lineBadgeSchema } from "../transit/index.ts"

const LAT_LNG_PATTERN = /^\s*(-?\d+(?:\.\d+)?)\s*,\s*(-?\d+(?:\.\d+)?)\s*$/

/** Parses `lat,lng`. Returns `undefined` for any other text, or for coordinates out of range. */
export const parseLatLng = (text: string): Point | undefined => {
  const [, lat, lng] = LAT_LNG_PATTERN.exec(text) ?? []
  return pointSchema.safeParse({ lat: Number(lat), lng: Number(lng) }).data
}

/** Formats a point as `lat,lng`, to about a metre. */
export const formatLatLng = ({ lat, lng }: Point): string => `${lat.toFixed(5)},${lng.toFixed(5)}`

const latLngSchema = z
  .string()
  .transform((text, context) => {
    const point = parseLatLng(text)
    if (point) return point
    context.addIssue({
      code: "custom",
      ...saying({ tr: "Konumu enlem,boylam biçiminde yazın.", en: "Give the point as lat,lng." }),
    })
    return z.NEVER
  })
  .meta({ example: "40.1467,26.4086" })

const travelModeSchema = z.enum(["walk", "bus"])
export type TravelMode = z.infer<typeof travelModeSchema>

/** The query of `GET /route`. `at` is the earliest time to set off, and defaults to now. */
export const routeQuerySchema = z.object({
  from: latLngSchema,
  to: latLngSchema,
  mode: travelModeSchema.default("walk"),
  at: queryInstantSchema.optional(),
})
export type RouteQuery = z.infer<typeof routeQuerySchema>

const turnSchema = z.enum(["straight", "slight_left", "left", "slight_right", "right", "u_turn"])
export type Turn = z.infer<typeof turnSchema>

const baseStepSchema = z.object({
  /** One sentence in the caller's language. */
  instruction: z.string(),
  distanceMetres: z.number(),
  durationSeconds: z.number(),
  /** An encoded polyline with five decimals. `alight` and `arrive` steps have a single point. */
  polyline: z.string(),
})

const stopStepSchema = baseStepSchema.extend({
  stopId: z.string(),
  stopName: z.string(),
  /** The timetable's departure (`board`) or arrival (`alight`) at the stop. */
  time: instantSchema,
  lineId: z.string(),
  line: lineBadgeSchema,
})

const routeStepSchema = z.discriminatedUnion("kind", [
  baseStepSchema.extend({
    kind: z.literal("walk"),
    /** `null` on the first step of a walk, and on an estimate. */
    turn: turnSchema.nullable(),
    streetName: z.string().nullable(),
    /** Whether the step is a straight line, for lack of streets. */
    estimated: z.boolean(),
  }),
  baseStepSchema.extend({ kind: z.literal("ferry") }),
  /** Covers the whole ride. */
  stopStepSchema.extend({ kind: z.literal("board"), headsign: z.string(), stopCount: z.number() }),
  stopStepSchema.extend({ kind: z.literal("alight") }),
  baseStepSchema.extend({ kind: z.literal("arrive") }),
])
export type RouteStep = z.infer<typeof routeStepSchema>

const itinerarySchema = z.object({
  mode: travelModeSchema,
  /** From the requested time to `arrivesAt`, so it includes the wait for the first bus. */
  durationSeconds: z.number(),
  /** The latest time to set off. */
  departsAt: instantSchema,
  arrivesAt: instantSchema,
  distanceMetres: z.number(),
  /** An encoded polyline with five decimals. */
  polyline: z.string(),
  steps: z.array(routeStepSchema),
  /** Whether any step is a straight-line estimate. */
  estimated: z.boolean(),
  /** The credit for the street data, which must be shown with the route. */
  attribution: z.string().nullable(),
})
export type Itinerary = z.infer<typeof itinerarySchema>

/** `GET /route`: the earliest arrival. Each alternative arrives later, with fewer transfers. */
export const routePlanSchema = itinerarySchema.extend({ alternatives: z.array(itinerarySchema) })
export type RoutePlan = z.infer<typeof routePlanSchema>
