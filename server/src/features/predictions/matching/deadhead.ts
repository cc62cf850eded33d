import { bearingBetween, metresBetween } from "@meydan/contracts"
import { getBearingMismatch } from "../math.ts"
import { isLoop, isNearStart, isPastHalfway } from "../network/pattern-position.ts"
import {
  getDelaySeconds,
  getScheduledDeparture,
  type TripInstance,
} from "../network/trip-instance.ts"
import type { Candidate, Fix } from "./candidates.ts"
import { EN_ROUTE_TOLERANCE } from "./trip-assigner.ts"

/** Buses lay over in yards and side streets within this distance of the first stop. */
const LAYOVER_RADIUS_METRES = 400
const MAX_DEADHEAD_METRES = 8000
/** A bus that has not started its trip this long after the scheduled departure is not expected to. */
const MAX_OVERDUE_SECONDS = 20 * 60

/**
 * A vehicle's progress with its reported trip. It is "unknown" if the vehicle's first report had
 * the trip id, "assigned" if a later one introduced it, and "stale" once the trip has been run.
 */
export type TripPhase = "unknown" | "assigned" | "deadhead" | "started" | "stale"

/** A fix with its map-matching result. `motionHeading` ignores the feed's bearing. */
export type MatchedFix = { fix: Fix; motionHeading: number | null; candidate?: Candidate }

const isServingTrip = (instance: TripInstance, matched: MatchedFix): boolean => {
  const { fix, motionHeading, candidate } = matched
  const { pattern } = instance.trip
  if (candidate?.pattern !== pattern) return false
  const { along, bearing } = candidate
  if (isNearStart(pattern, along)) return true
  if (motionHeading !== null && getBearingMismatch(motionHeading, bearing) >= 0.5) return false
  if (!isPastHalfway(pattern, along)) return true

  // In the second half, the bus is either running early or completing its previous trip.
  if (isLoop(pattern)) return false
  if (fix.heading !== null) return getBearingMismatch(fix.heading, bearing) < 0.5
  return -getDelaySeconds(instance, along, fix.timestamp) <= EN_ROUTE_TOLERANCE.earlySeconds
}

/**
 * Feeds report a trip id while the bus is still coming from the depot or completing its previous
 * trip. For such a bus, returns a candidate at the trip's first stop, with the remaining
 * straight-line distance as `offsetMetres`.
 */
export const findDeadheadCandidate = (
  instance: TripInstance,
  phase: TripPhase,
  matched: MatchedFix,
): Candidate | undefined => {
  const { fix, motionHeading, candidate } = matched
  const { pattern } = instance.trip
  const [first] = pattern.stops
  const overdueSeconds = fix.timestamp - getScheduledDeparture(instance, 0)
  if (!first || isServingTrip(instance, matched)) return undefined
  if (overdueSeconds > (phase === "unknown" ? 0 : MAX_OVERDUE_SECONDS)) return undefined

  const offsetMetres = metresBetween(fix.point, first.stop)
  const bearing = bearingBetween(fix.point, first.stop)
  const isApproaching =
    phase === "deadhead" ||
    offsetMetres <= LAYOVER_RADIUS_METRES ||
    (candidate !== undefined && overdueSeconds <= 0) ||
    (motionHeading !== null && getBearingMismatch(motionHeading, bearing) < 0.25)
  if (!isApproaching || offsetMetres > MAX_DEADHEAD_METRES) return undefined
  return { along: first.along, offsetMetres, bearing, pattern, cost: 0, fix }
}
