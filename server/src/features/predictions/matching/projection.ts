import { bearingBetween, getLongitudeScale, METRES_PER_DEGREE, type Point } from "@meydan/contracts"
import { clamp } from "../../../core/math.ts"
import type { Pattern } from "../../timetable/index.ts"
import { findLowerBound } from "../math.ts"

/** A bus further than this from a shape is off route. */
const SEARCH_RADIUS_METRES = 300
/** Without shape geometry, the road may deviate from an edge by this fraction of its length. */
const STRAIGHT_EDGE_DEVIATION = 0.4

/** A point's projection onto a shape. `bearing` is the shape's direction there. */
export type Projection = { along: number; offsetMetres: number; bearing: number }

/** False if the shape is only straight lines between the stops. */
export const hasShapeGeometry = ({ shape, stops }: Pattern): boolean => shape.length > stops.length

/** Returns each local minimum of the distance from `point` to the shape, within the search radius. */
export const projectOntoShape = (pattern: Pattern, point: Point): Projection[] => {
  const { shape } = pattern
  const hasGeometry = hasShapeGeometry(pattern)
  const shapeLength = shape.at(-1)?.along
  const metresPerDegreeLng = METRES_PER_DEGREE * getLongitudeScale(point.lat)
  const projections: Projection[] = []
  let wasDistanceFalling = true

  for (let index = 1; index < shape.length; index++) {
    const start = shape[index - 1]
    const end = shape[index]
    if (!start || !end || end.along === start.along) continue
    const edgeX = (end.lng - start.lng) * metresPerDegreeLng
    const edgeY = (end.lat - start.lat) * METRES_PER_DEGREE
    const x = (point.lng - start.lng) * metresPerDegreeLng
    const y = (point.lat - start.lat) * METRES_PER_DEGREE
    const fraction = clamp((x * edgeX + y * edgeY) / (edgeX ** 2 + edgeY ** 2), 0, 1)
    const offsetMetres = Math.sqrt((x - fraction * edgeX) ** 2 + (y - fraction * edgeY) ** 2)
    const edgeLength = end.along - start.along
    const along = start.along + fraction * edgeLength
    const radius = hasGeometry
      ? SEARCH_RADIUS_METRES
      : Math.max(SEARCH_RADIUS_METRES, STRAIGHT_EDGE_DEVIATION * edgeLength)

    const isDistanceFalling = fraction === 1 && end.along !== shapeLength
    const isLocalMinimum = !isDistanceFalling && (fraction > 0 || wasDistanceFalling)
    if (isLocalMinimum && offsetMetres <= radius) {
      projections.push({ along, offsetMetres, bearing: bearingBetween(start, end) })
    }
    wasDistanceFalling = isDistanceFalling
    if (hasGeometry && offsetMetres - radius > edgeLength) {
      // By the triangle inequality, the next `offsetMetres - radius` of the shape is out of range.
      const skipToAlong = along + offsetMetres - radius
      index = Math.max(index, findLowerBound(shape, (next) => next.along >= skipToAlong) - 1)
    }
  }
  return projections
}
