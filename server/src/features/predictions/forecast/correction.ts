import type { Experience } from "../learning/experience.ts"
import { estimator, type Regression, type Sample, train } from "../learning/regression.ts"
import { clamp } from "../numbers.ts"
import type { Outlook } from "./outlook.ts"
import type { Situation } from "./situation.ts"

/** The likeliest seconds to a stop, and the usual error of such an estimate. */
export type Estimate = { seconds: number; spread: number }

export type Outcome = { situation: Situation; outlook: Outlook; actual: number }

type Models = { shift: Regression; spread: Regression }

const modelsFor = (state: string): Models => ({
  shift: { key: `shift while ${state}`, size: 18, caution: 2000, memory: 500_000 },
  spread: { key: `spread while ${state}`, size: 5, caution: 50, memory: 500_000 },
})
const RUNNING = modelsFor("running")
const WAITING = modelsFor("waiting")

/** The error to expect before any has been seen. Chance delays add up like a random walk. */
const assumedSpread = ({ moving }: Outlook): number => 2 * Math.sqrt(moving + 15)

const shiftInputs = (bus: Situation, way: Outlook): number[] => {
  const soon = way.exposed / (way.exposed + 30)
  const far = way.exposed / (way.exposed + 600)
  return [
    30 * soon,
    0.3 * way.exposed,
    0.5 * Math.min(way.held, 180),
    way.jam,
    way.planned - way.moving,
    far * clamp(way.delay, -300, 0),
    far * clamp(way.delay, 0, 300),
    0.3 * far * clamp(way.delay, -900, 900),
    30 * soon * bus.slowNow,
    200 * far * bus.slowLately,
    way.exposed * bus.slowToday,
    way.exposed * bus.slowTown,
    20 * Math.min(1, bus.standing / 30),
    0.3 * Math.min(bus.standing, 300),
    bus.isAtStop ? 20 : 0,
    bus.isOnShape ? 0 : 60,
    bus.departsIn > 0 ? 60 : 0,
    bus.isWaiting ? 100 : 10,
  ]
}

const spreadInputs = (bus: Situation, way: Outlook): number[] => [
  1,
  way.moving / (way.moving + 300),
  Math.min(way.held, 180) / assumedSpread(way) / 3,
  Math.min(bus.standing, 180) / assumedSpread(way) / 3,
  1 - way.exposed / (way.moving + 1),
]

/** Corrects the outlooks of one bus by how such outlooks have turned out in this town. */
export const corrector = (
  experience: Experience,
  situation: Situation,
): ((outlook: Outlook) => Estimate) => {
  const models = situation.isWaiting ? WAITING : RUNNING
  const shiftOf = estimator(experience, models.shift)
  const spreadOf = estimator(experience, models.spread)
  return (outlook) => ({
    seconds: outlook.moving + outlook.held + shiftOf(shiftInputs(situation, outlook)),
    spread: assumedSpread(outlook) * Math.max(0.1, 1 + spreadOf(spreadInputs(situation, outlook))),
  })
}

const learnModels = (experience: Experience, models: Models, outcomes: Outcome[]): void => {
  const shiftOf = estimator(experience, models.shift)
  const shifts: Sample[] = []
  const spreads: Sample[] = []
  for (const { situation, outlook, actual } of outcomes) {
    const inputs = shiftInputs(situation, outlook)
    const outcome = actual - outlook.moving - outlook.held
    const scale = assumedSpread(outlook)
    const error = Math.abs(outcome - shiftOf(inputs)) / scale
    // Huber's weights: the fit follows the usual bus, and one that broke down cannot drag it.
    shifts.push({ inputs, outcome, weight: 1 / (Math.max(0.5, error) * scale ** 2) })
    spreads.push({
      inputs: spreadInputs(situation, outlook),
      outcome: Math.min(error, 5) - 1,
      weight: 1,
    })
  }
  train(experience, models.shift, shifts)
  train(experience, models.spread, spreads)
}

export const learnCorrection = (experience: Experience, outcomes: readonly Outcome[]): void => {
  const waiting = outcomes.filter(({ situation }) => situation.isWaiting)
  const running = outcomes.filter(({ situation }) => !situation.isWaiting)
  learnModels(experience, WAITING, waiting)
  learnModels(experience, RUNNING, running)
}
