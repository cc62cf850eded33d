import type { Feature } from "../../core/feature.ts"
import { endpoints } from "./endpoints.ts"

export { recordStaffAction } from "./record.ts"

export const audit: Feature = { endpoints }
