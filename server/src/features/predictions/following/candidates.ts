import { metresBetween, type Point } from "@meydan/contracts"
import type { Pattern } from "../../timetable/index.ts"
import { clamp } from "../numbers.ts"
import { isAtStart } from "./course.ts"
import { hasDrawnShape, type Place, placesNear } from "./projection.ts"

// Map matching by the Viterbi method. Costs are negative log-likelihoods: 3 is about 1 in 20.
const COST = {
  startingARun: 2,
  joiningMidway: 7,
  strayFix: 6,
  facingBackwards: 2.5,
}
const GPS_METRES = 20
const UNDRAWN_ROAD_METRES = 80
/** Fixes closer together than this share their error, so each counts for less. */
const INDEPENDENT_METRES = 100
const TOP_SPEED = 40

export type Fix = { point: Point; at: number; heading: number | null }

/** One account of where a bus is. `cost` is how much less likely it is than the best. */
export type Candidate = Place & {
  pattern: Pattern
  cost: number
  /** The fix that put it here. An older one than the latest means that the bus has strayed. */
  fix: Fix
}

/** Whether a bus can advance so far, GPS noise included. */
export const isDrivable = (metres: number, seconds: number): boolean =>
  metres <= TOP_SPEED * seconds + INDEPENDENT_METRES

/** 0 for the same bearing, 1 for the opposite. */
export const opposition = (a: number, b: number): number =>
  (1 - Math.cos(((a - b) * Math.PI) / 180)) / 2

const costOfPlace = (pattern: Pattern, { away, bearing }: Place, { heading }: Fix): number =>
  Math.log1p((away / (hasDrawnShape(pattern) ? GPS_METRES : UNDRAWN_ROAD_METRES)) ** 2) +
  (heading === null ? 0 : COST.facingBackwards * opposition(heading, bearing))

/** A bus goes about as far along its shape as it does over the ground. */
const costOfStep = (from: Candidate, to: Place, fix: Fix): number => {
  const advance = to.along - from.along
  const seconds = fix.at - from.fix.at
  if (!isDrivable(advance, seconds)) return Infinity
  const straight = metresBetween(from.fix.point, fix.point)
  return Math.abs(advance - straight) / (GPS_METRES + Math.min(seconds, 60) + straight / 4)
}

/** Every place on the patterns where the bus may now be, given where it may have been. */
export const nextCandidates = (
  earlier: readonly Candidate[],
  patterns: readonly Pattern[],
  fix: Fix,
  metresMoved: number,
): Candidate[] => {
  const isFirst = earlier.length === 0
  const evidence = isFirst ? 1 : clamp(metresMoved / INDEPENDENT_METRES, 0.3, 1)
  const candidates: Candidate[] = []
  for (const pattern of patterns) {
    for (const place of placesNear(pattern, fix.point)) {
      const { along, away, bearing } = place
      const entry = isAtStart(pattern, along) ? COST.startingARun : COST.joiningMidway
      let cost = isFirst ? 0 : entry
      for (const from of earlier) {
        if (from.pattern !== pattern || from.cost >= cost) continue
        cost = Math.min(cost, from.cost + costOfStep(from, place, fix))
      }
      cost += evidence * costOfPlace(pattern, place, fix)
      candidates.push({ along, away, bearing, pattern, cost, fix })
    }
  }
  for (const kept of earlier) {
    if (kept.cost < COST.startingARun) candidates.push({ ...kept, cost: kept.cost + COST.strayFix })
  }
  const least = Math.min(...candidates.map(({ cost }) => cost))
  for (const candidate of candidates) candidate.cost -= least
  return candidates
}
