import { z } from "zod"
import { pointSchema } from "../core/index.ts"
import { placeCategorySchema, placeSchema } from "../places/index.ts"

export const MOST_STAGES = 4
export const MOST_STARS = 5

const stageOutcomeSchema = z.object({
  place: placeSchema.pick({ id: true, name: true, nameEn: true, lat: true, lng: true }),
  pin: pointSchema,
  metres: z.number(),
  stars: z.number(),
})
export type StageOutcome = z.infer<typeof stageOutcomeSchema>

const placeStageSchema = z.object({
  category: placeCategorySchema,
  outOfTown: z.boolean(),
  /** Null until the pin is placed. */
  outcome: stageOutcomeSchema.nullable(),
})
export type PlaceStage = z.infer<typeof placeStageSchema>

export const placeBoardSchema = z.object({
  game: z.literal("place"),
  stageCount: z.number(),
  /** The stages played, and the next one. */
  stages: z.array(placeStageSchema),
})
export type PlaceBoard = z.infer<typeof placeBoardSchema>

export const placeMoveSchema = z.object({
  game: z.literal("place"),
  /** Counted from 0. */
  stage: z.number().int().min(0).lt(MOST_STAGES),
  pin: pointSchema,
})
export type PlaceMove = z.infer<typeof placeMoveSchema>
