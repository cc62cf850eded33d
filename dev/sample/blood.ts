import type { SamplePart } from "./part.ts"

export const blood: SamplePart = {}
