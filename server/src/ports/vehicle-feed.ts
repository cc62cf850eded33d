/** One bus, as a feed reports it. The server checks every field before using it. */
export type VehicleReport = {
  vehicleId: string
  lat: number
  lng: number
  /** The line's id in the timetable, or its public name. */
  line?: string
  tripId?: string
  bearing?: number
  /** Epoch milliseconds. */
  at?: number
}

/** A trip that will not run as timetabled. */
export type TripChange = {
  tripId: string
  /** Its service day, `YYYYMMDD`. Without one, the change is to the run nearest the present. */
  startDate?: string
  /** `HH:mm:ss`, which tells the runs of a frequency apart. */
  startTime?: string
  cancelled: boolean
  skippedStops: { stopId?: string; sequence?: number }[]
}

export type FeedReading = {
  vehicles: VehicleReport[]
  tripChanges?: TripChange[]
  /** When the feed says that it was made, in epoch milliseconds. */
  madeAt?: number
  /** How many entries could not be read. */
  malformed?: number
}

/** The feed answered, but with something that is not a feed, such as an error page. */
export class UnreadableFeedError extends Error {}

export type VehicleFeed = { read: (signal: AbortSignal) => Promise<FeedReading> }
