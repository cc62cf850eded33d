import { metresBetween, type Point } from "@meydan/contracts"
import type { ShapePoint } from "../model.ts"
import {
  MAX_STOP_OFFSET_METRES,
  measureShape,
  type Placement,
  projectStops,
  pointAlong,
} from "../shape.ts"

/** A detour is plausible if no leg exceeds the larger of these two limits. */
const MAX_DETOUR_LEG = { metres: 1000, medianLegMultiple: 3 }

const MIN_MISLOCATED_OFFSET_METRES = 500

type Fit = { shape: ShapePoint[]; placements: Placement[]; offShapeCount: number; repair?: string }

/** Stop indexes from `start` up to, but not including, `end`. */
type StopRange = { start: number; end: number }

const isOffShape = ({ offset }: Placement): boolean => offset > MAX_STOP_OFFSET_METRES

const createFit = (points: readonly Point[], stops: readonly Point[], repair?: string): Fit => {
  const shape = measureShape(points)
  const placements = projectStops(shape, stops)
  const onShapeCount = placements.filter((placement) => !isOffShape(placement)).length
  return { shape, placements, offShapeCount: stops.length - onShapeCount, repair }
}

const findOffShapeRanges = (placements: Placement[]): StopRange[] => {
  const ranges: StopRange[] = []
  placements.forEach((placement, index) => {
    if (!isOffShape(placement)) return
    const lastRange = ranges.at(-1)
    if (lastRange?.end === index) lastRange.end += 1
    else ranges.push({ start: index, end: index + 1 })
  })
  return ranges
}

/** Stops that are far from both the shape and the adjacent stops have wrong coordinates. */
const isMislocated = (
  { start, end }: StopRange,
  stops: readonly Point[],
  placements: Placement[],
): boolean => {
  const maxOffset = Math.max(...placements.slice(start, end).map(({ offset }) => offset))
  if (maxOffset < MIN_MISLOCATED_OFFSET_METRES) return false
  const legs = stops.slice(1).map((stop, index) => metresBetween(stops[index] ?? stop, stop))
  const medianLeg = legs.toSorted((a, b) => a - b)[Math.floor((legs.length - 1) / 2)] ?? 0
  const maxLeg = Math.max(MAX_DETOUR_LEG.metres, MAX_DETOUR_LEG.medianLegMultiple * medianLeg)
  return legs.slice(Math.max(0, start - 1), end).some((leg) => leg > maxLeg)
}

/** Routes the shape through each range of two or more off-shape stops that is a plausible detour. */
const addDetours = (fit: Fit, stops: readonly Point[]): Fit => {
  const { shape, placements } = fit
  const detours = findOffShapeRanges(placements).filter(
    (range) => range.end - range.start > 1 && !isMislocated(range, stops, placements),
  )
  if (detours.length === 0) return fit
  const isOnDetour = (index: number): boolean =>
    detours.some(({ start, end }) => index >= start && index < end)
  const points = placements.flatMap(({ along }, index): Point[] => {
    if (isOnDetour(index)) return stops.slice(index, index + 1)
    const segmentEnd = isOnDetour(index + 1) ? along : (placements[index + 1]?.along ?? Infinity)
    return [
      ...(index === 0 ? shape.filter((point) => point.along < along) : []),
      pointAlong(shape, along),
      ...shape.filter((point) => point.along > along && point.along < segmentEnd),
    ]
  })
  return createFit(points, stops, "shapes that miss a stretch of their stops")
}

const selectBestFit = (points: readonly Point[], stops: readonly Point[]): Fit => {
  const forward = createFit(points, stops)
  if (forward.offShapeCount === 0) return forward
  const reversed = createFit(points.toReversed(), stops, "shapes drawn backwards")
  const best = reversed.offShapeCount < forward.offShapeCount / 2 ? reversed : forward
  return best.offShapeCount < stops.length / 2
    ? addDetours(best, stops)
    : createFit(stops, stops, "routes with no shape that fits, by joining their stops")
}

/**
 * Returns a shape that passes `stops` in order, and each stop's distance along it in `metres`.
 * Mislocated stops are spaced evenly between their neighbours, or up to the end of the shape.
 */
export const fitShape = (
  points: readonly Point[],
  stops: readonly Point[],
): { shape: ShapePoint[]; metres: number[]; repair?: string; mislocatedIndexes: number[] } => {
  const { shape, placements, repair } = selectBestFit(points, stops)
  const metres = placements.map(({ along }) => along)
  const mislocatedIndexes: number[] = []
  for (const range of findOffShapeRanges(placements)) {
    if (!isMislocated(range, stops, placements)) continue
    const fromIndex = Math.max(0, range.start - 1)
    const toIndex = Math.min(stops.length - 1, range.end)
    const fromMetres = metres[range.start - 1] ?? 0
    const toMetres = metres[range.end] ?? shape.at(-1)?.along ?? 0
    for (let index = range.start; index < range.end; index += 1) {
      const fraction = (index - fromIndex) / (toIndex - fromIndex)
      metres[index] = Math.min(toMetres, fromMetres + (toMetres - fromMetres) * fraction)
      mislocatedIndexes.push(index)
    }
  }
  return { shape, metres, repair, mislocatedIndexes }
}
