import { getSlowdownRatio, type Slowdowns } from "../learning/slowdown.ts"
import type { Traversal } from "../matching/traversal.ts"
import { getNextStopIndex, isNearStart, STOP_RADIUS_METRES } from "../network/pattern-position.ts"
import { getDelaySeconds, getScheduledDeparture } from "../network/trip-instance.ts"

/** The straight-line speed of a bus that is driving to its first stop. */
const DEADHEAD_METRES_PER_SECOND = 7

/** A vehicle's state at prediction time. */
export type VehicleFeatures = {
  /** The bus has not departed from its first stop. */
  isWaiting: boolean
  /** Until a waiting bus has reached both the first stop and its scheduled departure. */
  secondsToDeparture: number
  /** Undefined without a trip. Never negative for a waiting bus. */
  delaySeconds?: number
  stationarySeconds: number
  isAtStop: boolean
  isOnShape: boolean
  shortTermSlowdown: number
  mediumTermSlowdown: number
  longTermSlowdown: number
  fleetSlowdown: number
}

export const getVehicleFeatures = (
  traversal: Traversal,
  stationarySeconds: number,
  slowdowns: Slowdowns,
): VehicleFeatures => {
  const { pattern, tripInstance, along, timestamp, offsetMetres, isOnShape } = traversal
  const nextStopIndex = getNextStopIndex(pattern, along)
  const metresToNextStop = (pattern.stops[nextStopIndex]?.along ?? 0) - along
  const layoverSeconds = tripInstance
    ? Math.max(0, getScheduledDeparture(tripInstance, 0) - timestamp)
    : 0
  const isLayover = layoverSeconds > 0 && isNearStart(pattern, along)
  const isWaiting = nextStopIndex === 0 || isLayover
  const deadheadSeconds = (offsetMetres - STOP_RADIUS_METRES) / DEADHEAD_METRES_PER_SECOND
  return {
    isWaiting,
    secondsToDeparture: isWaiting ? Math.max(layoverSeconds, deadheadSeconds) : 0,
    delaySeconds: tripInstance && (isLayover ? 0 : getDelaySeconds(tripInstance, along, timestamp)),
    stationarySeconds,
    isAtStop: metresToNextStop <= STOP_RADIUS_METRES,
    isOnShape,
    shortTermSlowdown: getSlowdownRatio(slowdowns.shortTerm),
    mediumTermSlowdown: getSlowdownRatio(slowdowns.mediumTerm),
    longTermSlowdown: getSlowdownRatio(slowdowns.longTerm),
    fleetSlowdown: getSlowdownRatio(slowdowns.fleet),
  }
}
