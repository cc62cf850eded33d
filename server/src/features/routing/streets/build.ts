import { randomUUID } from "node:crypto"
import type { NodeId } from "ngraph.graph"
import { measureShape } from "../../timetable/index.ts"
import { getShapeLength } from "../geometry.ts"
import { buildStreetGraph, indexStreetNetwork } from "./graph.ts"
import type { StreetEdge, StreetGraph, StreetNetwork, StreetNode, StreetWay } from "./model.ts"

/** Numbers the nodes where ways meet or end. Small integers are faster graph keys than OSM ids. */
const indexJunctions = (ways: readonly StreetWay[]): Map<NodeId, number> => {
  const visitedIds = new Set<NodeId>()
  const junctionIds = new Set<NodeId>()
  for (const { nodes } of ways) {
    nodes.forEach(({ id }, index) => {
      const isEnd = index === 0 || index === nodes.length - 1
      if (isEnd || visitedIds.has(id)) junctionIds.add(id)
      visitedIds.add(id)
    })
  }
  return new Map([...junctionIds].map((id, index) => [id, index]))
}

const splitAtJunctions = (ways: readonly StreetWay[]): StreetEdge[] => {
  const junctions = indexJunctions(ways)
  const edges: StreetEdge[] = []
  for (const { name, kind, nodes } of ways) {
    let fromId: number | undefined
    let points: StreetNode[] = []
    for (const node of nodes) {
      points.push(node)
      const toId = junctions.get(node.id)
      if (toId === undefined) continue
      if (fromId !== undefined) {
        edges.push({ fromId, toId, name, kind, shape: measureShape(points) })
      }
      fromId = toId
      points = [node]
    }
  }
  return edges
}

const findComponent = (graph: StreetGraph, startId: NodeId): Set<NodeId> => {
  const component = new Set([startId])
  // Iterating a Set also visits the ids added meanwhile, which makes this a breadth-first search.
  for (const id of component) graph.forEachLinkedNode(id, (node) => void component.add(node.id))
  return component
}

const findLargestComponent = (graph: StreetGraph): Set<NodeId> => {
  const visitedIds = new Set<NodeId>()
  let largest = new Set<NodeId>()
  graph.forEachNode((node) => {
    if (visitedIds.has(node.id)) return
    const component = findComponent(graph, node.id)
    for (const id of component) visitedIds.add(id)
    if (component.size > largest.size) largest = component
  })
  return largest
}

const sumLengths = (edges: readonly StreetEdge[]): number =>
  edges.reduce((sum, { shape }) => sum + getShapeLength(shape), 0)

/** Keeps only the largest connected component, so that no point snaps to an isolated path. */
export const buildStreetNetwork = async (
  ways: readonly StreetWay[],
  attribution: string | null,
): Promise<{ network: StreetNetwork; connectedMetres: number; skippedMetres: number }> => {
  const allEdges = splitAtJunctions(ways)
  const component = findLargestComponent(await buildStreetGraph(allEdges))
  const edges = allEdges.filter(({ fromId }) => component.has(fromId))
  const connectedMetres = sumLengths(edges)
  return {
    network: await indexStreetNetwork({ version: randomUUID(), attribution, edges }),
    connectedMetres,
    skippedMetres: sumLengths(allEdges) - connectedMetres,
  }
}
