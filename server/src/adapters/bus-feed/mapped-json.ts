import { z } from "zod"
import type { BaseDeps } from "../../core/deps.ts"
import { eachInSlices } from "../../core/slices.ts"
import { readJsonFile, timeZoneSchema } from "../../core/town.ts"
import {
  UnreadableFeedError,
  type VehicleFeed,
  type VehicleReport,
} from "../../ports/vehicle-feed.ts"
import { download } from "./download.ts"
import { isTimeFormat, readFeedTime } from "./feed-time.ts"
import { findEntries, getNumber, getText, isObject, parseJson } from "./json-path.ts"

const MAX_FIELD_NAMES_IN_ERROR = 30

/** Field names joined by dots. */
const pathSchema = z.string().transform((path) => path.split(".").filter(Boolean))

const mappingSchema = z.strictObject({
  list: pathSchema.default([]),
  vehicleId: pathSchema,
  lat: pathSchema,
  lng: pathSchema,
  line: pathSchema.optional(),
  tripId: pathSchema.optional(),
  bearing: pathSchema.optional(),
  time: pathSchema.optional(),
  timeFormat: z
    .string()
    .refine(isTimeFormat, 'must be "iso", "epoch" or a pattern such as "dd.MM.yyyy HH:mm:ss"')
    .default("iso"),
  timeZone: timeZoneSchema.optional(),
})

const parseEntries = (body: Buffer, listPath: string[]): unknown[] => {
  const document = parseJson(new TextDecoder().decode(body))
  if (document === undefined) throw new UnreadableFeedError("The response body is not JSON")
  const entries = findEntries(document, listPath)
  if (!entries) {
    throw new UnreadableFeedError(`The response has no list at "${listPath.join(".")}"`)
  }
  return entries
}

const createMismatchError = (firstEntry: unknown): UnreadableFeedError => {
  const fieldNames = isObject(firstEntry) ? Object.keys(firstEntry) : ["none"]
  return new UnreadableFeedError(
    "No entry has valid values at the mapping's vehicleId, lat, lng and time paths. " +
      `The first entry has these fields: ${fieldNames.slice(0, MAX_FIELD_NAMES_IN_ERROR).join(", ")}`,
  )
}

/** Reads a JSON list of vehicle positions, using the field mapping in the file at `mappingPath`. */
export const createMappedJsonFeed = (
  url: string,
  mappingPath: string,
  { town, clock }: Pick<BaseDeps, "town" | "clock">,
): VehicleFeed => {
  const mapping = readJsonFile(mappingPath, mappingSchema)
  const timeZone = mapping.timeZone ?? town.timeZone

  const parseReport = (entry: unknown): VehicleReport | undefined => {
    const vehicleId = getText(entry, mapping.vehicleId)
    const lat = getNumber(entry, mapping.lat)
    const lng = getNumber(entry, mapping.lng)
    const time = getText(entry, mapping.time)
    const at = time ? readFeedTime(time, mapping.timeFormat, timeZone, clock.now()) : undefined
    if (!vehicleId || [lat, lng, at].some(Number.isNaN)) return undefined
    return {
      vehicleId,
      lat,
      lng,
      at,
      line: getText(entry, mapping.line),
      tripId: getText(entry, mapping.tripId),
      bearing: getNumber(entry, mapping.bearing),
    }
  }

  return {
    read: async (signal) => {
      const entries = parseEntries(await download(url, signal), mapping.list)
      const vehicles: VehicleReport[] = []
      await eachInSlices(entries, (entry) => {
        const report = parseReport(entry)
        if (report) vehicles.push(report)
      })
      if (entries.length > 0 && vehicles.length === 0) throw createMismatchError(entries[0])
      return { vehicles, malformed: entries.length - vehicles.length }
    },
  }
}
