import { AT_STOP_METRES, isAtStart, nextStopAt } from "../following/course.ts"
import { dueToLeave } from "../following/duty.ts"
import type { Journey } from "../following/journey.ts"
import { freshPace, type Pace, slowness } from "../learning/pace.ts"

/** A bus's own pace over three spans, and that of all the town's buses. */
export type Paces = { now: Pace; lately: Pace; today: Pace; town: Pace }

export const freshPaces = (town: Pace): Paces => ({
  now: freshPace(40),
  lately: freshPace(400),
  today: freshPace(4000),
  town,
})

/** How a bus stands at the moment of a prediction. */
export type Situation = {
  /** It is at the terminus, and has yet to set off. */
  isWaiting: boolean
  /** Seconds until a waiting bus is due out. */
  departsIn: number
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
  const { pattern, duty, along, at, isOnShape } = journey
  const nextStop = nextStopAt(pattern, along)
  const dueIn = duty ? Math.max(0, dueToLeave(duty, 0) - at) : 0
  const isWaiting = nextStop === 0 || (isAtStart(pattern, along) && dueIn > 0)
  return {
    isWaiting,
    departsIn: isWaiting ? dueIn : 0,
    standing,
    isAtStop: (pattern.stops[nextStop]?.along ?? 0) - along <= AT_STOP_METRES,
    isOnShape,
    slowNow: slowness(paces.now),
    slowLately: slowness(paces.lately),
    slowToday: slowness(paces.today),
    slowTown: slowness(paces.town),
  }
}
