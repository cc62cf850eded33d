import type { SamplePart } from "./part.ts"

export const pharmacies: SamplePart = {}
