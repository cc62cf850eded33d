import type { Feature } from "../../core/feature.ts"

export { recordStaffAction } from "./record.ts"

export const audit: Feature = {}
