import type { SamplePart } from "./part.ts"

export const transit: SamplePart = {}
