import type { Pattern, ServiceDay, Trip } from "../timetable/index.ts"
import type { AccuracyCounts } from "./accuracy.ts"

// Times in this file are epoch milliseconds. Inside the module, a `timestamp` is epoch seconds.

export type BusReport = {
  vehicleId: string
  at: number
  lat: number
  lng: number
  bearing?: number | null
  lineId?: string | null
  tripId?: string | null
}

export type BusRun = {
  pattern: Pattern
  /** The scheduled trip that the bus is serving, reported by the feed or inferred. */
  trip: Trip | null
  serviceDay: ServiceDay | null
  /** Metres along the pattern's shape. */
  along: number
  /** Index in `pattern.stops` of the first stop that the bus has not left. */
  nextStop: number
  /** One for each stop from `nextStop` on, biased early. A waiting bus's first is its departure. */
  arrivals: number[]
}

export type TrackedBus = {
  /** The reported bearing, or else the bearing of the last movement. */
  bearing: number | null
  state: "running" | "waiting" | "finished" | "unmatched"
  /** Null unless `state` is "running" or "waiting". */
  run: BusRun | null
}

export type Tracker = {
  /** A report no newer than the vehicle's last one changes nothing and returns the last result. */
  processReport: (report: BusReport) => TrackedBus
  /** Deletes the state of vehicles whose last report is older than `at`. */
  evictBefore: (at: number) => void
  /** Returns the counts of the predictions evaluated since the last call, and resets them. */
  drainAccuracy: () => AccuracyCounts
}
