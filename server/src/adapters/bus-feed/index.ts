import type { Deps } from "../../core/deps.ts"
import type { VehicleFeed } from "../../ports/vehicle-feed.ts"
import { gtfsRealtimeFeed, withTripUpdates } from "./gtfs-realtime.ts"
import { createMappedJsonFeed } from "./mapped-json.ts"

/** JSON when there is a mapping file, and GTFS-Realtime otherwise. */
export const createBusFeed = (
  address: string,
  mappingPath: string | undefined,
  deps: Pick<Deps, "town" | "clock">,
): VehicleFeed =>
  mappingPath ? createMappedJsonFeed(address, mappingPath, deps) : gtfsRealtimeFeed(address)

type Settings = { BUS_FEED_URL?: string; BUS_FEED_MAPPING?: string; BUS_TRIP_UPDATES_URL?: string }

export const busFeedFor = (
  { BUS_FEED_URL, BUS_FEED_MAPPING, BUS_TRIP_UPDATES_URL }: Settings,
  deps: Pick<Deps, "town" | "clock" | "log">,
): VehicleFeed | undefined => {
  if (!BUS_FEED_URL) return undefined
  const feed = createBusFeed(BUS_FEED_URL, BUS_FEED_MAPPING, deps)
  return BUS_TRIP_UPDATES_URL ? withTripUpdates(feed, BUS_TRIP_UPDATES_URL, deps.log) : feed
}
