import type { Pattern, ServiceDay, Trip } from "../timetable/index.ts"
import type { AccuracyTally } from "./accuracy.ts"

// Times in this file are epoch milliseconds. Behind the tracker they are seconds, like timetables.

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
  /** The timetabled trip that the bus is serving, whether the feed named it or not. */
  trip: Trip | null
  serviceDay: ServiceDay | null
  /** Metres along the pattern's shape. */
  along: number
  /** The first of the pattern's stops that the bus has not left. */
  nextStop: number
  /** For each stop from `nextStop` on, leaned early. A waiting bus's first is its departure. */
  arrivals: number[]
}

export type FollowedBus = {
  /** The feed's, or else the way that the bus last moved. */
  bearing: number | null
  state: "running" | "waiting" | "finished" | "unmatched"
  /** Only while running or waiting. */
  run: BusRun | null
}

export type Tracker = {
  /** A report that is no newer than the bus's last changes nothing, and gets the same answer. */
  observe: (report: BusReport) => FollowedBus
  /** Drops the buses that have not reported since. */
  forgetBefore: (at: number) => void
  /** How the predictions checked since the last call turned out. */
  takeAccuracy: () => AccuracyTally
}
