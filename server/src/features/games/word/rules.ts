import {
  type Language,
  LETTER_ROWS,
  type LetterMark,
  WORD_LENGTH,
  WORD_SCORES,
  WORD_TRIES,
  type WordBoard,
  type WordMove,
} from "@meydan/contracts"
import { AppError } from "../../../core/errors.ts"
import type { WordPlay } from "../../../db/schema/games.ts"

const CIRCUMFLEX = /\u0302/g
const NEVER_A_WORD = /^[aeıioöuü]+$|(.)(.*\1){3}/

/** Lower case by the language's own rules, in which `I` may become `ı`. `kâğıt` is `kağıt`. */
export const spell = (typed: string, language: Language): string =>
  typed.trim().toLocaleLowerCase(language).normalize("NFD").replace(CIRCUMFLEX, "").normalize("NFC")

/** No list holds every Turkish word with every ending, so only what cannot be a word is refused. */
export const couldBeWord = (word: string, language: Language): boolean =>
  word.length === WORD_LENGTH &&
  [...word].every((letter) => LETTER_ROWS[language].some((row) => row.includes(letter))) &&
  !NEVER_A_WORD.test(word)

/** A repeated letter is marked only as often as the answer holds it, right places first. */
export const markGuess = (guess: string, answer: string): LetterMark[] => {
  const unmatched = [...answer].filter((letter, index) => letter !== guess[index])
  return [...guess].map((letter, index) => {
    if (letter === answer[index]) return "placed"
    if (!unmatched.includes(letter)) return "absent"
    unmatched.splice(unmatched.indexOf(letter), 1)
    return "elsewhere"
  })
}

export const playGuess = (play: WordPlay, move: WordMove): WordPlay => {
  const guess = spell(move.guess, play.language)
  if (!couldBeWord(guess, play.language)) throw new AppError("not_a_word")
  return play.guesses.includes(guess) ? play : { ...play, guesses: [...play.guesses, guess] }
}

export const wordScore = ({ answer, guesses }: WordPlay): number | null =>
  WORD_SCORES[guesses.indexOf(answer)] ?? (guesses.length < WORD_TRIES ? null : 0)

export const wordBoard = (play: WordPlay): WordBoard => ({
  game: "word",
  language: play.language,
  guesses: play.guesses.map((word) => ({ word, marks: markGuess(word, play.answer) })),
  answer: wordScore(play) === null ? null : play.answer,
})
