import { z } from "zod"
import { idSchema, instantSchema } from "../core/index.ts"

export const CHECK_IN_METRES = 200
export const CHECK_IN_POINTS = 20

export const visitSchema = z.object({ placeId: idSchema, visitedAt: instantSchema })
export type Visit = z.infer<typeof visitSchema>

export const checkInSchema = visitSchema.extend({ pointsEarned: z.number() })
export type CheckIn = z.infer<typeof checkInSchema>
