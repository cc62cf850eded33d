import type { Feature } from "../../core/feature.ts"
import { endpoints } from "./endpoints.ts"

export { getDutiesAt } from "./read.ts"

export const pharmacies: Feature = { endpoints }
