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
  /** For each stop, the walks to the stops near it, including a zero walk to itself. */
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

/** A query with the best labels of all rounds so far. `deadline` drops to each arrival found. */
type Search = JourneyQuery & { bestArrivals: Labels; bestBoardings: Labels }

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

/** Rides every trip of `pattern` in the time window, since a later one may overtake an earlier. */
const scanPattern = (
  search: Search,
  pattern: Pattern,
  boardings: Labels,
): (Label | undefined)[] => {
  const patternBoardings = pattern.stops.map(({ stop }) => boardings.get(stop))
  const arrivals = pattern.stops.map(({ stop }) => search.bestArrivals.get(stop))
  const earliestTime = Math.min(...patternBoardings.map((label) => label?.time ?? Infinity))
  for (const { startsAt, services } of search.serviceDays) {
    const dayStart = startsAt / SECOND
    for (const trip of pattern.trips) {
      if (dayStart + trip.start >= search.deadline) break
      if (dayStart + endTime(trip) < earliestTime || !services.has(trip.serviceId)) continue
      scanTrip(trip, dayStart, patternBoardings, arrivals)
    }
  }
  return arrivals
}

/** Adds one ride from each of `boardings`, and returns the arrivals that improved. */
const scanRides = (search: Search, boardings: Labels): Labels => {
  const { timetable, bestArrivals, deadline } = search
  const patterns = new Set<Pattern>()
  for (const stop of boardings.keys()) {
    for (const { pattern } of timetable.callsByStop.get(stop.id) ?? []) patterns.add(pattern)
  }

  const improved: Labels = new Map()
  for (const pattern of patterns) {
    const arrivals = scanPattern(search, pattern, boardings)
    pattern.stops.forEach(({ stop }, index) => {
      const label = arrivals[index]
      if (!label || label.time >= deadline) return
      if (!isBetter(label.time, label.walkSeconds, bestArrivals.get(stop))) return
      bestArrivals.set(stop, label)
      improved.set(stop, label)
    })
  }
  return improved
}

/** Adds one transfer from each of `arrivals`, and returns the boardings that improved. */
const scanTransfers = (search: Search, arrivals: Labels): Labels => {
  const { transfers, bestBoardings, deadline } = search
  const improved: Labels = new Map()
  for (const [arrivalStop, arrival] of arrivals) {
    for (const { stop, seconds } of transfers.get(arrivalStop) ?? []) {
      const time = arrival.time + seconds + TRANSFER_BUFFER_SECONDS
      const walkSeconds = arrival.walkSeconds + seconds
      if (time >= deadline || !isBetter(time, walkSeconds, bestBoardings.get(stop))) continue
      const label = { time, walkSeconds, last: arrival.last }
      bestBoardings.set(stop, label)
      improved.set(stop, label)
    }
  }
  return improved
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
  let boardings: Labels = new Map(
    query.accessWalks.map(({ stop, seconds }) => [
      stop,
      { time: query.startTime + seconds, walkSeconds: seconds },
    ]),
  )
  const search: Search = { ...query, bestArrivals: new Map(), bestBoardings: new Map(boardings) }
  const journeys: Journey[] = []

  for (let rideCount = 1; rideCount <= MAX_RIDES; rideCount += 1) {
    const arrivals = scanRides(search, boardings)
    const destination = findDestinationLabel(search.egressWalks, arrivals)
    if (destination && destination.time < search.deadline) {
      journeys.unshift(toJourney(destination))
      search.deadline = destination.time
    }
    boardings = scanTransfers(search, arrivals)
  }
  return journeys
}
