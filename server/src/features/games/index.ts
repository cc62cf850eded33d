import type { Feature } from "../../core/feature.ts"
import { endpoints } from "./endpoints.ts"
import { clearOldRounds } from "./rounds.ts"
import { answerLists } from "./word/deal.ts"

export const games: Feature = {
  endpoints,
  schedules: [{ name: "clear-old-rounds", every: "hour", run: clearOldRounds }],
  // A mistake in the town's word list must stop the start, and not somebody's round.
  start: (deps) => Promise.resolve(void answerLists(deps)),
}
