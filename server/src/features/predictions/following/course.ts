import type { Pattern } from "../../timetable/index.ts"
import { clamp, firstWhere } from "../numbers.ts"

/** A bus is at a stop from this far before it until this far after. */
export const AT_STOP_METRES = 25
/** Buses lay over anywhere this near their first or last stop. */
const TERMINUS_METRES = 150

/** A stretch of a pattern that is timed on its own: a stop, or the road from it to the next. */
export type Section = {
  kind: "stop" | "road"
  /** The index of the stop that it is, or leaves. */
  call: number
  from: number
  to: number
  /** Made of stop ids, so that lines share it and it outlives an import. */
  key: string
  /** The same for what is learned about waiting at its stop. */
  holdingKey: string
}

const divide = ({ stops }: Pattern): Section[] =>
  stops.flatMap(({ stop, along }, call): Section[] => {
    const next = stops[call + 1]
    if (!next) return []
    const link = JSON.stringify([stop.id, next.stop.id])
    const to = next.along - AT_STOP_METRES
    const leaves = Math.min(along + AT_STOP_METRES, to)
    const from = along - AT_STOP_METRES
    const holdingKey = `holding ${JSON.stringify(stop.id)}`
    return [
      { kind: "stop", call, from, to: leaves, key: `stop ${link}`, holdingKey },
      { kind: "road", call, from: leaves, to, key: `road ${link}`, holdingKey },
    ]
  })

const divided = new WeakMap<Pattern, Section[]>()

/** End to end, from reaching the first stop to reaching the last. */
export const sectionsOf = (pattern: Pattern): Section[] => {
  const known = divided.get(pattern)
  if (known) return known
  const sections = divide(pattern)
  divided.set(pattern, sections)
  return sections
}

/** How much of a section lies behind a bus. */
export const shareDone = ({ from, to }: Section, along: number): number =>
  along >= to ? 1 : clamp((along - from) / (to - from), 0, 1)

const metresFromStart = ({ stops }: Pattern, along: number): number =>
  along - (stops[0]?.along ?? 0)

const metresToEnd = ({ stops }: Pattern, along: number): number =>
  (stops.at(-1)?.along ?? 0) - along

export const isAtStart = (pattern: Pattern, along: number): boolean =>
  metresFromStart(pattern, along) <= TERMINUS_METRES

export const isNearEnd = (pattern: Pattern, along: number): boolean =>
  metresToEnd(pattern, along) <= TERMINUS_METRES

export const isAtEnd = (pattern: Pattern, along: number): boolean =>
  metresToEnd(pattern, along) <= AT_STOP_METRES

export const isPastHalfway = (pattern: Pattern, along: number): boolean =>
  metresFromStart(pattern, along) > metresToEnd(pattern, along)

/** The first stop that a bus here has not left. */
export const nextStopAt = ({ stops }: Pattern, along: number): number =>
  firstWhere(stops, (call) => call.along + AT_STOP_METRES > along)
