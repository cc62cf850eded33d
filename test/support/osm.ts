import { deflateSync } from "node:zlib"
import type { Point } from "@meydan/contracts"
import protobuf from "protobufjs"

/** Ways that list the same point share a node. */
export type OsmWayFixture = { tags: Record<string, string>; points: Point[] }

type OsmElements = {
  nodes: (Point & { id: number })[]
  ways: { id: number; tags: Record<string, string>; refs: number[] }[]
}

/** Above 2^32, as current OpenStreetMap node ids are. */
const FIRST_NODE_ID = 9_000_000_000

const toElements = (fixtures: OsmWayFixture[]): OsmElements => {
  const nodes = new Map<string, Point & { id: number }>()
  const getNodeId = ({ lat, lng }: Point): number => {
    const key = `${lat},${lng}`
    const node = nodes.get(key) ?? { id: FIRST_NODE_ID + nodes.size, lat, lng }
    nodes.set(key, node)
    return node.id
  }
  const ways = fixtures.map(({ tags, points }, index) => ({
    id: index + 1,
    tags,
    refs: points.map(getNodeId),
  }))
  return { nodes: [...nodes.values()], ways }
}

export const encodeOsmXml = (fixtures: OsmWayFixture[]): string => {
  const { nodes, ways } = toElements(fixtures)
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<osm version="0.6">',
    ...nodes.map(
      ({ id, lat, lng }) => `<node id="${id}" lat="${lat.toFixed(7)}" lon="${lng.toFixed(7)}"/>`,
    ),
    ...ways.map(({ id, tags, refs }) =>
      [
        `<way id="${id}">`,
        ...refs.map((ref) => `<nd ref="${ref}"/>`),
        ...Object.entries(tags).map(([key, value]) => `<tag k="${key}" v="${value}"/>`),
        "</way>",
      ].join(""),
    ),
    "</osm>",
  ].join("\n")
}

/** The fields of the OSM PBF format that a file of nodes and ways needs. */
const { root: pbfSchema } = protobuf.parse(`
  message BlobHeader { required string type = 1; required int32 datasize = 3; }
  message Blob { optional bytes zlibData = 3; }
  message HeaderBlock { repeated string requiredFeatures = 4; }
  message PrimitiveBlock { required StringTable strings = 1; repeated PrimitiveGroup groups = 2; }
  message StringTable { repeated string values = 1; }
  message PrimitiveGroup { repeated Node nodes = 1; repeated Way ways = 3; }
  message Node { required sint64 id = 1; required sint64 lat = 8; required sint64 lon = 9; }
  message Way {
    required int64 id = 1;
    repeated uint32 keys = 2 [packed = true];
    repeated uint32 values = 3 [packed = true];
    repeated sint64 refDeltas = 8 [packed = true];
  }
`)

const encodeMessage = (type: string, fields: object): Uint8Array =>
  pbfSchema.lookupType(type).encode(fields).finish()

const encodeFileBlock = (type: string, content: Uint8Array): Buffer => {
  const blob = encodeMessage("Blob", { zlibData: deflateSync(content) })
  const header = encodeMessage("BlobHeader", { type, datasize: blob.length })
  const headerLength = Buffer.alloc(4)
  headerLength.writeUInt32BE(header.length)
  return Buffer.concat([headerLength, header, blob])
}

export const encodeOsmPbf = (fixtures: OsmWayFixture[]): Buffer => {
  const { nodes, ways } = toElements(fixtures)
  const strings = ["", ...new Set(ways.flatMap(({ tags }) => Object.entries(tags).flat()))]
  const encodedNodes = nodes.map(({ id, lat, lng }) => ({
    id,
    lat: Math.round(lat * 1e7),
    lon: Math.round(lng * 1e7),
  }))
  const encodedWays = ways.map(({ id, tags, refs }) => ({
    id,
    keys: Object.keys(tags).map((key) => strings.indexOf(key)),
    values: Object.values(tags).map((value) => strings.indexOf(value)),
    refDeltas: refs.map((ref, index) => ref - (refs[index - 1] ?? 0)),
  }))
  const header = encodeMessage("HeaderBlock", { requiredFeatures: ["OsmSchema-V0.6"] })
  const data = encodeMessage("PrimitiveBlock", {
    strings: { values: strings },
    groups: [{ nodes: encodedNodes }, { ways: encodedWays }],
  })
  return Buffer.concat([encodeFileBlock("OSMHeader", header), encodeFileBlock("OSMData", data)])
}
