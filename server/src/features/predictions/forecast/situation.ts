import { AT_STOP_METRES, isAtStart, nextStopAt } from "../following/course.ts"
import { delayOf, dueToLeave } from "../following/duty.ts"
import type { Journey } from "../following/journey.ts"
import { type Paces, slowness } from "../learning/pace.ts"

/** Metres a second, as the crow flies, of a bus on its way to its first stop. */
const EMPTY_BUS_SPEED = 7

/** How a bus stands at the moment of a prediction. */
export type Situation = {
  /** It has yet to set off from its first stop. */
  isWaiting: boolean
  /** Seconds until a waiting bus is both there and due out. */
  departsIn: number
  /** Seconds behind the timetable, if it is on a trip. A waiting bus is never ahead of it. */
  delay?: number
  /** Seconds since it last moved. */
  standing: number
  isAtStop: boolean
  isOnShape: boolean
  slowNow: number
  slowLately: number
  slowToday: number
  slowTown: number
}

export const situationOf = (journey: Journey, standing: number, paces: Paces): Situation => {
  const { pattern, duty, along, at, away, isOnShape } = journey
  const nextStop = nextStopAt(pattern, along)
  const dueIn = duty ? Math.max(0, dueToLeave(duty, 0) - at) : 0
  const isWaiting = nextStop === 0 || (isAtStart(pattern, along) && dueIn > 0)
  return {
    isWaiting,
    departsIn: isWaiting ? Math.max(dueIn, (away - AT_STOP_METRES) / EMPTY_BUS_SPEED) : 0,
    delay: duty && (isWaiting && dueIn > 0 ? 0 : delayOf(duty, along, at)),
    standing,
    isAtStop: (pattern.stops[nextStop]?.along ?? 0) - along <= AT_STOP_METRES,
    isOnShape,
    slowNow: slowness(paces.now),
    slowLately: slowness(paces.lately),
    slowToday: slowness(paces.today),
    slowTown: slowness(paces.town),
  }
}
