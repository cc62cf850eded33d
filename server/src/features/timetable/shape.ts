import { bearingBetween, METRES_PER_DEGREE, metresBetween, type Point } from "@meydan/contracts"
import type { ShapePoint } from "./model.ts"

export const measureShape = (points: readonly Point[]): ShapePoint[] => {
  let along = 0
  return points.map((point, index) => {
    along += metresBetween(points[index - 1] ?? point, point)
    return { lat: point.lat, lng: point.lng, along }
  })
}

/** The place `along` metres into a shape, and the way the shape runs there. */
export const pointAlong = (
  shape: readonly ShapePoint[],
  along: number,
): Point & { bearing: number } => {
  let [low, high] = [0, shape.length - 1]
  while (high - low > 1) {
    const middle = (low + high) >> 1
    if ((shape[middle]?.along ?? 0) <= along) low = middle
    else high = middle
  }
  const [from, to] = [shape[low], shape[high]]
  if (!from || !to) throw new RangeError("A shape has no points")
  const share = Math.min(1, Math.max(0, (along - from.along) / (to.along - from.along || 1)))
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
    bearing: bearingBetween(from, to),
  }
}

/** `offset` is how many metres the stop stands from the shape. */
export type Placement = { along: number; offset: number }

/** The point of a segment nearest to `stop`, no earlier than `notBefore` metres along the shape. */
const project = (stop: Point, from: ShapePoint, to: ShapePoint, notBefore: number): Placement => {
  const squeeze = Math.cos((stop.lat * Math.PI) / 180)
  const east = (to.lng - from.lng) * squeeze
  const north = to.lat - from.lat
  const x = (stop.lng - from.lng) * squeeze
  const y = stop.lat - from.lat
  const length = to.along - from.along
  const nearest = (x * east + y * north) / (east ** 2 + north ** 2 || 1)
  const share = Math.min(1, Math.max(0, nearest, (notBefore - from.along) / (length || 1)))
  return {
    along: Math.max(notBefore, from.along + share * length),
    offset: Math.sqrt((x - share * east) ** 2 + (y - share * north) ** 2) * METRES_PER_DEGREE,
  }
}

type Chain = { last: Placement; cost: number; before?: Chain }

/** A stop further than this from a shape is not on it. */
export const MAX_STOP_OFFSET_METRES = 150
const OUTLIER_WEIGHT = 0.1

/** Offset beyond the limit has a low weight, so that outliers do not displace adjacent stops. */
const getPlacementCost = ({ offset }: Placement): number =>
  offset - (1 - OUTLIER_WEIGHT) * Math.max(0, offset - MAX_STOP_OFFSET_METRES)

const extendChain = (before: Chain | undefined, last: Placement): Chain => ({
  last,
  before,
  cost: (before?.cost ?? 0) + getPlacementCost(last),
})

const selectCheaperChain = (a: Chain | undefined, b: Chain | undefined): Chain | undefined =>
  a && (!b || a.cost <= b.cost) ? a : b

/**
 * Projects `stops` onto `shape`, in order, with the least total offset. Each stop's nearest point
 * would put some on the wrong pass of a loop, or of a street that is driven out and back.
 */
export const projectStops = (
  shape: readonly ShapePoint[],
  stops: readonly Point[],
): Placement[] => {
  const segments = shape.slice(1).map((to, index) => ({ from: shape[index] ?? to, to }))
  // For each segment, the best placing of the stops so far that ends on it.
  let chains: (Chain | undefined)[] = []
  for (const stop of stops) {
    let bestChain: Chain | undefined
    chains = segments.map(({ from, to }, index) => {
      const currentChain = chains[index]
      const advancedChain = bestChain && extendChain(bestChain, project(stop, from, to, 0))
      bestChain = selectCheaperChain(bestChain, currentChain)
      if (bestChain !== currentChain) return advancedChain
      return selectCheaperChain(
        advancedChain,
        extendChain(currentChain, project(stop, from, to, currentChain?.last.along ?? 0)),
      )
    })
  }
  const placements: Placement[] = []
  for (let chain = chains.reduce(selectCheaperChain, undefined); chain; chain = chain.before) {
    placements.push(chain.last)
  }
  return placements.reverse()
}
