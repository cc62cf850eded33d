import { hash } from "node:crypto"
import { type Direction, metresBetween, type Point } from "@meydan/contracts"
import type { Pattern, Timing, Trip } from "../model.ts"
import { fitShape } from "./fit-shape.ts"
import { getDestination } from "./headsigns.ts"
import type { ImportReport } from "./report.ts"
import { repairTimes } from "./times.ts"
import type { CallRow, TripRow } from "./trips.ts"

type Tables = {
  trips: TripRow[]
  calls: ReadonlyMap<string, CallRow[]>
  runs: ReadonlyMap<string, Set<number>>
  shapes: ReadonlyMap<string, Point[]>
}

/** Trips that differ only in their times. `model` is the first of them, and `calls` are its own. */
type Group = { key: string; model: TripRow; calls: CallRow[]; trips: TripRow[] }

/** Busiest first. */
const groupTrips = (tables: Tables, report: ImportReport): Group[] => {
  const groups = new Map<string, Group>()
  for (const trip of tables.trips) {
    const calls = tables.calls.get(trip.id) ?? []
    if (calls.length < 2) {
      report.skipped("trips with fewer than two stops", trip.id)
      continue
    }
    const route = calls.map((call) => [call.sequence, call.stop.id, call.boards, call.alights])
    const key = [trip.line.id, trip.direction, trip.headsign, trip.shapeId, ...route].join("\n")
    const group = groups.get(key) ?? { key, model: trip, calls, trips: [] }
    group.trips.push(trip)
    groups.set(key, group)
  }
  return [...groups.values()].sort((a, b) => b.trips.length - a.trips.length)
}

/** For files with no `direction_id`: 0 when a route's ends lie as those of the line's busiest do. */
const directionBeside = (busiest: CallRow[], calls: CallRow[]): Direction => {
  const gap = (ours: number, theirs: number): number => {
    const [a, b] = [calls.at(ours), busiest.at(theirs)]
    return a && b ? metresBetween(a.stop, b.stop) ** 2 : 0
  }
  return gap(0, 0) + gap(-1, -1) <= gap(0, -1) + gap(-1, 0) ? 0 : 1
}

const timeTrips = (
  pattern: Pattern,
  group: Group,
  tables: Tables,
  report: ImportReport,
): Trip[] => {
  const metres = pattern.stops.map(({ along }) => along)
  const timings = new Map<string, Timing>()
  const trips = group.trips.flatMap(({ id, serviceId, blockId }) => {
    const times = repairTimes(tables.calls.get(id) ?? [], metres)
    if (!times) {
      report.skipped("trips with no usable times", id)
      return []
    }
    for (const repair of times.repairs) report.repaired(repair, id)
    const key = JSON.stringify(times.timing)
    const timing = timings.get(key) ?? times.timing
    timings.set(key, timing)
    const starts = [...(tables.runs.get(id) ?? [times.start])]
    return starts.map((start) => ({ id, pattern, serviceId, blockId, start, timing }))
  })
  return trips.sort((a, b) => a.start - b.start)
}

export const buildPatterns = (tables: Tables, report: ImportReport): Pattern[] => {
  const groups = groupTrips(tables, report)
  const busiest = new Map(groups.toReversed().map(({ model, calls }) => [model.line, calls]))
  const mislocatedStopIds = new Set<string>()
  const patterns = groups.map((group) => {
    const { key, model, calls } = group
    const stops = calls.map(({ stop }) => stop)
    const { shape, metres, repair, mislocatedIndexes } = fitShape(
      tables.shapes.get(model.shapeId) ?? [],
      stops,
    )
    if (repair) report.repaired(repair, model.line.id)
    for (const [index, stop] of stops.entries()) {
      if (mislocatedIndexes.includes(index)) mislocatedStopIds.add(stop.id)
    }
    const pattern: Pattern = {
      id: hash("sha1", key, "base64url").slice(0, 12),
      line: model.line,
      direction: model.direction ?? directionBeside(busiest.get(model.line) ?? calls, calls),
      headsign: model.headsign || (stops.at(-1)?.name ?? ""),
      stops: calls.map(({ stop, sequence, boards, alights, timingPoint }, index) => ({
        stop,
        sequence,
        along: metres[index] ?? 0,
        boards: boards && index < calls.length - 1,
        alights,
        timingPoint,
      })),
      shape,
      trips: [],
    }
    pattern.trips = timeTrips(pattern, group, tables, report)
    return pattern
  })
  for (const id of mislocatedStopIds) {
    report.repaired("stops far from their line, by interpolating their position along it", id)
  }
  const destinations = new Map(
    patterns.map((pattern) => [pattern, getDestination(pattern, patterns)]),
  )
  for (const [pattern, destination] of destinations) pattern.headsign = destination
  return patterns.filter(({ trips }) => trips.length > 0)
}
