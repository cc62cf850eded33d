import type { Point } from "@meydan/contracts"
import type { ShapePoint } from "../model.ts"
import { measureShape, type Placement, placeStops, pointAlong } from "../shape.ts"

const NEAR_METRES = 150

type Fit = { shape: ShapePoint[]; placements: Placement[]; misses: number; repair?: string }

const isFar = (placement: Placement | undefined): boolean => (placement?.offset ?? 0) > NEAR_METRES

const fitOf = (points: readonly Point[], stops: readonly Point[], repair?: string): Fit => {
  const shape = measureShape(points)
  const placements = placeStops(shape, stops)
  const misses = stops.length - placements.filter((placement) => !isFar(placement)).length
  return { shape, placements, misses, repair }
}

/** One far stop is likelier misplaced itself. Several in a row are a stretch that the shape lacks. */
const leadThroughMissedStops = (fit: Fit, stops: readonly Point[]): Fit => {
  const { shape, placements } = fit
  const missed = placements.map(
    (placement, at) => isFar(placement) && (isFar(placements[at - 1]) || isFar(placements[at + 1])),
  )
  if (!missed.includes(true)) return fit
  const points = placements.flatMap(({ along }, at): Point[] => {
    if (missed[at]) return stops.slice(at, at + 1)
    const until = missed[at + 1] ? along : (placements[at + 1]?.along ?? along)
    return [
      pointAlong(shape, along),
      ...shape.filter((point) => point.along > along && point.along < until),
    ]
  })
  return fitOf(points, stops, "shapes that miss a stretch of their stops")
}

const bestFit = (drawn: readonly Point[], stops: readonly Point[]): Fit => {
  const forwards = fitOf(drawn, stops)
  if (forwards.misses === 0) return forwards
  const backwards = fitOf(drawn.toReversed(), stops, "shapes drawn backwards")
  const better = backwards.misses < forwards.misses / 2 ? backwards : forwards
  return better.misses < stops.length / 2
    ? leadThroughMissedStops(better, stops)
    : fitOf(stops, stops, "routes with no shape that fits, by joining their stops")
}

/** A shape that passes the stops in order, and each stop's distance along it in `metres`. */
export const fitShape = (
  drawn: readonly Point[],
  stops: readonly Point[],
): { shape: ShapePoint[]; metres: number[]; repair?: string } => {
  const { shape, placements, repair } = bestFit(drawn, stops)
  return { shape, metres: placements.map(({ along }) => along), repair }
}
