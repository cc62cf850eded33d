import type { Feature } from "../../core/feature.ts"
import { endpoints } from "./endpoints.ts"

export const profile: Feature = { endpoints }
