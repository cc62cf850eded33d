import { eq } from "drizzle-orm"
import type { Database, Transaction } from "../../../db/connect.ts"
import { createDatasetStore } from "../../../db/dataset-store.ts"
import { streetBatches, streetNetworks } from "../../../db/schema/streets.ts"
import { measureShape } from "../../timetable/index.ts"
import { EMPTY_STREET_NETWORK, indexStreetNetwork } from "./graph.ts"
import type { StreetEdge, StreetNetwork } from "./model.ts"

/** Few enough that parsing one batch does not block the event loop. */
const EDGES_PER_BATCH = 1000

type StoredEdge = Omit<StreetEdge, "shape"> & { points: [lat: number, lng: number][] }

const serializeEdge = ({ shape, ...edge }: StreetEdge): StoredEdge => ({
  ...edge,
  points: shape.map(({ lat, lng }) => [lat, lng]),
})

const deserializeEdge = ({ fromId, toId, name, kind, points }: StoredEdge): StreetEdge => ({
  fromId,
  toId,
  name,
  kind,
  shape: measureShape(points.map(([lat, lng]) => ({ lat, lng }))),
})

const readStreetsVersion = async (db: Database): Promise<string | undefined> => {
  const [row] = await db.select({ version: streetNetworks.version }).from(streetNetworks)
  return row?.version
}

const saveStreets = async (
  tx: Transaction,
  { version, attribution, edges }: StreetNetwork,
  importedAt: Date,
): Promise<void> => {
  await tx.delete(streetNetworks)
  await tx.insert(streetNetworks).values({ version, attribution, importedAt })
  for (let position = 0; position < edges.length; position += EDGES_PER_BATCH) {
    const batch = edges.slice(position, position + EDGES_PER_BATCH).map(serializeEdge)
    await tx.insert(streetBatches).values({ version, position, edges: batch })
  }
}

const loadStreets = async (tx: Transaction): Promise<StreetNetwork> => {
  const [row] = await tx.select().from(streetNetworks)
  if (!row) return EMPTY_STREET_NETWORK
  const { version, attribution } = row
  const edges: StreetEdge[] = []
  for (;;) {
    const [batch] = await tx
      .select()
      .from(streetBatches)
      .where(eq(streetBatches.position, edges.length))
    if (!batch) return indexStreetNetwork({ version, attribution, edges })
    edges.push(...(batch.edges as StoredEdge[]).map(deserializeEdge))
  }
}

export const streetStore = createDatasetStore({
  name: "streets",
  empty: EMPTY_STREET_NETWORK,
  readVersion: readStreetsVersion,
  load: loadStreets,
  save: saveStreets,
})
