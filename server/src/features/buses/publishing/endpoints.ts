import bindings, { type transit_realtime as Realtime } from "gtfs-realtime-bindings"
import { memoizeByObject } from "../../../core/memoize.ts"
import { Envelope } from "../../../adapters/bus-feed/gtfs-realtime.ts"
import type { Deps } from "../../../core/deps.ts"
import { eachInSlices } from "../../../core/slices.ts"
import { type Endpoint, endpoint } from "../../../http/endpoint.ts"
import { currentSnapshot, requireLiveSnapshot, type Snapshot } from "../live/snapshot.ts"
import { getActiveNotices } from "../notices/read.ts"
import { alertEntity, generateTripUpdates, inSeconds, positionEntities } from "./entities.ts"

const { FeedEntity, FeedHeader } = bindings.transit_realtime

const CONTENT_TYPE = "application/x-protobuf"

/** Encodes one entity at a time, because a whole fleet's trip updates would block the event loop. */
const encodeFeed = async (
  { now }: Snapshot,
  entities: Iterable<Realtime.IFeedEntity>,
): Promise<Uint8Array> => {
  const header = FeedHeader.encode({
    gtfsRealtimeVersion: "2.0",
    incrementality: FeedHeader.Incrementality.FULL_DATASET,
    timestamp: inSeconds(now),
  }).finish()
  const encodedEntities: Uint8Array[] = []
  await eachInSlices(entities, (entity) => encodedEntities.push(FeedEntity.encode(entity).finish()))
  return Envelope.encode({ header, entities: encodedEntities }).finish()
}

const getPositionsFeed = memoizeByObject((snapshot: Snapshot) =>
  encodeFeed(snapshot, positionEntities(snapshot)),
)

const getTripUpdatesFeed = memoizeByObject((snapshot: Snapshot) =>
  encodeFeed(snapshot, generateTripUpdates(snapshot)),
)

const getAlertsFeed = (deps: Deps): Promise<Uint8Array> => {
  const snapshot = currentSnapshot(deps)
  return encodeFeed(
    snapshot,
    getActiveNotices(deps).map((notice) => alertEntity(snapshot, notice)),
  )
}

const createFeedEndpoint = (
  name: string,
  description: string,
  getBody: (deps: Deps) => Promise<Uint8Array>,
): Endpoint =>
  endpoint(
    {
      method: "get",
      path: `/gtfs-realtime/${name}`,
      summary: `${description}, as GTFS-Realtime`,
      access: "public",
      produces: CONTENT_TYPE,
    },
    async ({ deps }) =>
      new Response(await getBody(deps), {
        headers: { "Content-Type": CONTENT_TYPE, "Cache-Control": "no-cache" },
      }),
  )

export const publishingEndpoints = [
  createFeedEndpoint("vehicle-positions", "Bus positions", (deps) =>
    getPositionsFeed(requireLiveSnapshot(deps)),
  ),
  createFeedEndpoint("trip-updates", "Predicted arrivals", (deps) =>
    getTripUpdatesFeed(requireLiveSnapshot(deps)),
  ),
  createFeedEndpoint("alerts", "Service notices", getAlertsFeed),
]
