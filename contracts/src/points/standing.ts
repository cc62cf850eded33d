import { z } from "zod"

export const levelSchema = z.enum([
  "newcomer",
  "neighbour",
  "local",
  "fellow",
  "friend",
  "ambassador",
])
export type Level = z.infer<typeof levelSchema>

const badgeSchema = z.object({
  name: z.enum([
    "firstStep",
    "explorer",
    "host",
    "connector",
    "player",
    "doer",
    "regular",
    "patron",
  ]),
  /** The badge is won once this reaches `goal`. It never falls. */
  progress: z.number().int(),
  goal: z.number().int(),
})
export type Badge = z.infer<typeof badgeSchema>

/** What a user has achieved. Spending lowers none of it, and none of it pays points. */
export const standingSchema = z.object({
  /** Points earned in the account's life. */
  earned: z.number().int(),
  gamePointsToday: z.number().int(),
  level: z.object({
    name: levelSchema,
    from: z.number().int(),
    next: z.object({ name: levelSchema, from: z.number().int() }).nullable(),
  }),
  streak: z.object({
    days: z.number().int(),
    longest: z.number().int(),
    countedToday: z.boolean(),
  }),
  badges: z.array(badgeSchema),
})
export type Standing = z.infer<typeof standingSchema>
