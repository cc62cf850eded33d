import type { SamplePart } from "./part.ts"

export const shops: SamplePart = {}
