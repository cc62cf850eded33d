import type { Feature } from "../../core/feature.ts"
import { commands } from "./replay/commands.ts"

export { type AccuracyCounts, summariseAccuracy } from "./accuracy.ts"
export { createModelStore, type ModelRecord } from "./learning/model-store.ts"
export { createTracker } from "./tracker.ts"
export type { BusRun, TrackedBus, Tracker } from "./types.ts"

export const predictions: Feature = { commands }
