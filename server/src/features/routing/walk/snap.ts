import type { Point } from "@meydan/contracts"
import { placeStops } from "../../timetable/index.ts"
import { MAX_SNAP_METRES } from "../rules.ts"
import type { StreetEdge, StreetNetwork } from "../streets/model.ts"

/** Most points are beside a street, so a small radius is tried first. */
const FIRST_RADIUS_METRES = 50

/** The nearest position on a street: `alongMetres` along `edge`, `offsetMetres` from the point. */
export type Snap = { edge: StreetEdge; alongMetres: number; offsetMetres: number }

/** `snap` is undefined when no street is within `MAX_SNAP_METRES`. */
export type SnappedPoint = { point: Point; snap: Snap | undefined }

const findSnap = (streets: StreetNetwork, point: Point, radiusMetres: number): Snap | undefined => {
  let nearest: Snap | undefined
  for (const edge of streets.findEdgesNear(point, radiusMetres)) {
    const [placement] = placeStops(edge.shape, [point])
    if (placement && placement.offset < (nearest?.offsetMetres ?? radiusMetres)) {
      nearest = { edge, alongMetres: placement.along, offsetMetres: placement.offset }
    }
  }
  return nearest
}

export const snapPoint = (streets: StreetNetwork, point: Point): SnappedPoint => ({
  point,
  snap: findSnap(streets, point, FIRST_RADIUS_METRES) ?? findSnap(streets, point, MAX_SNAP_METRES),
})
