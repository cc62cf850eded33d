import type { Feature } from "../../core/feature.ts"

export const feed: Feature = {}
