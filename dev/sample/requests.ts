import type { SamplePart } from "./part.ts"

export const requests: SamplePart = {}
