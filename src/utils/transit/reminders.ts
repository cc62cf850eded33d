import { type Arrival, epochOf, MINUTE, SECOND } from "@meydan/contracts"
import { sameService } from "./departures"

export const REMINDER_MINUTES = 5

/** A phone refuses to schedule a notification for a moment that has passed. */
const SOONEST = 2 * SECOND
const SAME_BUS_WITHIN = 4 * MINUTE

export type BusReminder = {
  id: string
  stopId: string
  stopName: string
  /** As last seen. */
  arrival: Arrival
  /** Epoch milliseconds, by the server's clock. */
  dueAt: number
}

const idealTimeFor = ({ arrivesAt }: Arrival): number =>
  epochOf(arrivesAt) - REMINDER_MINUTES * MINUTE

export const canRemindOf = (arrival: Arrival, now: number): boolean => idealTimeFor(arrival) > now

export const reminderTimeFor = (arrival: Arrival, now: number): number =>
  Math.max(idealTimeFor(arrival), now + SOONEST)

/** A reminder that has rung, or is about to, is left alone: moving it could ring it twice. */
export const isPending = ({ dueAt }: BusReminder, now: number): boolean => dueAt > now + SOONEST

/** The reminder's bus among a stop's arrivals. Its id changes when it is matched to another trip. */
export const busOf = ({ arrival }: BusReminder, arrivals: Arrival[]): Arrival | undefined =>
  arrivals.find(({ id }) => id === arrival.id) ??
  arrivals.find(
    (other) =>
      sameService(other, arrival) &&
      Math.abs(epochOf(other.arrivesAt) - epochOf(arrival.arrivesAt)) < SAME_BUS_WITHIN,
  )

/** The reminder as a newer prediction moves it, or nothing if it stays as it is. */
export const movedBy = (
  arrival: Arrival | undefined,
  reminder: BusReminder,
  now: number,
): BusReminder | undefined =>
  arrival && isPending(reminder, now) && arrival.arrivesAt !== reminder.arrival.arrivesAt
    ? { ...reminder, arrival, dueAt: reminderTimeFor(arrival, now) }
    : undefined
