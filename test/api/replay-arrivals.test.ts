import { existsSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { gzipSync } from "node:zlib"
import { Command } from "commander"
import { parse } from "csv-parse/sync"
import { afterAll, beforeAll, describe, expect, test } from "vitest"
import { runAdmin } from "../../dev/processes.ts"
import { predictions } from "../../server/src/features/predictions/index.ts"
import {
  buildGtfsZip,
  buildPathReports,
  getUpcomingStopIds,
  PATHS,
  processReports,
  toEpochMs,
} from "../support/grid-town.ts"
import { csvOf } from "../support/gtfs.ts"

const rootDirectory = mkdtempSync(join(tmpdir(), "meydan-replay-"))
afterAll(() => rmSync(rootDirectory, { recursive: true }))

const reports = buildPathReports(PATHS.Aout, {
  startAt: toEpochMs("08:00"),
  vehicleId: '17 "Ç", 3',
  tripId: "Aout-08:00",
})
const rows = reports.map(({ at, vehicleId, tripId, lat, lng }) => ({
  timestamp: at / 1000,
  vehicle_id: vehicleId,
  route_id: "",
  trip_id: tripId,
  lat,
  lng,
  bearing: "",
}))

/** Writes the input files, and returns the command's three paths in order. */
const writeInputs = ({
  gtfs = buildGtfsZip(),
  positions = gzipSync(csvOf(rows)),
  outputName = "out.csv",
}) => {
  const directory = mkdtempSync(join(rootDirectory, "case-"))
  const paths = ["gtfs.zip", "positions.csv.gz", outputName].map((name) => join(directory, name))
  writeFileSync(paths[0], gtfs)
  writeFileSync(paths[1], positions)
  return paths
}

describe("replay-arrivals, given an unsorted recording with one invalid row and no settings", () => {
  const paths = writeInputs({
    positions: gzipSync(csvOf([{ ...rows[0], lat: "north" }, ...rows.toReversed()])),
  })
  let result
  beforeAll(async () => {
    result = await runAdmin(["replay-arrivals", ...paths])
  })

  test("exits with code 0", () => {
    expect(result.code).toBe(0)
  })

  test("writes the tracker's predictions after each report, in time order", () => {
    const expected = processReports(reports).flatMap((bus, reportIndex) =>
      (bus.run?.arrivals ?? []).map((arrival, index) => ({
        made_at: String(rows[reportIndex].timestamp),
        vehicle_id: rows[reportIndex].vehicle_id,
        stop_id: getUpcomingStopIds(bus)[index],
        arrives_at: String(Math.round(arrival / 1000)),
      })),
    )
    expect(expected.length).toBeGreaterThan(100)
    expect(parse(readFileSync(paths[2]), { columns: true })).toEqual(expected)
  })

  test("prints the accuracy", () => {
    expect(result.stdout).toContain("Accuracy 100.0%")
  })

  test("reports the skipped row", () => {
    expect(result.stdout).toContain('Skipped rows: 1. First: Invalid lat "north" in row 2')
  })
})

describe("replay-arrivals rejects", () => {
  const runInProcess = (paths) => {
    const program = new Command()
    predictions.commands(program)
    return program.parseAsync(["replay-arrivals", ...paths], { from: "user" })
  }

  test.each([
    ["a recording that is not gzip", { positions: "<html>" }, /Cannot read .*positions\.csv\.gz/],
    ["an empty recording", { positions: gzipSync("") }, "has no valid rows"],
    [
      "missing columns",
      { positions: gzipSync("timestamp,bus,lat,lon\n1,2,3,4\n") },
      "missing columns in the header: vehicle_id, lng",
    ],
    [
      "timestamps in milliseconds",
      { positions: gzipSync(csvOf([{ ...rows[0], timestamp: 1772427600000 }])) },
      'Invalid timestamp "1772427600000" in row 2: expected epoch seconds',
    ],
    ["a timetable that is not a zip", { gtfs: "<html>" }, /Cannot open .*gtfs\.zip/],
    [
      "an unknown time zone",
      { gtfs: buildGtfsZip({ agency: [{ agency_name: "Grid", agency_timezone: "Troy" }] }) },
      'Invalid agency_timezone "Troy"',
    ],
    ["a missing output directory", { outputName: "missing/out.csv" }, /Cannot write .*out\.csv/],
  ])("%s, and writes no output", async (_name, inputs, expectedMessage) => {
    const paths = writeInputs(inputs)
    await expect(runInProcess(paths)).rejects.toThrow(expectedMessage)
    expect(existsSync(paths[2])).toBe(false)
  })

  test("an output path that would overwrite an input", async () => {
    const paths = writeInputs({ outputName: "positions.csv.gz" })
    await expect(runInProcess(paths)).rejects.toThrow("it is one of the input files")
  })
})
