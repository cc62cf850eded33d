import createGraph, { type Link, type NodeId } from "ngraph.graph"
import { eachInSlices } from "../../../core/slices.ts"
import { getShapeLength } from "../geometry.ts"
import { buildSpatialIndex, EMPTY_SPATIAL_INDEX } from "../spatial-index.ts"
import { FERRY_WAIT_SECONDS, WALKING_METRES_PER_SECOND } from "../rules.ts"
import type { EdgeSpan, StreetEdge, StreetGraph, StreetNetwork } from "./model.ts"

const FERRY_PENALTY_METRES = FERRY_WAIT_SECONDS * WALKING_METRES_PER_SECOND

/** What a town has before its first import. */
export const EMPTY_STREET_NETWORK: StreetNetwork = {
  version: "",
  attribution: null,
  edges: [],
  graph: createGraph(),
  edgeIndex: EMPTY_SPATIAL_INDEX,
}

/** The weight that searches minimise, in metres. */
export const getSpanCost = ({ edge, startMetres, endMetres }: EdgeSpan): number =>
  Math.abs(endMetres - startMetres) + (edge.kind === "ferry" ? FERRY_PENALTY_METRES : 0)

export const findLink = (graph: StreetGraph, a: NodeId, b: NodeId): Link<EdgeSpan> | undefined =>
  graph.getLink(a, b) ?? graph.getLink(b, a)

/** Keeps only the cheapest link between two nodes, so that a node sequence identifies a path. */
export const linkNodes = (
  graph: StreetGraph,
  fromId: NodeId,
  toId: NodeId,
  span: EdgeSpan,
): void => {
  const existing = findLink(graph, fromId, toId)
  if (existing && getSpanCost(existing.data) <= getSpanCost(span)) return
  if (existing) graph.removeLink(existing)
  graph.addLink(fromId, toId, span)
}

export const buildStreetGraph = async (edges: readonly StreetEdge[]): Promise<StreetGraph> => {
  const graph: StreetGraph = createGraph()
  await eachInSlices(edges, (edge) => {
    const { fromId, toId, shape } = edge
    graph.addNode(fromId, shape[0])
    graph.addNode(toId, shape.at(-1))
    linkNodes(graph, fromId, toId, { edge, startMetres: 0, endMetres: getShapeLength(shape) })
  })
  return graph
}

/** Adds the graph and the spatial index, yielding to the event loop as it goes. */
export const indexStreetNetwork = async (
  source: Pick<StreetNetwork, "version" | "attribution" | "edges">,
): Promise<StreetNetwork> => ({
  ...source,
  graph: await buildStreetGraph(source.edges),
  edgeIndex: await buildSpatialIndex(
    source.edges.filter(({ kind }) => kind !== "ferry"),
    ({ shape }) => shape,
  ),
})
