import { z } from "zod"

/** About 0.1 mm. */
const MIN_NONZERO_DEGREES = 1e-9

/** PostgreSQL raises an underflow error for arithmetic on a coordinate such as 5e-324. */
const flushToZero = (degrees: number): number =>
  Math.abs(degrees) < MIN_NONZERO_DEGREES ? 0 : degrees

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90).overwrite(flushToZero),
  lng: z.number().min(-180).max(180).overwrite(flushToZero),
})
export type Point = z.infer<typeof pointSchema>

const EARTH_RADIUS_METRES = 6_371_008.8
const RADIANS = Math.PI / 180

export const METRES_PER_DEGREE = EARTH_RADIUS_METRES * RADIANS

/** The length of a degree of longitude at `lat`, as a fraction of a degree of latitude. */
export const getLongitudeScale = (lat: number): number => Math.cos((lat * Math.PI) / 180)

/** Great-circle distance. */
export const metresBetween = (a: Point, b: Point): number => {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)))
}

/** Degrees clockwise from north, for points within one town. */
export const bearingBetween = (from: Point, to: Point): number => {
  const east = (to.lng - from.lng) * Math.cos(from.lat * RADIANS)
  return (Math.atan2(east, to.lat - from.lat) / RADIANS + 360) % 360
}
