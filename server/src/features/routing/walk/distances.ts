import { metresBetween } from "@meydan/contracts"
import type { NodeId } from "ngraph.graph"
import TinyQueue from "tinyqueue"
import { getShapeLength } from "../geometry.ts"
import { DETOUR_FACTOR } from "../rules.ts"
import { getSpanCost } from "../streets/graph.ts"
import type { StreetGraph } from "../streets/model.ts"
import type { Snap, SnappedPoint } from "./snap.ts"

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

/** Points this close are walked between directly, without a detour to the street and back. */
export const isAdjacent = (from: SnappedPoint, to: SnappedPoint): boolean =>
  metresBetween(from.point, to.point) < ADJACENT_METRES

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
    const [from, to] = [origin.snap, target.snap]
    if (!from || !to || isAdjacent(origin, target)) return estimateWalkMetres(origin, target)
    const candidates = getEdgeEnds(to).map(
      ({ id, metres }) => (junctions?.get(id) ?? Infinity) + metres,
    )
    if (from.edge === to.edge) {
      const edgeMetres = Math.abs(to.alongMetres - from.alongMetres)
      candidates.push(from.offsetMetres + edgeMetres + to.offsetMetres)
    }
    return Math.min(...candidates)
  }

  return targets
    .map((target) => ({ target, metres: measureWalk(target) }))
    .filter(({ metres }) => metres <= maxMetres)
}
