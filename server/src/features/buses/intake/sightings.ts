import { MAX_TRANSIT_ID_LENGTH, metresBetween, MINUTE, type Point } from "@meydan/contracts"
import { memoizeByObject } from "../../../core/memoize.ts"
import { eachInSlices } from "../../../core/slices.ts"
import type { FeedReading, VehicleReport } from "../../../ports/vehicle-feed.ts"
import type { Timetable } from "../../timetable/index.ts"
import { lineOf } from "./line-names.ts"

const FARTHEST_FROM_STOPS_METRES = 20_000
const CLOCK_SLACK = MINUTE
const UNKNOWN_LINES_NAMED = 20

/** A feed counts as frozen when it lists at least `minVehicles` and none has moved for `timeoutMs`. */
const FROZEN_FEED = { minVehicles: 3, timeoutMs: 4 * MINUTE }

/** A report that has been checked and completed. */
export type Sighting = Point & {
  vehicleId: string
  at: number
  /** When this server saw the position change. */
  movedAt: number
  bearing?: number
  lineId?: string
  /** What the feed calls a line that the timetable lacks. */
  unknownLine?: string
  tripId?: string
}

export type Sightings = ReadonlyMap<string, Sighting>

const boxOf = memoizeByObject(({ stops }: Timetable) => {
  const box = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity }
  for (const { lat, lng } of stops.values()) {
    box.south = Math.min(box.south, lat)
    box.north = Math.max(box.north, lat)
    box.west = Math.min(box.west, lng)
    box.east = Math.max(box.east, lng)
  }
  return box
})

export const isFromTheFuture = (at: number, now: number): boolean => !(at <= now + CLOCK_SLACK)

export const isPlausible = (
  timetable: Timetable,
  { vehicleId, lat, lng }: VehicleReport,
): boolean => {
  if (!vehicleId || vehicleId.length > MAX_TRANSIT_ID_LENGTH) return false
  if (!(Math.abs(lat) <= 90 && Math.abs(lng) <= 180) || (lat === 0 && lng === 0)) return false
  if (timetable.stops.size === 0) return true
  const { south, north, west, east } = boxOf(timetable)
  const nearestInBox = {
    lat: Math.min(north, Math.max(south, lat)),
    lng: Math.min(east, Math.max(west, lng)),
  }
  return metresBetween({ lat, lng }, nearestInBox) <= FARTHEST_FROM_STOPS_METRES
}

type Context = { timetable: Timetable; before: Sightings; now: number }

const sightingOf = (
  report: VehicleReport,
  madeAt: number,
  { timetable, before, now }: Context,
): Sighting => {
  const { vehicleId, lat, lng, tripId, bearing = NaN, at = Infinity } = report
  const last = before.get(vehicleId)
  const movedAt = last?.lat === lat && last.lng === lng ? last.movedAt : madeAt
  const line = lineOf(timetable, report, last?.lineId)
  return {
    vehicleId,
    lat,
    lng,
    tripId,
    movedAt,
    // With no time, or one from the future, a position is as old as its last change.
    at: isFromTheFuture(at, now) ? movedAt : Math.max(0, Math.min(at, now)),
    bearing: bearing >= 0 && bearing <= 360 ? bearing : undefined,
    lineId: line?.id,
    unknownLine: line ? undefined : report.line?.slice(0, MAX_TRANSIT_ID_LENGTH),
  }
}

/** Some frozen feeds keep reporting the current time. Capping the timestamps lets them expire. */
const capFrozenTimestamps = (sightings: Sighting[]): void => {
  if (sightings.length < FROZEN_FEED.minVehicles) return
  const lastMove = sightings.reduce((latest, { movedAt }) => Math.max(latest, movedAt), 0)
  for (const sighting of sightings) {
    sighting.at = Math.min(sighting.at, lastMove + FROZEN_FEED.timeoutMs)
  }
}

/** Returns the newest plausible report of each vehicle, and the count of dropped entries. */
export const sanitizeReading = async (
  { vehicles, madeAt = Infinity, malformed = 0 }: FeedReading,
  context: Context,
): Promise<{ sightings: Sightings; dropped: number }> => {
  const sightings = new Map<string, Sighting>()
  await eachInSlices(vehicles, (report) => {
    if (!isPlausible(context.timetable, report)) return
    const seenAt = report.at === undefined ? Math.min(madeAt, context.now) : context.now
    const sighting = sightingOf(report, seenAt, context)
    const duplicate = sightings.get(report.vehicleId)
    if (!duplicate || duplicate.at < sighting.at) sightings.set(report.vehicleId, sighting)
  })
  capFrozenTimestamps([...sightings.values()])
  return { sightings, dropped: malformed + vehicles.length - sightings.size }
}

export const unknownLinesIn = (sightings: Sightings): string[] => {
  const names = new Set([...sightings.values()].flatMap(({ unknownLine }) => unknownLine ?? []))
  return [...names].sort().slice(0, UNKNOWN_LINES_NAMED)
}
