import type { Feature } from "../../core/feature.ts"

export { awardPoints, holdBalances } from "./award.ts"
export { entering, enterPoints } from "./ledger.ts"

export const points: Feature = {}
