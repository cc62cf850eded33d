import { readFile } from "node:fs/promises"
import { gunzipSync } from "node:zlib"
import { pointSchema, SECOND } from "@meydan/contracts"
import { parse } from "csv-parse/sync"
import { z } from "zod"
import { OperatorError, rootCause } from "../../../core/errors.ts"
import type { BusReport } from "../types.ts"

/** 2100-01-01 in epoch seconds. Rejects timestamps in milliseconds. */
const MAX_TIMESTAMP = 4_102_444_800

/** The required columns, with the format that an error message names. */
const EXPECTED_FORMATS: Record<string, string> = {
  timestamp: "epoch seconds",
  vehicle_id: "a non-empty string",
  lat: "degrees from -90 to 90",
  lng: "degrees from -180 to 180",
}

const numericSchema = z.string().min(1).transform(Number)

const rowSchema = z.object({
  timestamp: numericSchema.pipe(z.number().min(0).max(MAX_TIMESTAMP)),
  vehicle_id: z.string().min(1),
  route_id: z.string().optional(),
  trip_id: z.string().optional(),
  lat: numericSchema.pipe(pointSchema.shape.lat),
  lng: numericSchema.pipe(pointSchema.shape.lng),
  bearing: numericSchema.pipe(z.number()).nullable().catch(null),
})

type CsvRow = Record<string, string | undefined>

/** `reports` is sorted by time. `rowErrors` has one message for each skipped row. */
type Recording = { reports: BusReport[]; rowErrors: string[] }

const validateHeader = (header: string[]): string[] => {
  const missing = Object.keys(EXPECTED_FORMATS).filter((column) => !header.includes(column))
  if (missing.length > 0) throw new Error(`missing columns in the header: ${missing.join(", ")}`)
  return header
}

const readCsvRows = async (path: string): Promise<CsvRow[]> => {
  try {
    const bytes = await readFile(path)
    return parse<CsvRow>(path.endsWith(".gz") ? gunzipSync(bytes) : bytes, {
      columns: validateHeader,
      bom: true,
      trim: true,
      skipEmptyLines: true,
      relaxColumnCount: true,
      relaxQuotes: true,
    })
  } catch (error) {
    throw new OperatorError(`Cannot read ${path}: ${rootCause(error).message}`)
  }
}

const toBusReport = (row: z.infer<typeof rowSchema>): BusReport => ({
  vehicleId: row.vehicle_id,
  at: row.timestamp * SECOND,
  lat: row.lat,
  lng: row.lng,
  bearing: row.bearing,
  lineId: row.route_id,
  tripId: row.trip_id,
})

const formatRowError = (row: CsvRow, rowNumber: number, error: z.ZodError): string => {
  const column = String(error.issues[0]?.path[0])
  const value = JSON.stringify(row[column] ?? "")
  return `Invalid ${column} ${value} in row ${rowNumber}: expected ${EXPECTED_FORMATS[column]}.`
}

/** Reads a CSV of vehicle positions, gzipped if `path` ends in ".gz". Invalid rows are skipped. */
export const readRecording = async (path: string): Promise<Recording> => {
  const reports: BusReport[] = []
  const rowErrors: string[] = []
  for (const [index, row] of (await readCsvRows(path)).entries()) {
    const result = rowSchema.safeParse(row)
    if (result.success) reports.push(toBusReport(result.data))
    // The header is row 1.
    else rowErrors.push(formatRowError(row, index + 2, result.error))
  }
  if (reports.length === 0) {
    throw new OperatorError(`${path} has no valid rows. ${rowErrors[0] ?? ""}`.trimEnd())
  }
  return { reports: reports.sort((a, b) => a.at - b.at), rowErrors }
}
