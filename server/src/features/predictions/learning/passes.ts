import { isAtStart, shareDone } from "../following/course.ts"
import { dueToLeave } from "../following/duty.ts"
import type { Journey, Pass, Step } from "../following/journey.ts"
import type { Experience } from "./experience.ts"
import { holdingAt, learnHolding } from "./holding.ts"
import { plannedTimes } from "./planned-times.ts"
import type { TravelTimes } from "./travel-times.ts"

/** Only a bus this early shows whether drivers wait at a stop. */
const CLEARLY_EARLY_SECONDS = 30
/** A stop that probably included a longer wait says nothing of the time that boarding takes. */
const NOTICEABLE_WAIT_SECONDS = 10

/** Learns from a bus that was timed through a whole section. */
export const learnFromPass = (
  experience: Experience,
  times: TravelTimes,
  journey: Journey,
  { section, enteredAt, leftAt }: Pass,
): void => {
  const planned = plannedTimes(journey).find((time) => time.section === section)
  if (enteredAt === undefined || !planned) return
  const { duty, pattern } = journey
  const seconds = leftAt - enteredAt
  const usual = times.usual(planned)
  const mayBeLayover = section.kind === "stop" || seconds > 2 * usual + 60
  if (isAtStart(pattern, section.from) && mayBeLayover) return

  if (duty && section.kind === "stop") {
    const early = dueToLeave(duty, section.call) - enteredAt - usual
    const likelyWait = early * holdingAt(experience, duty, section.call)
    if (early > CLEARLY_EARLY_SECONDS) {
      learnHolding(experience, duty, section.call, (seconds - usual) / early)
    }
    if (likelyWait > NOTICEABLE_WAIT_SECONDS) return
  }
  times.learn(planned, seconds, leftAt)
}

/** How long the ground that a step covered usually takes. */
export const usualSecondsOf = (times: TravelTimes, journey: Journey, { from }: Step): number => {
  let seconds = 0
  for (const planned of plannedTimes(journey)) {
    if (planned.section.from > journey.along) break
    const share = shareDone(planned.section, journey.along) - shareDone(planned.section, from)
    if (share > 0) seconds += share * times.usual(planned)
  }
  return seconds
}
