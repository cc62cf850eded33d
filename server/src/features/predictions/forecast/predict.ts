import type { Experience } from "../learning/experience.ts"
import { corrector } from "./correction.ts"
import { affordableLean, leanEarly } from "./lean.ts"
import type { Outlook } from "./outlook.ts"
import type { Situation } from "./situation.ts"

/** However it is corrected and leaned, no bus is said to need less of its usual time than this. */
const FASTEST_SHARE = 1 / 3

/** The seconds to tell riders for each outlook: in order, and never before the bus can leave. */
export const predict = (
  experience: Experience,
  situation: Situation,
  outlooks: readonly Outlook[],
): number[] => {
  const correct = corrector(experience, situation)
  const lean = affordableLean(experience)
  let seconds = 0
  return outlooks.map((outlook) => {
    const soonest = situation.departsIn + FASTEST_SHARE * outlook.moving
    seconds = Math.max(seconds, soonest, leanEarly(correct(outlook), lean))
    return seconds
  })
}
