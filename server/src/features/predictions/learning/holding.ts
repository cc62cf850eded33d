import { type Duty, dueToArrive, dueToLeave } from "../following/duty.ts"
import { clamp } from "../numbers.ts"
import { addToAverage, averageOr } from "./average.ts"
import type { Experience } from "./experience.ts"

/** What is assumed of each kind of call until the town's drivers show otherwise. */
const KINDS = {
  layover: { key: "holding at layovers", assumed: 0.9 },
  timingPoint: { key: "holding at timing points", assumed: 0.5 },
  plain: { key: "holding at plain stops", assumed: 0 },
}
const LAYOVER_SECONDS = 60
/** In early buses: how much the level above counts for, and how many are remembered. */
const TOWN = { prior: 5, memory: 1000 }
const STOP = { prior: 4, memory: 30 }

const kindOf = (duty: Duty, call: number): { key: string; assumed: number } => {
  if (dueToLeave(duty, call) - dueToArrive(duty, call) >= LAYOVER_SECONDS) return KINDS.layover
  return duty.trip.pattern.stops[call]?.timingPoint ? KINDS.timingPoint : KINDS.plain
}

const stopKey = ({ trip }: Duty, call: number): string =>
  `holding ${JSON.stringify(trip.pattern.stops[call]?.stop.id)}`

/** The share of its earliness that a bus waits out at this call. */
export const holdingAt = (experience: Experience, duty: Duty, call: number): number => {
  const { key, assumed } = kindOf(duty, call)
  const inTown = averageOr(experience.recall(key, 2), 0, assumed, TOWN.prior)
  return clamp(averageOr(experience.recall(stopKey(duty, call), 2), 0, inTown, STOP.prior), 0, 1)
}

export const learnHolding = (
  experience: Experience,
  duty: Duty,
  call: number,
  shareWaited: number,
): void => {
  // Wider than 0 to 1, so that chance on either side cancels out.
  const share = clamp(shareWaited, -0.5, 1.5)
  addToAverage(experience.revise(kindOf(duty, call).key, 2), 0, share, TOWN.memory)
  addToAverage(experience.revise(stopKey(duty, call), 2), 0, share, STOP.memory)
}
