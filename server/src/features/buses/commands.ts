import { freshnessOf, SECOND } from "@meydan/contracts"
import { createBusFeed } from "../../adapters/bus-feed/index.ts"
import type { BaseDeps } from "../../core/deps.ts"
import { OperatorError, rootCause } from "../../core/errors.ts"
import type { Feature } from "../../core/feature.ts"
import type { FeedReading, VehicleFeed, VehicleReport } from "../../ports/vehicle-feed.ts"
import { productionSettingsSchema, readEnvironment, readSettings } from "../../settings.ts"
import { NO_TIMETABLE, refreshTimetable, type Timetable } from "../timetable/index.ts"
import { readInTime } from "./intake/poller.ts"
import {
  sanitizeReading,
  isFromTheFuture,
  isPlausible,
  type Sightings,
  unknownLinesIn,
} from "./intake/sightings.ts"

const BUSES_PRINTED = 10

const feedSettingsSchema = productionSettingsSchema
  .pick({ BUS_FEED_URL: true, BUS_FEED_MAPPING: true })
  .required({ BUS_FEED_URL: true })

type Trial = { reading: FeedReading; sightings: Sightings; timetable: Timetable; now: number }

const findingsOf = ({ reading, sightings, timetable, now }: Trial): string[] => {
  const lacks = (report: VehicleReport): boolean => !isPlausible(timetable, report)
  const checks: Record<string, (report: VehicleReport) => boolean> = {
    "At 0,0 or far from every stop, so dropped": lacks,
    "In town only if lat and lng are swapped": (report) =>
      lacks(report) && !lacks({ ...report, lat: report.lng, lng: report.lat }),
    "With no time, so aged by their last move": ({ at }) => at === undefined,
    "Timed in the future (is the time zone right?)": ({ at = now }) => isFromTheFuture(at, now),
    "Too old to show (is the time zone right?)": ({ at = now }) => freshnessOf(at, now) === "gone",
    "With no bearing, so it is derived": ({ bearing }) => !Number.isFinite(bearing),
    "With no trip that the timetable has, so matched by line and movement": ({ tripId = "" }) =>
      !timetable.tripsById.has(tripId),
    "With neither a line nor a trip, so giving no arrivals": ({ line, tripId }) => !line && !tripId,
  }
  const unknownLines = unknownLinesIn(sightings)
  return [
    ...Object.entries(checks).flatMap(([finding, applies]) => {
      const count = reading.vehicles.filter(applies).length
      return count > 0 ? `${finding}: ${count}` : []
    }),
    ...(reading.malformed ? [`Unreadable, so dropped: ${reading.malformed}`] : []),
    ...(unknownLines.length > 0
      ? [`Lines that the timetable lacks: ${unknownLines.join(", ")}`]
      : []),
    ...(timetable === NO_TIMETABLE
      ? ["There is no timetable to check against: run import-gtfs."]
      : []),
  ]
}

const tryFeed = async (deps: BaseDeps, feed: VehicleFeed): Promise<void> => {
  const timetable = await refreshTimetable(deps)
  const reading = await readInTime(feed).catch((error: unknown) => {
    throw new OperatorError(`Cannot read the feed: ${rootCause(error).message}`)
  })
  const now = deps.clock.now().getTime()
  const { sightings, dropped } = await sanitizeReading(reading, {
    timetable,
    now,
    before: new Map(),
  })

  console.log(`Buses understood: ${sightings.size}. Entries dropped: ${dropped}.`)
  const rows = [...sightings.values()].slice(0, BUSES_PRINTED).map((bus) => ({
    bus: bus.vehicleId,
    line: timetable.lines.get(bus.lineId ?? "")?.name ?? "?",
    lat: Number(bus.lat.toFixed(5)),
    lng: Number(bus.lng.toFixed(5)),
    "age (s)": Math.round((now - bus.at) / SECOND),
  }))
  if (rows.length > 0) console.table(rows)
  for (const finding of findingsOf({ reading, sightings, timetable, now })) console.log(finding)
}

export const commands: Feature["commands"] = (admin, withDeps) => {
  admin
    .command("try-bus-feed [url] [mapping]")
    .description("read a bus feed once and say what was understood (default: the one in settings)")
    .action((url?: string, mapping?: string) =>
      withDeps((deps) => {
        const given = url ? { BUS_FEED_URL: url, BUS_FEED_MAPPING: mapping } : readEnvironment()
        const settings = readSettings(feedSettingsSchema, given)
        return tryFeed(deps, createBusFeed(settings.BUS_FEED_URL, settings.BUS_FEED_MAPPING, deps))
      }),
    )
}
