import type { Feature } from "../../core/feature.ts"
import { endpoints } from "./endpoints.ts"

export { acceptInvite } from "./accept.ts"

export const invites: Feature = { endpoints }
