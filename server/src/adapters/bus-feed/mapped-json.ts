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

const isContainer = (value: unknown): value is Record<string, unknown> =>
  typeof value === "object" && value !== null

/** The entries at `path`, where `*` stands for every member. Undefined if it leads to no list. */
const entriesAt = (value: unknown, [step, ...rest]: string[]): unknown[] | undefined => {
  if (value === null && step === undefined) return []
  if (!isContainer(value)) return undefined
  if (step === undefined) return Object.values(value)
  if (step !== "*") return entriesAt(value[step], rest)
  return Object.values(value).flatMap((member) => entriesAt(member, rest) ?? [])
}

const textAt = (entry: unknown, path: string[] | undefined): string | undefined => {
  const value = path?.reduce((inner, step) => (isContainer(inner) ? inner[step] : undefined), entry)
  if (typeof value !== "string" && typeof value !== "number") return undefined
  return String(value).trim() || undefined
}

const numberAt = (entry: unknown, path: string[] | undefined): number =>
  Number(textAt(entry, path)?.replace(",", "."))

const listIn = (bytes: Buffer, path: string[]): unknown[] => {
  let document: unknown
  try {
    document = JSON.parse(new TextDecoder().decode(bytes))
  } catch {
    throw new UnreadableFeedError("The answer is not JSON")
  }
  const entries = entriesAt(document, path)
  if (!entries) throw new UnreadableFeedError(`The answer has no list at "${path.join(".")}"`)
  return entries
}

const misfit = ([first]: unknown[]): UnreadableFeedError =>
  new UnreadableFeedError(
    `No entry has the id, position and time that the mapping describes. The first has these fields: ${
      isContainer(first) ? Object.keys(first).slice(0, 30).join(", ") : "none"
    }`,
  )

/** Any JSON list of positions, read as the file at `mappingPath` describes. */
export const mappedJsonFeed = (
  address: string,
  mappingPath: string,
  { town, clock }: Pick<BaseDeps, "town" | "clock">,
): VehicleFeed => {
  const mapping = readJsonFile(mappingPath, mappingSchema)
  const timeZone = mapping.timeZone ?? town.timeZone

  const reportOf = (entry: unknown): VehicleReport | undefined => {
    const vehicleId = textAt(entry, mapping.vehicleId)
    const [lat, lng] = [numberAt(entry, mapping.lat), numberAt(entry, mapping.lng)]
    const time = textAt(entry, mapping.time)
    const at = time ? readFeedTime(time, mapping.timeFormat, timeZone, clock.now()) : undefined
    if (!vehicleId || [lat, lng, at].some(Number.isNaN)) return undefined
    const [line, tripId] = [textAt(entry, mapping.line), textAt(entry, mapping.tripId)]
    return { vehicleId, lat, lng, at, line, tripId, bearing: numberAt(entry, mapping.bearing) }
  }

  return {
    read: async (signal) => {
      const entries = listIn(await download(address, signal), mapping.list)
      const vehicles: VehicleReport[] = []
      await eachInSlices(entries, (entry) => {
        const report = reportOf(entry)
        if (report) vehicles.push(report)
      })
      if (entries.length > 0 && vehicles.length === 0) throw misfit(entries)
      return { vehicles, malformed: entries.length - vehicles.length }
    },
  }
}
