import { randomUUID } from "node:crypto"
import { metresBetween } from "@meydan/contracts"
import type { NodeId } from "ngraph.graph"
import { aStar } from "ngraph.path"
import { pointAlong } from "../../timetable/index.ts"
import { getShapeLength } from "../geometry.ts"
import { findLink, getSpanCost, linkNodes } from "../streets/graph.ts"
import type { EdgeSpan, StreetGraph } from "../streets/model.ts"
import type { Snap } from "./snap.ts"

/** Adds a node in the middle of an edge, linked to both of the edge's junctions. */
const addTemporaryNode = (graph: StreetGraph, { edge, alongMetres }: Snap): NodeId => {
  const { id } = graph.addNode(randomUUID(), pointAlong(edge.shape, alongMetres))
  const lengthMetres = getShapeLength(edge.shape)
  linkNodes(graph, id, edge.fromId, { edge, startMetres: alongMetres, endMetres: 0 })
  linkNodes(graph, id, edge.toId, { edge, startMetres: alongMetres, endMetres: lengthMetres })
  return id
}

const getDirectedSpan = (graph: StreetGraph, fromId: NodeId, toId: NodeId): EdgeSpan => {
  const link = findLink(graph, fromId, toId)
  if (!link) throw new Error(`No street link between fromId=${fromId} and toId=${toId}`)
  const { edge, startMetres, endMetres } = link.data
  return link.fromId === fromId
    ? link.data
    : { edge, startMetres: endMetres, endMetres: startMetres }
}

/** Finds the shortest path. It is synchronous, so no other search sees its temporary nodes. */
export const findStreetPath = (graph: StreetGraph, from: Snap, to: Snap): EdgeSpan[] => {
  const fromId = addTemporaryNode(graph, from)
  const toId = addTemporaryNode(graph, to)
  try {
    if (from.edge === to.edge) {
      const span = { edge: from.edge, startMetres: from.alongMetres, endMetres: to.alongMetres }
      linkNodes(graph, fromId, toId, span)
    }
    const finder = aStar(graph, {
      distance: (_from, _to, link) => getSpanCost(link.data),
      heuristic: (a, b) => metresBetween(a.data, b.data),
    })
    // `find` lists the nodes from `toId` back to `fromId`.
    const nodes = finder.find(fromId, toId).toReversed()
    return nodes.flatMap((node, index) => {
      const next = nodes[index + 1]
      return next ? [getDirectedSpan(graph, node.id, next.id)] : []
    })
  } finally {
    graph.removeNode(fromId)
    graph.removeNode(toId)
  }
}
