import { z } from "zod"
import { type Language, languageSchema } from "../core/index.ts"

export const WORD_LENGTH = 5

/** The score for finding the word at each try. */
export const WORD_SCORES = [15, 15, 15, 12, 9, 6]
export const WORD_TRIES = WORD_SCORES.length

/** Each language's alphabet, in the rows of its keyboard. */
export const LETTER_ROWS: Record<Language, string[]> = {
  tr: ["ertyuıopğü", "asdfghjklşi", "zcvbnmöç"],
  en: ["qwertyuiop", "asdfghjkl", "zxcvbnm"],
}

const letterMarkSchema = z.enum(["placed", "elsewhere", "absent"])
export type LetterMark = z.infer<typeof letterMarkSchema>

export const wordBoardSchema = z.object({
  game: z.literal("word"),
  language: languageSchema,
  guesses: z.array(z.object({ word: z.string(), marks: z.array(letterMarkSchema) })),
  /** Null until the round is over. */
  answer: z.string().nullable(),
})
export type WordBoard = z.infer<typeof wordBoardSchema>

export const wordMoveSchema = z.object({ game: z.literal("word"), guess: z.string().max(40) })
export type WordMove = z.infer<typeof wordMoveSchema>
