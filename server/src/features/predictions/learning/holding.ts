import type { Section } from "../following/course.ts"
import { type Duty, laysOver } from "../following/duty.ts"
import { clamp } from "../numbers.ts"
import { addToAverage, averageOr } from "./average.ts"
import type { Experience } from "./experience.ts"

/** What is assumed of each kind of call until the town's drivers show otherwise. */
const KINDS = {
  layover: { key: "holding at layovers", assumed: 0.9 },
  timingPoint: { key: "holding at timing points", assumed: 0.5 },
  plain: { key: "holding at plain stops", assumed: 0 },
}
/** In early buses: how much the level above counts for, and how many are remembered. */
const TOWN = { prior: 5, memory: 1000 }
const STOP = { prior: 4, memory: 30 }
/** An average this near to never or to always differs from it only by chance. */
const CHANCE = 0.1
/** Each lesson here is one average. */
const LENGTH = 2

const kindOf = ({ trip }: Duty, { call }: Section): { key: string; assumed: number } => {
  if (laysOver(trip.timing, call)) return KINDS.layover
  return trip.pattern.stops[call]?.timingPoint ? KINDS.timingPoint : KINDS.plain
}

/** The share of its earliness that a bus waits out at a stop. */
export const holdingAt = (experience: Experience, duty: Duty, stop: Section): number => {
  const { key, assumed } = kindOf(duty, stop)
  const inTown = averageOr(experience.recall(key, LENGTH), 0, assumed, TOWN.prior)
  const here = averageOr(experience.recall(stop.holdingKey, LENGTH), 0, inTown, STOP.prior)
  return clamp((here - CHANCE) / (1 - 2 * CHANCE), 0, 1)
}

export const learnHolding = (
  experience: Experience,
  duty: Duty,
  stop: Section,
  shareWaited: number,
): void => {
  // Wider than 0 to 1, so that chance on either side cancels out.
  const share = clamp(shareWaited, -0.5, 1.5)
  addToAverage(experience.revise(kindOf(duty, stop).key, LENGTH), 0, share, TOWN.memory)
  addToAverage(experience.revise(stop.holdingKey, LENGTH), 0, share, STOP.memory)
}
