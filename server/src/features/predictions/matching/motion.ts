import { bearingBetween, metresBetween, type Point } from "@meydan/contracts"

/** A smaller displacement may be GPS noise around a stationary bus. */
const MIN_MOVEMENT_METRES = 30

/** The end point, time and heading of a vehicle's last movement. */
export type Motion = { point: Point; timestamp: number; heading: number | null }

/** Returns `previous` itself while the vehicle is stationary. */
export const updateMotion = (
  previous: Motion | undefined,
  point: Point,
  timestamp: number,
): Motion => {
  if (!previous) return { point, timestamp, heading: null }
  if (metresBetween(previous.point, point) < MIN_MOVEMENT_METRES) return previous
  return { point, timestamp, heading: bearingBetween(previous.point, point) }
}
