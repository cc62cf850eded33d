import type { SamplePart } from "./part.ts"

export const feed: SamplePart = {}
