import { bearingBetween, metresBetween } from "@meydan/contracts"
import { type Candidate, type Fix, opposition } from "./candidates.ts"
import { isAtStart, isPastHalfway } from "./course.ts"
import { type Duty, dueToLeave } from "./duty.ts"

/** Buses wait in yards and side streets this near to their first stop. */
const LAYOVER_METRES = 400
const FURTHEST_METRES = 8000
/** A trip that its bus has not begun this long after its time is no longer waited for. */
const OVERDUE_SECONDS = 20 * 60

/**
 * How far a bus has got with the trip that the feed names. It is `unknown` if the bus bore the
 * trip's id when first seen, and `assigned` if it was seen to take it.
 */
export type Stage = "unknown" | "assigned" | "approaching" | "begun" | "stale"

export type Sighting = { fix: Fix; movedTowards: number | null; place?: Candidate }

const isServing = ({ trip }: Duty, { place, movedTowards }: Sighting): boolean => {
  if (place?.pattern !== trip.pattern) return false
  if (isAtStart(trip.pattern, place.along)) return true
  const isGoingItsWay = movedTowards === null || opposition(movedTowards, place.bearing) < 0.5
  return isGoingItsWay && !isPastHalfway(trip.pattern, place.along)
}

/**
 * Feeds name a trip while its bus is still coming from the depot, or ending the trip before.
 * Such a bus is placed at the trip's first stop, `away` by the distance that it has yet to go.
 */
export const approaching = (duty: Duty, stage: Stage, seen: Sighting): Candidate | undefined => {
  const { fix, movedTowards, place } = seen
  const { pattern } = duty.trip
  const [first] = pattern.stops
  const overdue = fix.at - dueToLeave(duty, 0)
  if (!first || isServing(duty, seen)) return undefined
  if (overdue > (stage === "unknown" ? 0 : OVERDUE_SECONDS)) return undefined

  const away = metresBetween(fix.point, first.stop)
  const bearing = bearingBetween(fix.point, first.stop)
  const isComing =
    stage === "approaching" ||
    away <= LAYOVER_METRES ||
    (place !== undefined && overdue <= 0) ||
    (movedTowards !== null && opposition(movedTowards, bearing) < 0.25)
  if (!isComing || away > FURTHEST_METRES) return undefined
  return { along: first.along, away, bearing, pattern, cost: 0, fix }
}
