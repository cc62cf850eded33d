import { readFile } from "node:fs/promises"
import { gunzipSync } from "node:zlib"
import { pointSchema, SECOND } from "@meydan/contracts"
import { parse } from "csv-parse/sync"
import { z } from "zod"
import { OperatorError, rootCause } from "../../../core/errors.ts"
import type { BusReport } from "../types.ts"

const YEAR_2100 = 4_102_444_800

const numeric = z.string().min(1).transform(Number)

const rowSchema = z.object({
  timestamp: numeric.pipe(z.number().min(0).max(YEAR_2100)),
  vehicle_id: z.string().min(1),
  route_id: z.string().optional(),
  trip_id: z.string().optional(),
  lat: numeric.pipe(pointSchema.shape.lat),
  lng: numeric.pipe(pointSchema.shape.lng),
  bearing: numeric.pipe(z.number()).nullable().catch(null),
})

const toReport = (record: unknown): BusReport[] => {
  const row = rowSchema.safeParse(record).data
  if (!row) return []
  const { vehicle_id: vehicleId, route_id: lineId, trip_id: tripId, lat, lng, bearing } = row
  return [{ vehicleId, at: row.timestamp * SECOND, lat, lng, bearing, lineId, tripId }]
}

const readRecords = async (path: string): Promise<unknown[]> => {
  try {
    const bytes = await readFile(path)
    return parse(path.endsWith(".gz") ? gunzipSync(bytes) : bytes, {
      columns: true,
      bom: true,
      trim: true,
      skipEmptyLines: true,
      relaxColumnCount: true,
    })
  } catch (error) {
    throw new OperatorError(`Cannot read ${path}: ${rootCause(error).message}`)
  }
}

/** A recording's reports in time order, and the number of rows that made no sense. */
export const readRecording = async (
  path: string,
): Promise<{ reports: BusReport[]; skipped: number }> => {
  const records = await readRecords(path)
  const reports = records.flatMap(toReport).sort((a, b) => a.at - b.at)
  if (reports.length === 0) {
    throw new OperatorError(
      `${path} has no row with a timestamp (epoch seconds), vehicle_id, lat and lng.`,
    )
  }
  return { reports, skipped: records.length - reports.length }
}
