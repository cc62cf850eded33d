import type { Feature } from "../../core/feature.ts"

export const blood: Feature = {}
