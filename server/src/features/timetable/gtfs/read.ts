import { randomUUID } from "node:crypto"
import { readFile } from "node:fs/promises"
import { OperatorError, rootCause } from "../../../core/errors.ts"
import { assemble } from "../assemble.ts"
import type { Line, Pattern, Stop, Timetable } from "../model.ts"
import { type Archive, openArchive } from "./archive.ts"
import { readLines, readShapes, readStops, readTimeZone } from "./network.ts"
import { buildPatterns } from "./patterns.ts"
import { createImportReport, type ImportReport } from "./report.ts"
import { readServices } from "./services.ts"
import { readCalls, readRuns, readTrips } from "./trips.ts"

const open = async (file: string | Buffer, report: ImportReport): Promise<Archive> => {
  try {
    return await openArchive(typeof file === "string" ? await readFile(file) : file, report)
  } catch (error) {
    const name = typeof file === "string" ? file : "the timetable"
    throw new OperatorError(`Cannot open ${name} as a zip file: ${rootCause(error).message}`)
  }
}

const nothingUsableIn = ({ has, report }: Archive, table: string): OperatorError => {
  const problem = has(table) ? `Nothing in ${table} can be used.` : `The zip has no ${table}.`
  return new OperatorError([problem, ...report.summary()].join("\n"))
}

const readPatterns = async (
  archive: Archive,
  stops: ReadonlyMap<string, Stop>,
  lines: ReadonlyMap<string, Line>,
): Promise<Pattern[]> => {
  const { trips, rows } = await readTrips(archive, lines)
  const calls = await readCalls(archive, stops)
  // Some towns publish only stops and lines. Having just one of the two tables is damage.
  if (rows === 0 && calls.size === 0) return []
  if (trips.length === 0) throw nothingUsableIn(archive, "trips.txt")

  const known = new Set(trips.map(({ id }) => id))
  for (const id of calls.keys()) {
    if (!known.has(id)) archive.report.skipped("the stop times of unknown trips", id)
  }
  const tables = { trips, calls, runs: await readRuns(archive), shapes: await readShapes(archive) }
  archive.report.progress("Placing stops on shapes and checking times")
  const patterns = buildPatterns(tables, archive.report)
  if (patterns.length === 0) throw nothingUsableIn(archive, "stop_times.txt")
  return patterns
}

/** Reads a GTFS zip, from a path or from memory. It needs no database. */
export const readGtfs = async (
  file: string | Buffer,
  report = createImportReport(),
): Promise<Timetable> => {
  const archive = await open(file, report)
  const stops = await readStops(archive)
  if (stops.size === 0) throw nothingUsableIn(archive, "stops.txt")
  const lines = await readLines(archive)
  if (lines.size === 0) throw nothingUsableIn(archive, "routes.txt")
  const timeZone = await readTimeZone(archive)
  const services = await readServices(archive)
  const patterns = await readPatterns(archive, stops, lines)

  // They stay, never running, because their shapes and times still guide live predictions.
  const trips = patterns.flatMap((pattern) => pattern.trips)
  const undated = trips.filter(({ serviceId }) => !services.has(serviceId))
  for (const { id } of undated) report.skipped("trips whose service has no calendar", id)
  if (undated.length > 0 && undated.length === trips.length) {
    throw nothingUsableIn(archive, "calendar.txt")
  }

  const version = randomUUID()
  return assemble({ version, timeZone, stops, lines, patterns, services: [...services.values()] })
}
