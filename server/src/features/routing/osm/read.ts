import { OperatorError, rootCause } from "../../../core/errors.ts"
import type { StreetNode, StreetWay } from "../streets/model.ts"
import type { OsmParser } from "./elements.ts"
import { parseOsmPbf } from "./pbf.ts"
import { getStreetKind, getStreetName } from "./tags.ts"
import { parseOsmXml } from "./xml.ts"

export const OSM_ATTRIBUTION = "© OpenStreetMap (ODbL)"

/** Every server process holds the network in memory, so an extract of a country is refused. */
const MAX_WAY_COUNT = 400_000

type UnresolvedWay = Omit<StreetWay, "nodes"> & { nodeIds: number[] }

const readWalkableWays = async (file: string, parse: OsmParser): Promise<UnresolvedWay[]> => {
  const ways: UnresolvedWay[] = []
  await parse(file, {
    onWay: ({ refs, tags = {} }) => {
      const kind = getStreetKind(tags)
      if (kind) ways.push({ kind, name: getStreetName(tags), nodeIds: refs })
      if (ways.length > MAX_WAY_COUNT) {
        throw new OperatorError(
          `${file} has more than ${MAX_WAY_COUNT} walkable ways. Cut it to the town first, for example with "osmium extract --bbox".`,
        )
      }
    },
  })
  return ways
}

const readNodes = async (
  file: string,
  parse: OsmParser,
  nodeIds: ReadonlySet<number>,
): Promise<Map<number, StreetNode>> => {
  const nodes = new Map<number, StreetNode>()
  await parse(file, {
    onNode: ({ id, lat, lon }) => {
      if (!nodeIds.has(id)) return
      if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
        throw new RangeError(`node ${id} has coordinates out of range: lat=${lat}, lon=${lon}`)
      }
      nodes.set(id, { id, lat, lng: lon })
    },
  })
  return nodes
}

/** A cropped extract lacks the nodes outside its box, so a way is split at each missing node. */
const resolveWay = (
  { name, kind, nodeIds }: UnresolvedWay,
  nodesById: ReadonlyMap<number, StreetNode>,
): StreetWay[] => {
  const parts: StreetNode[][] = [[]]
  for (const nodeId of nodeIds) {
    const node = nodesById.get(nodeId)
    if (node) parts.at(-1)?.push(node)
    else parts.push([])
  }
  return parts.filter((nodes) => nodes.length > 1).map((nodes) => ({ name, kind, nodes }))
}

/** Reads in two passes, so that only street nodes are held and element order does not matter. */
const readWays = async (file: string): Promise<StreetWay[]> => {
  const isPbf = file.toLowerCase().endsWith(".pbf")
  const parse = isPbf ? parseOsmPbf : parseOsmXml
  try {
    const ways = await readWalkableWays(file, parse)
    const nodes = await readNodes(file, parse, new Set(ways.flatMap(({ nodeIds }) => nodeIds)))
    return ways.flatMap((way) => resolveWay(way, nodes))
  } catch (error) {
    if (error instanceof OperatorError) throw error
    throw new OperatorError(
      `Cannot read ${file} as OpenStreetMap ${isPbf ? "PBF" : "XML"}: ${rootCause(error).message}\n` +
        "Expected a complete .osm.pbf file, or an uncompressed .osm file in UTF-8.",
    )
  }
}

/** Reads the walkable ways of an `.osm.pbf` or `.osm` file. It needs no database. */
export const readOsmStreets = async (file: string): Promise<StreetWay[]> => {
  const ways = await readWays(file)
  if (ways.length === 0) {
    throw new OperatorError(
      `${file} has no walkable streets: expected ways with a "highway" tag, and their nodes.`,
    )
  }
  return ways
}
