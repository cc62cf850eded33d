import { fold, metresBetween, type Point } from "@meydan/contracts"
import { memoizeByObject } from "../../../core/memoize.ts"
import type { VehicleReport } from "../../../ports/vehicle-feed.ts"
import { addTo, type Line, type Timetable } from "../../timetable/index.ts"

/** "Ç-03", "ç 3" and "C3" are one name. */
const looseName = (name: string): string =>
  (fold(name).match(/\p{L}+|\d+|\+/gu) ?? []).map((part) => part.replace(/^0+(?=\d)/, "")).join(" ")

const linesByName = memoizeByObject((timetable: Timetable) => {
  const exact = new Map<string, Line[]>()
  const loose = new Map<string, Line[]>()
  for (const line of timetable.lines.values()) {
    for (const name of new Set([line.name, line.longName])) {
      addTo(exact, name, line)
      addTo(loose, looseName(name), line)
    }
  }
  loose.delete("")
  return { exact, loose }
})

const metresToLine = (timetable: Timetable, line: Line, point: Point): number =>
  (timetable.patternsByLine.get(line.id) ?? [])
    .flatMap(({ stops }) => stops)
    .reduce((least, { stop }) => Math.min(least, metresBetween(stop, point)), Number.MAX_VALUE)

/** A bus leaves one line for its namesake only when that one's stops are nearer by this much. */
const CHANGE_OF_LINE_METRES = 500

/** The line of a report: by its id, by its trip, or by the name that riders know. */
export const lineOf = (
  timetable: Timetable,
  report: VehicleReport,
  lastLineId?: string,
): Line | undefined => {
  const { line: name = "", tripId = "" } = report
  const known = timetable.lines.get(name) ?? timetable.tripsById.get(tripId)?.[0]?.pattern.line
  if (known) return known
  const { exact, loose } = linesByName(timetable)
  const namesakes = exact.get(name) ?? loose.get(looseName(name)) ?? []
  const distance = (line: Line): number =>
    metresToLine(timetable, line, report) - (line.id === lastLineId ? CHANGE_OF_LINE_METRES : 0)
  return namesakes.toSorted((a, b) => distance(a) - distance(b))[0]
}
