import { SECOND } from "@meydan/contracts"
import {
  arrivalTime,
  departureTime,
  type ServiceDay,
  type Timing,
  type Trip,
} from "../../timetable/index.ts"
import { AT_STOP_METRES, nextStopAt } from "./course.ts"

/** A timetabled trip on one day. */
export type Duty = { trip: Trip; day: ServiceDay }

/** A timetabled pause this long is slack, which a late bus skips. A shorter one is boarding. */
const LAYOVER_SECONDS = 60

export const pauseAt = ({ arrivals, departures }: Timing, call: number): number =>
  (departures[call] ?? 0) - (arrivals[call] ?? 0)

export const laysOver = (timing: Timing, call: number): boolean =>
  pauseAt(timing, call) >= LAYOVER_SECONDS

export const dueToLeave = ({ trip, day }: Duty, call: number): number =>
  day.startsAt / SECOND + departureTime(trip, call)

export const dueToArrive = ({ trip, day }: Duty, call: number): number =>
  day.startsAt / SECOND + arrivalTime(trip, call)

/** Seconds behind the timetable. A bus that is laying over at a stop as planned is on time. */
export const delayOf = (duty: Duty, along: number, at: number): number => {
  const { pattern } = duty.trip
  const call = Math.min(nextStopAt(pattern, along), pattern.stops.length - 1)
  const ahead = pattern.stops[call]?.along ?? 0
  if (call === 0) return at - dueToLeave(duty, 0)
  const arrives = dueToArrive(duty, call)
  if (along >= ahead - AT_STOP_METRES) {
    return at < arrives ? at - arrives : Math.max(0, at - dueToLeave(duty, call))
  }
  const behind = pattern.stops[call - 1]?.along ?? 0
  const left = dueToLeave(duty, call - 1)
  return at - left - ((arrives - left) * (along - behind)) / (ahead - behind)
}
