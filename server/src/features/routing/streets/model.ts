import type { Point } from "@meydan/contracts"
import type { Graph, NodeId } from "ngraph.graph"
import type { ShapePoint } from "../../timetable/index.ts"
import type { SpatialIndex } from "../spatial-index.ts"

export type StreetKind = "avenue" | "street" | "path" | "steps" | "ferry"

export type StreetNode = Point & { id: NodeId }

/** A street as imported. Ways that share a node id meet there. `name` may be empty. */
export type StreetWay = { name: string; kind: StreetKind; nodes: StreetNode[] }

/** The part of a way between two junctions, walkable in both directions. */
export type StreetEdge = {
  fromId: NodeId
  toId: NodeId
  name: string
  kind: StreetKind
  shape: ShapePoint[]
}

/** A part of an edge, in metres along it. It runs backwards when `startMetres > endMetres`. */
export type EdgeSpan = { edge: StreetEdge; startMetres: number; endMetres: number }

/** Nodes are junctions. A link's span runs from the link's `fromId` to its `toId`. */
export type StreetGraph = Graph<Point, EdgeSpan>

export type StreetNetwork = {
  version: string
  attribution: string | null
  /** One connected component, so a path exists between any two edges. */
  edges: readonly StreetEdge[]
  graph: StreetGraph
  /** Excludes ferries, which can be boarded only at their ends. */
  edgeIndex: SpatialIndex<StreetEdge>
}
