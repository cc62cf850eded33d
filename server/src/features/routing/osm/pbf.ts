import { createReadStream } from "node:fs"
import { finished } from "node:stream/promises"
import { OSMTransform } from "osm-pbf-parser-node"
import type { OsmNode, OsmParser, OsmWay } from "./elements.ts"

/** The file's header has no `type`. */
type PbfElement = OsmNode | OsmWay | { type?: "relation" }

export const parseOsmPbf: OsmParser = async (file, { onNode, onWay }) => {
  const parser = new OSMTransform({ withTags: { node: false, way: true, relation: false } })
  parser.on("data", (elements: PbfElement[]) => {
    for (const element of elements) {
      if (element.type === "node") onNode?.(element)
      if (element.type === "way") onWay?.(element)
    }
  })
  // The parser throws from `write` on malformed data, which `pipe` would leave uncaught.
  for await (const chunk of createReadStream(file)) parser.write(chunk)
  await finished(parser.end())
}
