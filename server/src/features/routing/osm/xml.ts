import { createReadStream } from "node:fs"
import { SaxesParser } from "saxes"
import type { OsmParser, OsmWay } from "./elements.ts"

/** Files saved by an editor such as JOSM still list the elements that were deleted. */
const isDeleted = ({ action, visible }: Record<string, string>): boolean =>
  action === "delete" || visible === "false"

export const parseOsmXml: OsmParser = async (file, { onNode, onWay }) => {
  const parser = new SaxesParser()
  let way: Required<OsmWay> | undefined

  parser.on("opentag", ({ name, attributes }) => {
    const parseNumber = (key: string): number => {
      const text = attributes[key] ?? ""
      if (text.trim() === "" || Number.isNaN(Number(text))) {
        parser.fail(`invalid ${key} "${text}" in <${name}>: expected a number`)
      }
      return Number(text)
    }

    if (isDeleted(attributes)) return
    if (name === "node") {
      const id = parseNumber("id")
      onNode?.({ type: "node", id, lat: parseNumber("lat"), lon: parseNumber("lon") })
    }
    if (name === "way") way = { type: "way", refs: [], tags: {} }
    if (name === "nd") way?.refs.push(parseNumber("ref"))
    if (name === "tag" && way && attributes.k) way.tags[attributes.k] = attributes.v
  })
  parser.on("closetag", ({ name }) => {
    if (name !== "way") return
    if (way) onWay?.(way)
    way = undefined
  })

  const decoder = new TextDecoder("utf-8", { fatal: true })
  for await (const chunk of createReadStream(file)) {
    parser.write(decoder.decode(chunk as Buffer, { stream: true }))
  }
  parser.close()
}
