import { metresBetween } from "@meydan/contracts"
import type { NodeId } from "ngraph.graph"
import TinyQueue from "tinyqueue"
import { getShapeLength } from "../geometry.ts"
import { DETOUR_FACTOR } from "../rules.ts"
import { getSpanCost } from "../streets/graph.ts"
import type { StreetGraph } from "../streets/model.ts"
import { isOffStreet, type Snap, type SnappedPoint } from "./snap.ts"

const ADJACENT_METRES = 20

type JunctionDistance = { id: NodeId; metres: number }

/** The distance from a snapped point to each end of its edge. */
const getEdgeEnds = ({ edge, alongMetres, offsetMetres }: Snap): JunctionDistance[] => [
  { id: edge.fromId, metres: offsetMetres + alongMetres },
  { id: edge.toId, metres: offsetMetres + getShapeLength(edge.shape) - alongMetres },
]

/** Dijkstra's algorithm, cut off at `maxMetres`. ngraph.path has no one-to-many search. */
const measureJunctions = (
  graph: StreetGraph,
  origin: Snap,
  maxMetres: number,
): Map<NodeId, number> => {
  const distances = new Map<NodeId, number>()
  const queue = new TinyQueue(getEdgeEnds(origin), (a, b) => a.metres - b.metres)
  for (let next = queue.pop(); next && next.metres <= maxMetres; next = queue.pop()) {
    const { id, metres } = next
    if (distances.has(id)) continue
    distances.set(id, metres)
    graph.forEachLinkedNode(id, (node, link) => {
      queue.push({ id: node.id, metres: metres + getSpanCost(link.data) })
    })
  }
  return distances
}

export const isAdjacent = (from: SnappedPoint, to: SnappedPoint): boolean =>
  metresBetween(from.point, to.point) < ADJACENT_METRES

/**
 * Returns where a walk joins and leaves the streets. Returns `undefined` when it is a straight line:
 * an end has no street near it, or the ends are nearer to each other than to the streets.
 */
export const getStreetEnds = (
  from: SnappedPoint,
  to: SnappedPoint,
): { entry: Snap; exit: Snap } | undefined => {
  const [entry, exit] = [from.snap, to.snap]
  if (!entry || !exit || isAdjacent(from, to)) return undefined
  const isDetour = entry.offsetMetres + exit.offsetMetres >= metresBetween(from.point, to.point)
  return isDetour && (isOffStreet(entry) || isOffStreet(exit)) ? undefined : { entry, exit }
}

export const estimateWalkMetres = (from: SnappedPoint, to: SnappedPoint): number =>
  metresBetween(from.point, to.point) * DETOUR_FACTOR

/** Returns the targets within a walk of `maxMetres` from `origin`, each with its distance. */
export const measureWalks = <Target extends SnappedPoint>(
  graph: StreetGraph,
  origin: SnappedPoint,
  targets: readonly Target[],
  maxMetres: number,
): { target: Target; metres: number }[] => {
  const junctions = origin.snap && measureJunctions(graph, origin.snap, maxMetres)

  const measureWalk = (target: Target): number => {
    const ends = getStreetEnds(origin, target)
    if (!ends) return estimateWalkMetres(origin, target)
    const { entry, exit } = ends
    const candidates = getEdgeEnds(exit).map(
      ({ id, metres }) => (junctions?.get(id) ?? Infinity) + metres,
    )
    if (entry.edge === exit.edge) {
      const edgeMetres = Math.abs(exit.alongMetres - entry.alongMetres)
      candidates.push(entry.offsetMetres + edgeMetres + exit.offsetMetres)
    }
    return Math.min(...candidates)
  }

  return targets
    .map((target) => ({ target, metres: measureWalk(target) }))
    .filter(({ metres }) => metres <= maxMetres)
}
