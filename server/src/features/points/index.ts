import type { Feature } from "../../core/feature.ts"
import { commands } from "./commands.ts"
import { endpoints } from "./endpoints.ts"

export { awardPoints, holdBalances } from "./award.ts"
export { entering, enterPoints } from "./ledger.ts"
export { forInviting, JOINED_BY_INVITE } from "./standing.ts"

export const points: Feature = { endpoints, commands }
