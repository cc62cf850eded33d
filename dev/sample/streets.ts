import type { SamplePart } from "./part.ts"

export const streets: SamplePart = {}
