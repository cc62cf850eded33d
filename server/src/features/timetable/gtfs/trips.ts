import type { Direction } from "@meydan/contracts"
import { addTo } from "../group.ts"
import type { Line, Stop } from "../model.ts"
import type { Archive } from "./archive.ts"
import { numberIn, timeIn } from "./cells.ts"

const SHORTEST_HEADWAY_SECONDS = 20

export type TripRow = {
  id: string
  line: Line
  serviceId: string
  direction?: Direction
  headsign: string
  shapeId: string
  blockId?: string
}

export type CallRow = {
  sequence: number
  stop: Stop
  arrival?: number
  departure?: number
  boards: boolean
  alights: boolean
  timingPoint: boolean
}

/** An id that is repeated under another line or service is kept, so neither loses its timetable. */
export const readTrips = async (
  { forEachRow, report }: Archive,
  lines: ReadonlyMap<string, Line>,
): Promise<{ trips: TripRow[]; rows: number }> => {
  const trips = new Map<string, TripRow>()
  const ids = new Set<string>()
  const rows = await forEachRow("trips.txt", ["route_id", "service_id", "trip_id"], (row) => {
    const [id, serviceId] = [row("trip_id"), row("service_id")]
    const line = lines.get(row("route_id"))
    if (!id || !line) return report.skipped("trips with no id or an unknown line", id)
    const key = [id, line.id, serviceId].join("\n")
    if (trips.has(key)) return report.skipped("repeated trips", id)
    if (ids.has(id)) report.repaired("trip ids used twice, by keeping both trips", id)
    ids.add(id)
    trips.set(key, {
      id,
      line,
      serviceId,
      direction: ([0, 1] as const).find((value) => value === numberIn(row("direction_id"))),
      headsign: row("trip_headsign"),
      shapeId: row("shape_id"),
      blockId: row("block_id") || undefined,
    })
  })
  return { trips: [...trips.values()], rows }
}

/** Each trip's calls in order, by `trip_id`. */
export const readCalls = async (
  { forEachRow, report }: Archive,
  stops: ReadonlyMap<string, Stop>,
): Promise<Map<string, CallRow[]>> => {
  const callsByTrip = new Map<string, CallRow[]>()
  await forEachRow("stop_times.txt", ["trip_id", "stop_id", "stop_sequence"], (row) => {
    const tripId = row("trip_id")
    const stop = stops.get(row("stop_id"))
    const sequence = numberIn(row("stop_sequence"))
    if (!stop) return report.skipped("stop times at an unknown stop", row("stop_id"))
    if (Number.isNaN(sequence)) return report.skipped("stop times with no sequence", tripId)
    addTo(callsByTrip, tripId, {
      sequence,
      stop,
      arrival: timeIn(row("arrival_time")),
      departure: timeIn(row("departure_time")),
      boards: numberIn(row("pickup_type")) !== 1,
      alights: numberIn(row("drop_off_type")) !== 1,
      timingPoint: numberIn(row("timepoint")) === 1,
    })
  })
  for (const [tripId, calls] of callsByTrip) {
    calls.sort((a, b) => a.sequence - b.sequence)
    const distinct = calls.filter((call, index) => call.sequence !== calls[index - 1]?.sequence)
    if (distinct.length < calls.length) report.repaired("trips with repeated stop times", tripId)
    callsByTrip.set(tripId, distinct)
  }
  return callsByTrip
}

/** The start of every run that frequencies.txt describes, by `trip_id`. */
export const readRuns = async ({
  forEachRow,
  report,
}: Archive): Promise<Map<string, Set<number>>> => {
  const runs = new Map<string, Set<number>>()
  await forEachRow(
    "frequencies.txt",
    ["trip_id", "start_time", "end_time", "headway_secs"],
    (row) => {
      const id = row("trip_id")
      const [from, until] = [timeIn(row("start_time")), timeIn(row("end_time"))]
      const headway = Math.round(numberIn(row("headway_secs")))
      // Set even for a bad row: the trip's own times are only a template, and must not be served.
      const starts = runs.get(id) ?? new Set()
      runs.set(id, starts)
      if (from === undefined || !until || until <= from || !(headway >= SHORTEST_HEADWAY_SECONDS)) {
        return report.skipped("unusable frequencies", id)
      }
      for (let start = from; start < until; start += headway) starts.add(start)
    },
  )
  return runs
}
