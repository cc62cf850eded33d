import { SECOND } from "@meydan/contracts"
import { arrivalTime, departureTime, type ServiceDay, type Trip } from "../../timetable/index.ts"
import { getNextStopIndex, STOP_RADIUS_METRES } from "./pattern-position.ts"

/** A scheduled trip on one service day. */
export type TripInstance = { trip: Trip; serviceDay: ServiceDay }

/** In epoch seconds. */
export const getScheduledDeparture = (
  { trip, serviceDay }: TripInstance,
  stopIndex: number,
): number => serviceDay.startsAt / SECOND + departureTime(trip, stopIndex)

/** In epoch seconds. */
export const getScheduledArrival = (
  { trip, serviceDay }: TripInstance,
  stopIndex: number,
): number => serviceDay.startsAt / SECOND + arrivalTime(trip, stopIndex)

/** Positive if late. A bus at a stop between its scheduled arrival and departure has delay 0. */
export const getDelaySeconds = (
  instance: TripInstance,
  along: number,
  timestamp: number,
): number => {
  const { pattern } = instance.trip
  const stopIndex = Math.min(getNextStopIndex(pattern, along), pattern.stops.length - 1)
  if (stopIndex === 0) return timestamp - getScheduledDeparture(instance, 0)

  const nextAlong = pattern.stops[stopIndex]?.along ?? 0
  const arrival = getScheduledArrival(instance, stopIndex)
  if (along >= nextAlong - STOP_RADIUS_METRES) {
    if (timestamp < arrival) return timestamp - arrival
    return Math.max(0, timestamp - getScheduledDeparture(instance, stopIndex))
  }
  const previousAlong = pattern.stops[stopIndex - 1]?.along ?? 0
  const departure = getScheduledDeparture(instance, stopIndex - 1)
  const fraction = (along - previousAlong) / (nextAlong - previousAlong)
  return timestamp - departure - fraction * (arrival - departure)
}
