import type { Point } from "@meydan/contracts"
import type { ShapePoint } from "../model.ts"
import { measureShape, placeStops } from "../shape.ts"

const NEAR_METRES = 150
const SHARE_THAT_MUST_BE_NEAR = 0.8

/** `metres` is each stop's distance along `shape`. */
export type FittedShape = { shape: ShapePoint[]; metres: number[]; repair?: string }

const tryShape = (points: readonly Point[], stops: readonly Point[]): FittedShape | undefined => {
  const shape = measureShape(points)
  const placements = placeStops(shape, stops)
  const near = placements.filter(({ offset }) => offset <= NEAR_METRES)
  if (near.length < stops.length * SHARE_THAT_MUST_BE_NEAR) return undefined
  return { shape, metres: placements.map(({ along }) => along) }
}

/** The drawn shape if it passes the stops in order, either way round; or else straight lines. */
export const fitShape = (drawn: readonly Point[], stops: readonly Point[]): FittedShape => {
  const forwards = tryShape(drawn, stops)
  if (forwards) return forwards
  const backwards = tryShape(drawn.toReversed(), stops)
  if (backwards) return { ...backwards, repair: "shapes drawn backwards" }
  const shape = measureShape(stops)
  return {
    shape,
    metres: shape.map(({ along }) => along),
    repair: "routes with no shape that fits, by joining their stops",
  }
}
