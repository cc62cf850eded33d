import { memoizeByObject } from "../../../core/memoize.ts"
import { clamp } from "../../../core/math.ts"
import type { Pattern } from "../../timetable/index.ts"
import { findLowerBound } from "../math.ts"
import { STOP_RADIUS_METRES } from "./pattern-position.ts"

/** The unit of travel time: the zone around a stop, or the road from there to the next zone. */
export type Segment = {
  kind: "stop" | "road"
  /** Index in the pattern's segments. */
  index: number
  /** Index of the stop that the segment surrounds or starts from. */
  stopIndex: number
  startAlong: number
  endAlong: number
  /** Model store keys. They use stop ids, so lines share records and an import preserves them. */
  travelTimeKey: string
  holdingKey: string
}

const buildSegments = ({ stops }: Pattern): Segment[] =>
  stops.flatMap(({ stop, along }, stopIndex): Segment[] => {
    const next = stops[stopIndex + 1]
    if (!next) return []
    const stopPair = JSON.stringify([stop.id, next.stop.id])
    const holdingKey = `holding:stop:${stop.id}`
    const roadEnd = next.along - STOP_RADIUS_METRES
    const roadStart = Math.min(along + STOP_RADIUS_METRES, roadEnd)
    return [
      {
        kind: "stop",
        index: 2 * stopIndex,
        stopIndex,
        startAlong: along - STOP_RADIUS_METRES,
        endAlong: roadStart,
        travelTimeKey: `travel-time:stop:${stopPair}`,
        holdingKey,
      },
      {
        kind: "road",
        index: 2 * stopIndex + 1,
        stopIndex,
        startAlong: roadStart,
        endAlong: roadEnd,
        travelTimeKey: `travel-time:road:${stopPair}`,
        holdingKey,
      },
    ]
  })

/** Contiguous segments from the arrival at the first stop to the arrival at the last. */
export const getSegments = memoizeByObject(buildSegments)

/** Index of the first segment that a bus at `along` has not left, or the segment count. */
export const getSegmentIndex = (pattern: Pattern, along: number): number =>
  findLowerBound(getSegments(pattern), ({ endAlong }) => endAlong > along)

/** The fraction of the segment that lies before `along`, from 0 to 1. */
export const getCompletedFraction = ({ startAlong, endAlong }: Segment, along: number): number =>
  along >= endAlong ? 1 : clamp((along - startAlong) / (endAlong - startAlong), 0, 1)
