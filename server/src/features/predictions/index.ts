import type { Feature } from "../../core/feature.ts"
import { commands } from "./replay/commands.ts"

export { type AccuracyTally, summariseAccuracy } from "./accuracy.ts"
export { createExperience, type Experience, type Lesson } from "./learning/experience.ts"
export { createTracker } from "./tracker.ts"
export type { BusReport, BusRun, FollowedBus, Tracker } from "./types.ts"

export const predictions: Feature = { commands }
