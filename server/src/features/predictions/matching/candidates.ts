import { metresBetween, type Point } from "@meydan/contracts"
import { clamp } from "../../../core/math.ts"
import type { Pattern } from "../../timetable/index.ts"
import { getBearingMismatch } from "../math.ts"
import { isNearStart } from "../network/pattern-position.ts"
import { hasShapeGeometry, type Projection, projectOntoShape } from "./projection.ts"

// Map matching with the Viterbi algorithm. Costs are negative log-likelihoods: 3 is about 1 in 20.
const COST = {
  entryAtStart: 2,
  entryMidRoute: 7,
  outlierFix: 6,
  impossibleSpeed: 2,
  oppositeHeading: 2.5,
}
const GPS_ERROR_METRES = 20
const STRAIGHT_SHAPE_ERROR_METRES = 80
/** Fixes closer together than this have correlated errors, so each gets less weight. */
const ERROR_CORRELATION_METRES = 100
const MAX_METRES_PER_SECOND = 40

/** A GPS fix. */
export type Fix = { point: Point; timestamp: number; heading: number | null }

/** A hypothesis of a vehicle's position. `cost` is relative to the best candidate's. */
export type Candidate = Projection & {
  pattern: Pattern
  cost: number
  /** The projected fix. It is older than the latest if this hypothesis treats that as an outlier. */
  fix: Fix
}

/** Whether a bus can advance `metres` in `seconds`, allowing for GPS noise. */
export const isReachable = (metres: number, seconds: number): boolean =>
  metres <= MAX_METRES_PER_SECOND * seconds + ERROR_CORRELATION_METRES

const getEmissionCost = (pattern: Pattern, projection: Projection, { heading }: Fix): number => {
  const errorMetres = hasShapeGeometry(pattern) ? GPS_ERROR_METRES : STRAIGHT_SHAPE_ERROR_METRES
  const mismatch = heading === null ? 0 : getBearingMismatch(heading, projection.bearing)
  return Math.log1p((projection.offsetMetres / errorMetres) ** 2) + COST.oppositeHeading * mismatch
}

/** Penalises the difference between the distance along the shape and the straight-line distance. */
const getTransitionCost = (previous: Candidate, projection: Projection, fix: Fix): number => {
  const shapeMetres = projection.along - previous.along
  const seconds = fix.timestamp - previous.fix.timestamp
  const straightMetres = metresBetween(previous.fix.point, fix.point)
  // Corners make the two differ, and a longer step can include more corners.
  const tolerance = GPS_ERROR_METRES + Math.min(seconds, 60) + straightMetres / 4
  const speedCost = isReachable(shapeMetres, seconds) ? 0 : COST.impossibleSpeed
  return Math.abs(shapeMetres - straightMetres) / tolerance + speedCost
}

/** One Viterbi step: the candidates on `patterns` after `fix`. */
export const updateCandidates = (
  previousCandidates: readonly Candidate[],
  patterns: readonly Pattern[],
  fix: Fix,
  movedMetres: number,
): Candidate[] => {
  const isFirstFix = previousCandidates.length === 0
  const emissionWeight = isFirstFix ? 1 : clamp(movedMetres / ERROR_CORRELATION_METRES, 0.3, 1)
  const candidates: Candidate[] = []
  for (const pattern of patterns) {
    for (const projection of projectOntoShape(pattern, fix.point)) {
      const { along, offsetMetres, bearing } = projection
      const entryCost = isNearStart(pattern, along) ? COST.entryAtStart : COST.entryMidRoute
      let cost = isFirstFix ? 0 : entryCost
      for (const previous of previousCandidates) {
        if (previous.pattern !== pattern || previous.cost >= cost) continue
        cost = Math.min(cost, previous.cost + getTransitionCost(previous, projection, fix))
      }
      cost += emissionWeight * getEmissionCost(pattern, projection, fix)
      candidates.push({ along, offsetMetres, bearing, pattern, cost, fix })
    }
  }
  for (const previous of previousCandidates) {
    if (previous.cost >= COST.entryAtStart) continue
    candidates.push({ ...previous, cost: previous.cost + COST.outlierFix })
  }
  const minCost = Math.min(...candidates.map(({ cost }) => cost))
  for (const candidate of candidates) candidate.cost -= minCost
  return candidates
}
