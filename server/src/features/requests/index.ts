import type { Feature } from "../../core/feature.ts"
import { endpoints } from "./endpoints.ts"
import { staffEndpoints } from "./staff-endpoints.ts"

export const requests: Feature = { endpoints: [...endpoints, ...staffEndpoints] }
