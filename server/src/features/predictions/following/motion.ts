import { bearingBetween, metresBetween, type Point } from "@meydan/contracts"

/** Less than this may be GPS noise around a standing bus. */
const REAL_MOVE_METRES = 30

/** Where and when a bus last really moved, and which way. */
export type Motion = { point: Point; at: number; heading: number | null }

/** The same object for as long as the bus stands. */
export const move = (before: Motion | undefined, point: Point, at: number): Motion => {
  if (!before) return { point, at, heading: null }
  if (metresBetween(before.point, point) < REAL_MOVE_METRES) return before
  return { point, at, heading: bearingBetween(before.point, point) }
}
