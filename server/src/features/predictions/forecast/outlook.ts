import { shareDone } from "../following/course.ts"
import { dueToArrive, dueToLeave } from "../following/duty.ts"
import type { Journey } from "../following/journey.ts"
import type { Experience } from "../learning/experience.ts"
import { holdingAt } from "../learning/holding.ts"
import { plannedTimes } from "../learning/planned-times.ts"
import type { TravelTimes } from "../learning/travel-times.ts"

/** A bus that waited for its time is clear of the stop about this long after it. */
const PULLING_OUT_SECONDS = 30
/** A bus this early at a stop where it waits leaves on time, whatever happened on the way. */
const AMPLE_SLACK_SECONDS = 60

/** The way to one stop ahead, if the bus does as buses usually do. All times count from now. */
export type Outlook = {
  call: number
  /** Seconds of driving and boarding. */
  moving: number
  /** Seconds of waiting for the timetable. */
  held: number
  /** The part of `moving` whose errors no later wait will absorb. */
  exposed: number
  /** The extra seconds that the buses ahead took. */
  jam: number
  /** Seconds of driving by the timetable. */
  planned: number
  /** How late the bus would arrive. */
  delay: number
}

/** Drives the rest of the journey in thought, and notes each stop that the bus has yet to reach. */
export const lookAhead = (
  experience: Experience,
  times: TravelTimes,
  journey: Journey,
  departsIn: number,
): Outlook[] => {
  const { duty, along, at } = journey
  const outlooks: Outlook[] = []
  let [moving, held, exposed, jam, planned] = [0, departsIn, 0, 0, 0]

  for (const time of plannedTimes(journey)) {
    const { section } = time
    if (section.to <= along) continue
    const share = 1 - shareDone(section, along)
    const seconds = share * times.usual(time)
    moving += seconds
    exposed += seconds
    jam += share * times.surprise(time, at)
    planned += share * time.seconds

    if (section.kind === "road") {
      const call = section.call + 1
      const delay = duty ? at + moving + held - dueToArrive(duty, call) : 0
      outlooks.push({ call, moving, held, exposed, jam, planned, delay })
    } else if (duty && section.call > 0) {
      const early = dueToLeave(duty, section.call) + PULLING_OUT_SECONDS - (at + moving + held)
      if (early <= 0) continue
      const holding = holdingAt(experience, duty, section)
      held += holding * early
      exposed *= 1 - holding * Math.min(1, early / AMPLE_SLACK_SECONDS)
    }
  }
  return outlooks
}
