import type { Pattern } from "../../timetable/index.ts"
import { firstWhere } from "../numbers.ts"
import { type Candidate, isDrivable } from "./candidates.ts"
import { isAtEnd, isAtStart, isNearEnd, nextStopAt, type Section, sectionsOf } from "./course.ts"
import { type Duty, dueToLeave } from "./duty.ts"
import { hasDrawnShape } from "./projection.ts"

/** Passing times are read only between fixes this close to the shape, and to each other. */
const TIMED_METRES = 60
const TIMED_SECONDS = 200
/** Further back than this is no GPS noise: the bus was not where it was thought to be. */
const ROLLBACK_METRES = 200
/** How long a bus stands, with no departure to wait for, before it counts as out of service. */
const PARKED_SECONDS = { nearTheEnd: 90, elsewhere: 1200 }

/** One bus's way along one pattern. */
export type Journey = {
  readonly pattern: Pattern
  duty?: Duty
  /** Never falls once the bus has left the terminus. */
  along: number
  at: number
  /** Metres from the bus to its place on the shape. */
  away: number
  isOnShape: boolean
  isOver: boolean
  /** When the bus entered the section that it is in, if that was seen. */
  enteredAt?: number
}

/** A section that a bus was seen to leave. */
export type Pass = { section: Section; enteredAt?: number; leftAt: number }

/** What a bus did between two well-placed fixes. */
export type Step = { from: number; seconds: number; passes: Pass[] }

const isOnShape = ({ pattern, away }: Candidate): boolean =>
  away <= TIMED_METRES || !hasDrawnShape(pattern)

export const beginJourney = (place: Candidate): Journey => ({
  pattern: place.pattern,
  duty: undefined,
  along: place.along,
  at: place.fix.at,
  away: place.away,
  isOnShape: isOnShape(place),
  isOver: false,
  enteredAt: undefined,
})

export const continues = (journey: Journey, { pattern, along, fix }: Candidate): boolean =>
  pattern === journey.pattern &&
  along >= journey.along - ROLLBACK_METRES &&
  isDrivable(along - journey.along, fix.at - journey.at)

export const hasEnded = ({ pattern, duty, along, at }: Journey, standing: number): boolean => {
  if (isAtEnd(pattern, along)) return true
  if (isNearEnd(pattern, along)) return standing > PARKED_SECONDS.nearTheEnd
  const overdue = duty ? at - dueToLeave(duty, nextStopAt(pattern, along)) : Infinity
  return Math.min(standing, overdue) > PARKED_SECONDS.elsewhere
}

/** Moves the journey on. Returns nothing where the fixes are too poor to time the bus by. */
export const advance = (journey: Journey, place: Candidate): Step | undefined => {
  const { pattern, along: from, at: since, isOnShape: wasOnShape } = journey
  const seconds = place.fix.at - since
  journey.along = isAtStart(pattern, from) ? place.along : Math.max(from, place.along)
  journey.at = place.fix.at
  journey.away = place.away
  journey.isOnShape = isOnShape(place)
  if (!wasOnShape || !journey.isOnShape || seconds > TIMED_SECONDS) {
    journey.enteredAt = undefined
    return undefined
  }

  const sections = sectionsOf(pattern)
  const sectionAt = (along: number): number => firstWhere(sections, ({ to }) => to > along)
  const passes = sections.slice(sectionAt(from), sectionAt(journey.along)).map((section) => {
    const leftAt = since + (seconds * (section.to - from)) / (journey.along - from)
    const pass = { section, enteredAt: journey.enteredAt, leftAt }
    journey.enteredAt = leftAt
    return pass
  })
  return { from, seconds, passes }
}
