import type { Section } from "../following/course.ts"
import { addToAverage, averageOr } from "./average.ts"
import type { Experience } from "./experience.ts"
import { PERIODS } from "./periods.ts"
import { HINTS, type PlannedTime } from "./planned-times.ts"
import { estimator, type Regression, train } from "./regression.ts"

// A section's lesson: an average for each period, one for all of them, then the latest surprise.
const ALL_DAY = PERIODS
const SURPRISE = 2 * (PERIODS + 1)
const SURPRISED_AT = SURPRISE + 1
const LENGTH = SURPRISED_AT + 1

/** In passes: how much the level above counts for, and how many are remembered. */
const ALL_DAY_PASSES = { prior: 3, memory: 60 }
const PERIOD_PASSES = { prior: 10, memory: 30 }
/** A jam that one bus met says little about the road this much later. */
const JAM_SECONDS = 1800

/** How the town's buses differ from its timetable, for sections that none has been timed on. */
const TIMETABLE_BIAS: Record<Section["kind"], Regression> = {
  stop: { key: "bias at stops", size: HINTS, caution: 400, memory: 50_000 },
  road: { key: "bias on roads", size: HINTS, caution: 400, memory: 50_000 },
}

/** Any longer is a breakdown or a tea break, which must not become the road's usual time. */
export const longestOrdinary = (usualSeconds: number): number => 2 * usualSeconds + 90

export type TravelTimes = {
  /** The seconds that a section usually takes in this period. */
  usual: (planned: PlannedTime) => number
  /** How many seconds more the last few buses took, fading with time. */
  surprise: (planned: PlannedTime, at: number) => number
  learn: (planned: PlannedTime, seconds: number, at: number) => void
}

export const travelTimesIn = (experience: Experience, period: number): TravelTimes => {
  const stopBias = estimator(experience, TIMETABLE_BIAS.stop)
  const roadBias = estimator(experience, TIMETABLE_BIAS.road)

  const usual: TravelTimes["usual"] = ({ section, seconds, hints, tempo }) => {
    const lesson = experience.recall(section.key, LENGTH)
    const bias = section.kind === "stop" ? stopBias(hints) : roadBias(hints)
    const untimed = Math.max(seconds / 4, seconds + bias)
    const allDay = tempo * averageOr(lesson, ALL_DAY, untimed / tempo, ALL_DAY_PASSES.prior)
    return averageOr(lesson, period, allDay, PERIOD_PASSES.prior)
  }

  const surprise: TravelTimes["surprise"] = ({ section }, at) => {
    const lesson = experience.recall(section.key, LENGTH)
    if (!lesson) return 0
    const age = Math.abs(at - (lesson[SURPRISED_AT] ?? 0))
    return (lesson[SURPRISE] ?? 0) * Math.exp(-age / JAM_SECONDS)
  }

  const learn: TravelTimes["learn"] = (planned, taken, at) => {
    const { section, hints, tempo } = planned
    const expected = usual(planned)
    const seconds = Math.min(taken, longestOrdinary(expected))
    const earlierSurprise = surprise(planned, at)
    const lesson = experience.revise(section.key, LENGTH)
    addToAverage(lesson, ALL_DAY, seconds / tempo, ALL_DAY_PASSES.memory)
    addToAverage(lesson, period, seconds, PERIOD_PASSES.memory)
    lesson[SURPRISE] = (earlierSurprise + seconds - expected) / 2
    lesson[SURPRISED_AT] = at
    train(experience, TIMETABLE_BIAS[section.kind], [
      { inputs: hints, outcome: seconds - planned.seconds, weight: 1 / (planned.seconds + 10) },
    ])
  }

  return { usual, surprise, learn }
}
