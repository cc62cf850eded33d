import { SECOND } from "@meydan/contracts"
import {
  arrivalTime,
  departureTime,
  endTime,
  type Pattern,
  type ServiceDay,
  type Stop,
  type Timetable,
  type Trip,
} from "../../timetable/index.ts"
import { MAX_RIDES, TRANSFER_BUFFER_SECONDS } from "../rules.ts"

export type StopWalk = { stop: Stop; seconds: number }

/** Times are epoch seconds. */
export type JourneyQuery = {
  timetable: Timetable
  serviceDays: ServiceDay[]
  /** Walks from the origin to a first stop. */
  accessWalks: StopWalk[]
  /** Walks from a last stop to the destination. */
  egressWalks: StopWalk[]
  transfers: ReadonlyMap<Stop, StopWalk[]>
  startTime: number
  /** A journey must arrive before this time. */
  deadline: number
}

/** The indexes are into `pattern.stops`. */
export type Ride = {
  pattern: Pattern
  boardIndex: number
  boardTime: number
  alightIndex: number
  alightTime: number
}

/** `departureTime` is the latest time to leave the origin and still catch the first ride. */
export type Journey = { rides: Ride[]; departureTime: number; arrivalTime: number }

/** One way of being at a stop at `time`. `last` is undefined when it is reached by walking alone. */
type Label = { time: number; walkSeconds: number; last?: { ride: Ride; boardedFrom: Label } }

type Labels = Map<Stop, Label>

/** Earlier is better; of two equally early labels, the one with less walking. */
const isBetter = (time: number, walkSeconds: number, other: Label | undefined): boolean =>
  !other || time < other.time || (time === other.time && walkSeconds < other.walkSeconds)

/**
 * Rides one trip, and improves `arrivals` at each stop after a boarding. Both arrays are indexed
 * like `pattern.stops`. Of the stops where the trip can be caught, it takes the least walk.
 */
const scanTrip = (
  trip: Trip,
  dayStart: number,
  boardings: (Label | undefined)[],
  arrivals: (Label | undefined)[],
): void => {
  const { pattern } = trip
  let boardedFrom: Label | undefined
  let boardIndex = 0
  pattern.stops.forEach(({ boards, alights }, index) => {
    if (boardedFrom && alights) {
      const { walkSeconds } = boardedFrom
      const time = dayStart + arrivalTime(trip, index)
      if (isBetter(time, walkSeconds, arrivals[index])) {
        const boardTime = dayStart + departureTime(trip, boardIndex)
        const ride = { pattern, boardIndex, boardTime, alightIndex: index, alightTime: time }
        arrivals[index] = { time, walkSeconds, last: { ride, boardedFrom } }
      }
    }
    const waiting = boardings[index]
    if (!waiting || !boards || waiting.time > dayStart + departureTime(trip, index)) return
    if (!boardedFrom || waiting.walkSeconds <= boardedFrom.walkSeconds) {
      boardedFrom = waiting
      boardIndex = index
    }
  })
}

/** Returns the best arrival at each stop after one more ride from any of `boardings`. */
const scanRides = (query: JourneyQuery, boardings: Labels, deadline: number): Labels => {
  const { timetable, serviceDays } = query
  const patterns = new Set<Pattern>()
  for (const stop of boardings.keys()) {
    for (const { pattern } of timetable.callsByStop.get(stop.id) ?? []) patterns.add(pattern)
  }

  const arrivals: Labels = new Map()
  for (const pattern of patterns) {
    const patternBoardings = pattern.stops.map(({ stop }) => boardings.get(stop))
    const patternArrivals = pattern.stops.map(({ stop }) => arrivals.get(stop))
    const earliestTime = Math.min(...patternBoardings.map((label) => label?.time ?? Infinity))
    for (const { startsAt, services } of serviceDays) {
      const dayStart = startsAt / SECOND
      // A later trip may overtake an earlier one, so every trip in the time window is scanned.
      for (const trip of pattern.trips) {
        if (dayStart + trip.start >= deadline) break
        if (dayStart + endTime(trip) < earliestTime || !services.has(trip.serviceId)) continue
        scanTrip(trip, dayStart, patternBoardings, patternArrivals)
      }
    }
    pattern.stops.forEach(({ stop }, index) => {
      const label = patternArrivals[index]
      if (!label || label.time >= deadline) return
      if (isBetter(label.time, label.walkSeconds, arrivals.get(stop))) arrivals.set(stop, label)
    })
  }
  return arrivals
}

/** Returns the stops where a transfer lets the rider board earlier than in `earlierBoardings`. */
const scanTransfers = (query: JourneyQuery, arrivals: Labels, earlierBoardings: Labels): Labels => {
  const boardings: Labels = new Map()
  for (const [arrivalStop, arrival] of arrivals) {
    const walks = [{ stop: arrivalStop, seconds: 0 }, ...(query.transfers.get(arrivalStop) ?? [])]
    for (const { stop, seconds } of walks) {
      const time = arrival.time + seconds + TRANSFER_BUFFER_SECONDS
      const walkSeconds = arrival.walkSeconds + seconds
      if (time >= (earlierBoardings.get(stop)?.time ?? Infinity)) continue
      if (isBetter(time, walkSeconds, boardings.get(stop))) {
        boardings.set(stop, { time, walkSeconds, last: arrival.last })
      }
    }
  }
  return boardings
}

const findDestinationLabel = (egressWalks: StopWalk[], arrivals: Labels): Label | undefined => {
  let best: Label | undefined
  for (const { stop, seconds } of egressWalks) {
    const arrival = arrivals.get(stop)
    if (!arrival) continue
    const time = arrival.time + seconds
    const walkSeconds = arrival.walkSeconds + seconds
    if (isBetter(time, walkSeconds, best)) best = { time, walkSeconds, last: arrival.last }
  }
  return best
}

const toJourney = (destination: Label): Journey => {
  const rides: Ride[] = []
  let leaveTime = destination.time
  for (let { last } = destination; last; last = last.boardedFrom.last) {
    rides.unshift(last.ride)
    leaveTime = last.ride.boardTime - last.boardedFrom.walkSeconds
  }
  return { rides, departureTime: leaveTime, arrivalTime: destination.time }
}

/**
 * A round-based search in the manner of RAPTOR: round n finds the earliest arrival with n rides.
 * Returns the earliest journey first, then each later one that needs fewer rides.
 */
export const findJourneys = (query: JourneyQuery): Journey[] => {
  const journeys: Journey[] = []
  const earlierBoardings: Labels = new Map()
  let { deadline } = query
  let boardings: Labels = new Map(
    query.accessWalks.map(({ stop, seconds }) => [
      stop,
      { time: query.startTime + seconds, walkSeconds: seconds },
    ]),
  )

  for (let rideCount = 1; rideCount <= MAX_RIDES; rideCount += 1) {
    const arrivals = scanRides(query, boardings, deadline)
    const destination = findDestinationLabel(query.egressWalks, arrivals)
    if (destination && destination.time < deadline) {
      journeys.unshift(toJourney(destination))
      deadline = destination.time
    }
    for (const [stop, label] of boardings) earlierBoardings.set(stop, label)
    if (rideCount < MAX_RIDES) boardings = scanTransfers(query, arrivals, earlierBoardings)
  }
  return journeys
}
