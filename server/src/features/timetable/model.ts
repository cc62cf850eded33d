import type { Day, Direction } from "@meydan/contracts"

export type Stop = { id: string; name: string; lat: number; lng: number }

export type Line = {
  id: string
  /** What the front of the bus shows, such as "Ç3". */
  name: string
  longName: string
  colour: string
  textColour: string
}

/** A point of a shape, `along` metres from its start. */
export type ShapePoint = { lat: number; lng: number; along: number }

/** One call of a pattern. A loop calls at some stops twice. */
export type PatternStop = {
  stop: Stop
  /** The file's `stop_sequence`, by which live feeds name a call. */
  sequence: number
  /** Metres along the pattern's shape. Never less than the call before. */
  along: number
  /** False at the last call, where a trip only ends. */
  boards: boolean
  alights: boolean
  /** The file marks it with `timepoint=1`. Many files mark none. */
  timingPoint: boolean
}

/** The trips of one line that run the same way, past the same stops. */
export type Pattern = {
  /** The same after a new import, for as long as the pattern is. */
  id: string
  line: Line
  direction: Direction
  headsign: string
  /** At least two. */
  stops: PatternStop[]
  /** At least two points. Straight from stop to stop where the file has no shape that fits. */
  shape: ShapePoint[]
  /** At least one, in order of `start`. One may overtake another. */
  trips: Trip[]
}

/** Seconds from a trip's start, for each call, never running backwards. Trips share timings. */
export type Timing = { arrivals: number[]; departures: number[] }

export type Trip = {
  /** The file's `trip_id`. The runs of a frequency share it, and some files repeat it. */
  id: string
  pattern: Pattern
  serviceId: string
  blockId?: string
  /** The first departure, in seconds from the start of the service day. It may pass 24 hours. */
  start: number
  timing: Timing
}

export type Service = {
  id: string
  /** 0 is Sunday. */
  weekly: { weekdays: number[]; firstDay: Day; lastDay: Day }[]
  /** Days added to the weekly rule (true) or taken from it (false). */
  exceptions: Record<Day, boolean>
}

/** `pattern.stops[index]` */
export type StopCall = { pattern: Pattern; index: number }

/** Never changed once built: an import makes a new one, so a `WeakMap` can cache by it. */
export type Timetable = {
  version: string
  /** The agency's zone, for work on a file outside any town. */
  timeZone?: string
  stops: ReadonlyMap<string, Stop>
  lines: ReadonlyMap<string, Line>
  services: readonly Service[]
  patterns: readonly Pattern[]
  /** Busiest first. */
  patternsByLine: ReadonlyMap<string, Pattern[]>
  tripsById: ReadonlyMap<string, Trip[]>
  callsByStop: ReadonlyMap<string, StopCall[]>
  /** The last day on which any trip runs. */
  lastDay?: Day
  /** The latest arrival of any trip, in seconds from the start of its service day. */
  latestTime: number
}

/** Seconds from the start of the service day. */
export const arrivalTime = (trip: Trip, index: number): number =>
  trip.start + (trip.timing.arrivals[index] ?? NaN)

/** Seconds from the start of the service day. */
export const departureTime = (trip: Trip, index: number): number =>
  trip.start + (trip.timing.departures[index] ?? NaN)

export const endTime = (trip: Trip): number => arrivalTime(trip, trip.pattern.stops.length - 1)
