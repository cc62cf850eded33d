import type { Direction } from "@meydan/contracts"
import { memoizeByObject } from "../../../core/memoize.ts"
import type { Pattern, Timetable } from "../../timetable/index.ts"

const weightOf = ({ trips, stops }: Pattern): number => trips.length * stops.length

/** The variant that stands for a direction on the line's page: the one that makes most calls. */
export const mainPattern = (
  timetable: Timetable,
  lineId: string,
  direction: Direction,
): Pattern | undefined =>
  timetable.patternsByLine
    .get(lineId)
    ?.filter((pattern) => pattern.direction === direction)
    .sort((a, b) => weightOf(b) - weightOf(a))[0]

/** For each call of a pattern, its place among the main pattern's stops, if it has one. */
const rungsIn = memoizeByObject((timetable: Timetable) =>
  memoizeByObject((pattern: Pattern) => {
    const ladder = (mainPattern(timetable, pattern.line.id, pattern.direction) ?? pattern).stops
    let reached = -1
    return pattern.stops.map(({ stop }) => {
      const rung = ladder.findIndex((call, index) => index > reached && call.stop === stop)
      return rung < 0 ? undefined : (reached = rung)
    })
  }),
)

/** Undefined while a variant is away from the main pattern's stops. */
export const ladderPosition = (
  timetable: Timetable,
  { pattern, nextStop, along }: { pattern: Pattern; nextStop: number; along: number },
): number | undefined => {
  const rungs = rungsIn(timetable)(pattern)
  const [behind, ahead] = [rungs[nextStop - 1], rungs[nextStop]]
  const [from, to] = [pattern.stops[nextStop - 1], pattern.stops[nextStop]]
  if (behind === undefined || ahead === undefined || !from || !to) return ahead ?? behind
  const share = Math.min(1, Math.max(0, (along - from.along) / (to.along - from.along || 1)))
  return Math.round((behind + (ahead - behind) * share) * 100) / 100
}
