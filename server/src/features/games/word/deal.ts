import type { Language } from "@meydan/contracts"
import { z } from "zod"
import { type Deps, perServer } from "../../../core/deps.ts"
import { found } from "../../../core/errors.ts"
import type { WordPlay } from "../../../db/schema/games.ts"
import { type Deal, drawItems } from "../chance.ts"
import { ANSWERS } from "./answers.ts"
import { couldBeWord, spell } from "./rules.ts"

const wordsIn = (language: Language): z.ZodType<string[]> =>
  z
    .string()
    .overwrite((word) => spell(word, language))
    .refine((word) => couldBeWord(word, language), "is not a five-letter word of this language")
    .array()
    .default([])

const townWordsSchema = z.object({ tr: wordsIn("tr"), en: wordsIn("en") })

/** The answers that every town has, and those in this one's `words.json`. */
export const answerLists = perServer(({ town }): Record<Language, string[]> => {
  const { tr = [], en = [] } = town.read("words.json", townWordsSchema) ?? {}
  return { tr: [...new Set([...ANSWERS.tr, ...tr])], en: [...new Set([...ANSWERS.en, ...en])] }
})

export const dealWord = (deps: Deps, deal: Deal, language: Language): WordPlay => ({
  game: "word",
  language,
  answer: found(drawItems(deal, answerLists(deps)[language], (word) => `${language}:${word}`, 1)),
  guesses: [],
})
