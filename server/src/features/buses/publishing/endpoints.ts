import bindings, { type transit_realtime as Realtime } from "gtfs-realtime-bindings"
import type { Deps } from "../../../core/deps.ts"
import { type Endpoint, endpoint } from "../../../http/endpoint.ts"
import { derived } from "../derived.ts"
import { currentSnapshot, requireLiveSnapshot, type Snapshot } from "../live/snapshot.ts"
import { getActiveNotices } from "../notices/read.ts"
import { alertEntity, inSeconds, positionEntities, tripUpdateEntities } from "./entities.ts"

const { FeedHeader, FeedMessage } = bindings.transit_realtime

const PROTOBUF = "application/x-protobuf"

const encode = ({ now }: Snapshot, entity: Realtime.IFeedEntity[]): Uint8Array =>
  FeedMessage.encode({
    header: {
      gtfsRealtimeVersion: "2.0",
      incrementality: FeedHeader.Incrementality.FULL_DATASET,
      timestamp: inSeconds(now),
    },
    entity,
  }).finish()

const positions = derived((snapshot: Snapshot) => encode(snapshot, positionEntities(snapshot)))
const tripUpdates = derived((snapshot: Snapshot) => encode(snapshot, tripUpdateEntities(snapshot)))

const published = (name: string, what: string, bytes: (deps: Deps) => Uint8Array): Endpoint =>
  endpoint(
    {
      method: "get",
      path: `/gtfs-realtime/${name}`,
      summary: `${what}, as GTFS-Realtime`,
      access: "public",
      produces: PROTOBUF,
    },
    ({ deps }) =>
      new Response(bytes(deps), {
        headers: { "Content-Type": PROTOBUF, "Cache-Control": "no-cache" },
      }),
  )

export const publishingEndpoints = [
  published("vehicle-positions", "Bus positions", (deps) => positions(requireLiveSnapshot(deps))),
  published("trip-updates", "Predicted arrivals", (deps) => tripUpdates(requireLiveSnapshot(deps))),
  published("alerts", "Service notices", (deps) => {
    const snapshot = currentSnapshot(deps)
    const alerts = getActiveNotices(deps).map((notice) => alertEntity(snapshot, notice))
    return encode(snapshot, alerts)
  }),
]
