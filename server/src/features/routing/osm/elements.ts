export type OsmTags = Partial<Record<string, string>>

export type OsmNode = { type: "node"; id: number; lat: number; lon: number }
export type OsmWay = { type: "way"; refs: number[]; tags?: OsmTags }

type OsmHandlers = { onNode?: (node: OsmNode) => void; onWay?: (way: OsmWay) => void }

/** Streams a file's nodes and ways to `handlers`. Rejects if the file is malformed or truncated. */
export type OsmParser = (file: string, handlers: OsmHandlers) => Promise<void>
