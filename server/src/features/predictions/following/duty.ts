import { arrivalTime, departureTime, type ServiceDay, type Trip } from "../../timetable/index.ts"
import { AT_STOP_METRES, nextStopAt } from "./course.ts"

/** A timetabled trip on one day. */
export type Duty = { trip: Trip; day: ServiceDay }

export const dueToLeave = ({ trip, day }: Duty, call: number): number =>
  day.startsAt / 1000 + departureTime(trip, call)

export const dueToArrive = ({ trip, day }: Duty, call: number): number =>
  day.startsAt / 1000 + arrivalTime(trip, call)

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
