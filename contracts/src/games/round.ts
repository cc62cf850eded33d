import { z } from "zod"
import { daySchema, idSchema, languageSchema, type Wording } from "../core/index.ts"
import { lineBoardSchema, lineMoveSchema } from "./line.ts"
import { placeBoardSchema, placeMoveSchema } from "./place.ts"
import { wordBoardSchema, wordMoveSchema } from "./word.ts"

export const gameSchema = z.enum(["place", "word", "line"])
export type Game = z.infer<typeof gameSchema>

export const GAMES: Record<Game, { name: Wording; topScore: number }> = {
  place: { name: { tr: "Burası Neresi?", en: "Where Is This?" }, topScore: 20 },
  word: { name: { tr: "Günün Kelimesi", en: "Word of the Day" }, topScore: 15 },
  line: { name: { tr: "Hattı Bağla", en: "Join the Line" }, topScore: 15 },
}

export const roundRequestSchema = z.object({
  game: gameSchema,
  practice: z.boolean().default(false),
  /** Of the word. The caller's own unless given. */
  language: languageSchema.optional(),
})
export type RoundRequest = z.infer<typeof roundRequestSchema>

export const gameMoveSchema = z.discriminatedUnion("game", [
  placeMoveSchema,
  wordMoveSchema,
  lineMoveSchema,
])
export type GameMove = z.infer<typeof gameMoveSchema>

const roundResultSchema = z.object({ score: z.number(), pointsEarned: z.number() })
export type RoundResult = z.infer<typeof roundResultSchema>

export const gameRoundSchema = z.object({
  id: idSchema,
  /** Null for a practice round. */
  day: daySchema.nullable(),
  /** Grows with each change, so that a late reply can be told from a newer one. */
  revision: z.number(),
  board: z.discriminatedUnion("game", [placeBoardSchema, wordBoardSchema, lineBoardSchema]),
  result: roundResultSchema.nullable(),
})
export type GameRound = z.infer<typeof gameRoundSchema>

/** `score` is null unless that day's round was finished. */
const gameDaySchema = z.object({
  day: daySchema,
  started: z.boolean(),
  score: z.number().nullable(),
})
export type GameDay = z.infer<typeof gameDaySchema>

export const gameStandingSchema = z.object({
  game: gameSchema,
  today: gameDaySchema,
  /** The six days before, oldest first. */
  earlier: z.array(gameDaySchema),
})
export type GameStanding = z.infer<typeof gameStandingSchema>
