import type { Point } from "@meydan/contracts"
import { projectStops } from "../../timetable/index.ts"
import { MAX_SNAP_METRES, OFF_STREET_METRES } from "../rules.ts"
import type { StreetEdge, StreetNetwork } from "../streets/model.ts"

/** The number of edges, nearest by bounding box, whose exact distance is measured. */
const CANDIDATE_COUNT = 24

/** The nearest position on a street: `alongMetres` along `edge`, `offsetMetres` from the point. */
export type Snap = { edge: StreetEdge; alongMetres: number; offsetMetres: number }

/** `snap` is undefined when no street is within `MAX_SNAP_METRES`. */
export type SnappedPoint = { point: Point; snap: Snap | undefined }

export const snapPoint = (streets: StreetNetwork, point: Point): SnappedPoint => {
  let snap: Snap | undefined
  for (const edge of streets.edgeIndex.findNearest(point, CANDIDATE_COUNT)) {
    const [placement] = projectStops(edge.shape, [point])
    if (placement && placement.offset < (snap?.offsetMetres ?? MAX_SNAP_METRES)) {
      snap = { edge, alongMetres: placement.along, offsetMetres: placement.offset }
    }
  }
  return { point, snap }
}

export const isOffStreet = ({ offsetMetres }: Snap): boolean => offsetMetres > OFF_STREET_METRES
