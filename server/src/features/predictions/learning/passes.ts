import { isAtStart, nextStopAt, sectionsOf, shareDone } from "../following/course.ts"
import { dueToLeave } from "../following/duty.ts"
import type { Journey, Pass, Step } from "../following/journey.ts"
import type { Experience } from "./experience.ts"
import { holdingAt, learnHolding } from "./holding.ts"
import { notePace, type Paces } from "./pace.ts"
import { plannedTimes } from "./planned-times.ts"
import { longestOrdinary, type TravelTimes } from "./travel-times.ts"

/** Only a bus this early shows whether drivers wait at a stop. */
const CLEARLY_EARLY_SECONDS = 30
/** A stop that probably included a longer wait says nothing of the time that boarding takes. */
const NOTICEABLE_WAIT_SECONDS = 10

const learnFromPass = (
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
  const mayBeLayover = section.kind === "stop" || seconds > longestOrdinary(usual)
  if (isAtStart(pattern, section.from) && mayBeLayover) return

  if (duty && section.kind === "stop") {
    const early = dueToLeave(duty, section.call) - enteredAt - usual
    const likelyWait = early * holdingAt(experience, duty, section)
    if (early > CLEARLY_EARLY_SECONDS) {
      learnHolding(experience, duty, section, (seconds - usual) / early)
    }
    if (likelyWait > NOTICEABLE_WAIT_SECONDS) return
  }
  times.learn(planned, seconds, leftAt)
}

const wasHeld = (experience: Experience, journey: Journey, { from, seconds }: Step): boolean => {
  const { pattern, duty, along, at } = journey
  if (isAtStart(pattern, from)) return true
  const call = nextStopAt(pattern, from)
  const stop = sectionsOf(pattern).find((section) => section.call === call)
  if (!duty || !stop || along < stop.from) return false
  return at - seconds < dueToLeave(duty, call) && holdingAt(experience, duty, stop) >= 0.5
}

const usualSecondsOf = (times: TravelTimes, journey: Journey, { from }: Step): number => {
  let seconds = 0
  for (const planned of plannedTimes(journey)) {
    if (planned.section.from > journey.along) break
    const share = shareDone(planned.section, journey.along) - shareDone(planned.section, from)
    if (share > 0) seconds += share * times.usual(planned)
  }
  return seconds
}

/** Learns the bus's pace, and the times of the sections that it was seen to drive right through. */
export const learnFromStep = (
  experience: Experience,
  times: TravelTimes,
  { journey, step }: { journey: Journey; step: Step },
  paces: Paces,
): void => {
  // Time spent waiting for the timetable says nothing of how fast a bus drives.
  if (!wasHeld(experience, journey, step)) {
    const usual = usualSecondsOf(times, journey, step)
    for (const pace of Object.values(paces)) notePace(pace, step.seconds, usual)
  }
  for (const pass of step.passes) learnFromPass(experience, times, journey, pass)
}
