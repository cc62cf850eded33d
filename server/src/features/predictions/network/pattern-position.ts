import { metresBetween } from "@meydan/contracts"
import type { Pattern } from "../../timetable/index.ts"
import { findLowerBound } from "../math.ts"

// `along` is a position in metres from the start of the pattern's shape.

/** A bus is at a stop from this distance before it to this distance after it. */
export const STOP_RADIUS_METRES = 25
/** Buses lay over anywhere within this distance of the first or last stop. */
const TERMINUS_RADIUS_METRES = 150
/** The largest distance between a loop's first and last stop, as a fraction of its length. */
const MAX_LOOP_GAP_FRACTION = 0.15

const getMetresFromStart = ({ stops }: Pattern, along: number): number =>
  along - (stops[0]?.along ?? 0)

export const getMetresToEnd = ({ stops }: Pattern, along: number): number =>
  (stops.at(-1)?.along ?? 0) - along

export const isNearStart = (pattern: Pattern, along: number): boolean =>
  getMetresFromStart(pattern, along) <= TERMINUS_RADIUS_METRES

export const isNearEnd = (pattern: Pattern, along: number): boolean =>
  getMetresToEnd(pattern, along) <= TERMINUS_RADIUS_METRES

export const isAtLastStop = (pattern: Pattern, along: number): boolean =>
  getMetresToEnd(pattern, along) <= STOP_RADIUS_METRES

export const isPastHalfway = (pattern: Pattern, along: number): boolean =>
  getMetresFromStart(pattern, along) > getMetresToEnd(pattern, along)

export const isLoop = ({ stops }: Pattern): boolean => {
  const first = stops[0]
  const last = stops.at(-1)
  if (!first || !last) return false
  return metresBetween(first.stop, last.stop) <= MAX_LOOP_GAP_FRACTION * (last.along - first.along)
}

/** Index of the first stop that a bus at `along` has not left, or `stops.length`. */
export const getNextStopIndex = ({ stops }: Pattern, along: number): number =>
  findLowerBound(stops, (stop) => stop.along + STOP_RADIUS_METRES > along)
