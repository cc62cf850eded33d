import type { Line, Pattern, PatternStop, Service, Stop, Timetable, Timing, Trip } from "./model.ts"
import { measureShape } from "./shape.ts"

export type StoredNetwork = { timeZone?: string; stops: Stop[]; lines: Line[]; services: Service[] }

/** A pattern with ids and positions in place of references. */
export type StoredPattern = Pick<Pattern, "id" | "direction" | "headsign"> & {
  lineId: string
  stops: (Omit<PatternStop, "stop"> & { stopId: string })[]
  shape: [lat: number, lng: number][]
  timings: Timing[]
  trips: (Omit<Trip, "pattern" | "timing"> & { timing: number })[]
}

export const storeNetwork = ({ timeZone, stops, lines, services }: Timetable): StoredNetwork => ({
  timeZone,
  stops: [...stops.values()],
  lines: [...lines.values()],
  services: [...services],
})

export const storePattern = ({ line, stops, shape, trips, ...rest }: Pattern): StoredPattern => {
  const timings = [...new Set(trips.map(({ timing }) => timing))]
  const positions = new Map(timings.map((timing, position) => [timing, position]))
  return {
    ...rest,
    lineId: line.id,
    stops: stops.map(({ stop, ...call }) => ({ ...call, stopId: stop.id })),
    shape: shape.map(({ lat, lng }) => [lat, lng]),
    timings,
    trips: trips.map(({ id, serviceId, blockId, start, timing }) => ({
      id,
      serviceId,
      blockId,
      start,
      timing: linked(positions.get(timing)),
    })),
  }
}

const linked = <Part>(part: Part | undefined): Part => {
  if (part === undefined) throw new Error("The stored timetable refers to a part that it lacks")
  return part
}

export const restorePattern = (
  stored: StoredPattern,
  network: Pick<Timetable, "stops" | "lines">,
): Pattern => {
  const pattern: Pattern = {
    id: stored.id,
    line: linked(network.lines.get(stored.lineId)),
    direction: stored.direction,
    headsign: stored.headsign,
    stops: stored.stops.map(({ stopId, sequence, along, boards, alights, timingPoint }) => ({
      stop: linked(network.stops.get(stopId)),
      sequence,
      along,
      boards,
      alights,
      timingPoint,
    })),
    shape: measureShape(stored.shape.map(([lat, lng]) => ({ lat, lng }))),
    trips: [],
  }
  pattern.trips = stored.trips.map(({ id, serviceId, blockId, start, timing }) => ({
    id,
    pattern,
    serviceId,
    blockId,
    start,
    timing: linked(stored.timings[timing]),
  }))
  return pattern
}
