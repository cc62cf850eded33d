import { z } from "zod"

/** What the town did in the last seven days. */
export const weekTogetherSchema = z.object({
  problemsFixed: z.number(),
  placesVisited: z.number(),
  neighboursJoined: z.number(),
})
export type WeekTogether = z.infer<typeof weekTogetherSchema>
