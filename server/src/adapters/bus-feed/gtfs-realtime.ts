import { SECOND } from "@meydan/contracts"
import bindings, { type transit_realtime as Realtime } from "gtfs-realtime-bindings"
import protobuf from "protobufjs"
import type { Log } from "../../core/log.ts"
import { eachInSlices } from "../../core/slices.ts"
import {
  type FeedReading,
  type TripChange,
  UnreadableFeedError,
  type VehicleFeed,
  type VehicleReport,
} from "../../ports/vehicle-feed.ts"
import { download } from "./download.ts"
import { fromEpoch } from "./feed-time.ts"

const { FeedEntity, FeedHeader, TripDescriptor, TripUpdate } = bindings.transit_realtime
const { CANCELED } = TripDescriptor.ScheduleRelationship
const { SKIPPED } = TripUpdate.StopTimeUpdate.ScheduleRelationship

const TRIP_UPDATES_TIMEOUT = 3 * SECOND

/** A FeedMessage with its entities left as bytes, so that a malformed one spoils only itself. */
export const Envelope = new protobuf.Type("Envelope")
  .add(new protobuf.Field("header", 1, "bytes"))
  .add(new protobuf.Field("entities", 2, "bytes", "repeated"))

const openEnvelope = (bytes: Buffer): { header: Realtime.FeedHeader; entities: Uint8Array[] } => {
  try {
    const parts = Envelope.decode(bytes) as unknown as { header: Buffer; entities: Buffer[] }
    return { header: FeedHeader.decode(parts.header), entities: parts.entities }
  } catch {
    throw new UnreadableFeedError("The answer is not GTFS-Realtime. A JSON feed needs a mapping")
  }
}

const reportOf = (entityId: string, entry: Realtime.IVehiclePosition): VehicleReport => {
  const { vehicle, position, trip, timestamp } = entry
  return {
    vehicleId: vehicle?.id || vehicle?.label || entityId,
    lat: position?.latitude ?? NaN,
    lng: position?.longitude ?? NaN,
    line: trip?.routeId || undefined,
    tripId: trip?.tripId || undefined,
    // A field that was not sent reads as 0, which here would mean north.
    bearing: position && Object.hasOwn(position, "bearing") ? Number(position.bearing) : undefined,
    at: fromEpoch(Number(timestamp)),
  }
}

const changesIn = ({ tripUpdate, vehicle }: Realtime.FeedEntity): TripChange[] => {
  const trip = tripUpdate?.trip ?? vehicle?.trip
  const cancelled = trip?.scheduleRelationship === CANCELED
  const skippedStops = (tripUpdate?.stopTimeUpdate ?? [])
    .filter((update) => update.scheduleRelationship === SKIPPED)
    .map((update) => ({
      stopId: update.stopId || undefined,
      sequence: Object.hasOwn(update, "stopSequence") ? Number(update.stopSequence) : undefined,
    }))
  if (!trip?.tripId || (!cancelled && skippedStops.length === 0)) return []
  const [startDate, startTime] = [trip.startDate || undefined, trip.startTime || undefined]
  return [{ tripId: trip.tripId, startDate, startTime, cancelled, skippedStops }]
}

/** Returns undefined if the entity is malformed. */
const decodeEntity = (bytes: Uint8Array): Realtime.FeedEntity | undefined => {
  try {
    return FeedEntity.decode(bytes)
  } catch {
    return undefined
  }
}

const decodeFeed = async (bytes: Buffer): Promise<FeedReading> => {
  const { header, entities } = openEnvelope(bytes)
  const vehicles: VehicleReport[] = []
  const tripChanges: TripChange[] = []
  let malformedCount = 0
  await eachInSlices(entities, (entityBytes) => {
    const entity = decodeEntity(entityBytes)
    if (!entity) malformedCount += 1
    if (!entity || entity.isDeleted) return
    if (entity.vehicle) vehicles.push(reportOf(entity.id, entity.vehicle))
    tripChanges.push(...changesIn(entity))
  })
  return {
    vehicles,
    tripChanges,
    madeAt: fromEpoch(Number(header.timestamp)),
    malformed: malformedCount,
  }
}

export const gtfsRealtimeFeed = (address: string): VehicleFeed => ({
  read: async (signal) => decodeFeed(await download(address, signal)),
})

/** Adds trip updates from an address of their own. While it fails, its last answer stands. */
export const withTripUpdates = (feed: VehicleFeed, address: string, log: Log): VehicleFeed => {
  let changes: TripChange[] = []
  const refresh = async (): Promise<void> => {
    try {
      const bytes = await download(address, AbortSignal.timeout(TRIP_UPDATES_TIMEOUT))
      changes = (await decodeFeed(bytes)).tripChanges ?? []
    } catch (err) {
      log.warn({ err }, "reading the trip updates failed")
    }
  }
  return {
    read: async (signal) => {
      const [reading] = await Promise.all([feed.read(signal), refresh()])
      return { ...reading, tripChanges: [...(reading.tripChanges ?? []), ...changes] }
    },
  }
}
