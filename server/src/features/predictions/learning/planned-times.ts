import type { Pattern, Timing } from "../../timetable/index.ts"
import { type Section, sectionsOf } from "../following/course.ts"
import { laysOver, pauseAt } from "../following/duty.ts"
import type { Journey } from "../following/journey.ts"
import { clamp } from "../numbers.ts"

/** Metres a second, stops included. Times outside the limits are a timetable's fiction. */
const SPEED = { slowest: 1, usual: 6, fastest: 25 }
/** Timetables round to the minute, so a link's time is also read from this many on each side. */
const NEIGHBOURS = 2

/** What the timetable and the map suggest for a section, each in seconds. */
export type PlannedTime = {
  section: Section
  seconds: number
  /** The inputs from which a town learns how its timetable is usually wrong. */
  hints: number[]
  /** How slow this trip is meant to be beside the pattern's others: over 1 in the rush hour. */
  tempo: number
}

export const HINTS = 8
/** Puts a yes-or-no hint, such as "this is a busy stop", on the scale of the others. */
const MARK_SECONDS = 20

const drivingSeconds = ({ arrivals, departures }: Timing, from: number, to: number): number => {
  let seconds = 0
  for (let call = from; call < to; call++) {
    seconds += (arrivals[call + 1] ?? 0) - (departures[call] ?? 0)
  }
  return seconds
}

/** Seconds a metre over the link from `call`, and `spread` links on each side of it. */
const paceAround = ({ stops }: Pattern, timing: Timing, call: number, spread: number): number => {
  const from = Math.max(0, call - spread)
  const to = Math.min(stops.length - 1, call + 1 + spread)
  const metres = (stops[to]?.along ?? 0) - (stops[from]?.along ?? 0)
  const pace = drivingSeconds(timing, from, to) / Math.max(1, metres)
  return clamp(pace, 1 / SPEED.fastest, 1 / SPEED.slowest)
}

const tempoOf = ({ trips }: Pattern, timing: Timing): number => {
  const total = trips.reduce((sum, trip) => sum + (trip.timing.arrivals.at(-1) ?? 0), 0)
  return total > 0 ? clamp(((timing.arrivals.at(-1) ?? 0) * trips.length) / total, 0.5, 2) : 1
}

const plan = (pattern: Pattern, timing: Timing): PlannedTime[] => {
  const tempo = tempoOf(pattern, timing)
  const marksOf = (call: number): number[] => [
    laysOver(timing, call) ? MARK_SECONDS : 0,
    pattern.stops[call]?.timingPoint ? MARK_SECONDS : 0,
  ]
  return sectionsOf(pattern).map((section) => {
    const { kind, call } = section
    const metres = section.to - section.from
    const exact = metres * paceAround(pattern, timing, call, 0)
    const smooth = metres * paceAround(pattern, timing, call, NEIGHBOURS)
    const boarding = kind === "stop" && !laysOver(timing, call) ? pauseAt(timing, call) : 0
    const seconds = (exact + 2 * smooth) / 3 + boarding
    const hints = [
      seconds,
      exact - smooth,
      metres / SPEED.usual - seconds,
      Math.min(metres, MARK_SECONDS),
      ...marksOf(call),
      ...marksOf(call + 1),
    ]
    return { section, seconds, hints, tempo }
  })
}

const plans = new WeakMap<Pattern, Map<Timing, PlannedTime[]>>()

/** For each section of the journey. A bus on no trip borrows the times of a midday one. */
export const plannedTimes = ({ pattern, duty }: Journey): PlannedTime[] => {
  const timing = (duty?.trip ?? pattern.trips[pattern.trips.length >> 1])?.timing
  if (!timing) return []
  const known = plans.get(pattern)?.get(timing)
  if (known) return known
  const times = plan(pattern, timing)
  plans.set(pattern, (plans.get(pattern) ?? new Map<Timing, PlannedTime[]>()).set(timing, times))
  return times
}
