import type { Feature } from "../../core/feature.ts"
import { clearExpiredCodes } from "./codes.ts"
import { endpoints } from "./endpoints.ts"
import { clearIdleSessions } from "./sessions.ts"

export { authenticate } from "./access-tokens.ts"
export { openSession } from "./sessions.ts"

export const auth: Feature = {
  endpoints,
  schedules: [
    { name: "clear-expired-codes", every: "hour", run: clearExpiredCodes },
    { name: "clear-idle-sessions", every: "hour", run: clearIdleSessions },
  ],
}
