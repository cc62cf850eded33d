/** One bus, as a feed reports it. */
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

export type FeedReading = { vehicles: VehicleReport[] }

export type VehicleFeed = { read: (signal: AbortSignal) => Promise<FeedReading> }
