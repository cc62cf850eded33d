import { existsSync, readFileSync } from "node:fs"
import { join } from "node:path"
import { tzOffset } from "@date-fns/tz"
import { createTownTime, MINUTE, pointSchema, type TownTime } from "@meydan/contracts"
import { getCountries } from "libphonenumber-js/max"
import { LRUCache } from "lru-cache"
import { z } from "zod"
import { OperatorError, rootCause } from "./errors.ts"

export const timeZoneSchema = z
  .string()
  .refine((zone) => !Number.isNaN(tzOffset(zone, new Date(0))), "is not a known time zone")

const townFileSchema = z.object({
  name: z.string().min(1),
  timeZone: timeZoneSchema,
  centre: pointSchema,
  /** Phone numbers typed without a country code are this country's. */
  country: z.enum(getCountries(), "must be a two-letter country code").default("TR"),
  /** A municipal line that is answered day and night. */
  dutyPhone: z.string().optional(),
  /** Where residents write about their personal data. The privacy notice shows it. */
  privacyContact: z.string().optional(),
})

export type TownFolder = z.infer<typeof townFileSchema> & {
  dir: string
  time: TownTime
  /** Reads and checks one of the folder's optional JSON files. */
  read: <Content>(file: string, schema: z.ZodType<Content>) => Content | undefined
}

/** Reads a JSON file that an operator wrote, and names what is wrong with it. */
export const readJsonFile = <Content>(path: string, schema: z.ZodType<Content>): Content => {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(readFileSync(path))))
  } catch (error) {
    const problem = error instanceof z.ZodError ? z.prettifyError(error) : rootCause(error).message
    throw new OperatorError(`Cannot use ${path}:\n${problem}`)
  }
}

/** Zones change their offset only on a quarter hour, so one slow `Intl` look-up serves each. */
const QUARTER_HOUR = 15 * MINUTE

export const timeInZone = (timeZone: string): TownTime => {
  const offsets = new LRUCache<number, number>({
    max: 4096,
    memoMethod: (quarter) => tzOffset(timeZone, new Date(quarter * QUARTER_HOUR)),
  })
  return createTownTime((epoch) => offsets.memo(Math.floor(epoch / QUARTER_HOUR)))
}

export const loadTown = (dir: string): TownFolder => {
  const town = readJsonFile(join(dir, "town.json"), townFileSchema)
  return {
    ...town,
    dir,
    time: timeInZone(town.timeZone),
    read: (file, schema) =>
      existsSync(join(dir, file)) ? readJsonFile(join(dir, file), schema) : undefined,
  }
}
