import { type GameRound, WORD_LENGTH, type WordBoard } from "@meydan/contracts"
import { useOnline } from "hooks/useOnline"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useMakeGameMoveMutation } from "services/api/games"
import { failureOf } from "services/failure"

type Draft = { word: string; rejectionCount: number; errorMessage?: string }

const EMPTY_DRAFT: Draft = { word: "", rejectionCount: 0 }

export type GuessInput = Draft & {
  isSubmitting: boolean
  canSubmit: boolean
  appendLetter: (letter: string) => void
  deleteLetter: () => void
  submitGuess: () => void
}

/** The state of the guess being typed. */
export const useGuessInput = ({ id, result }: GameRound, { guesses }: WordBoard): GuessInput => {
  const { t } = useTranslation()
  const online = useOnline()
  const [makeMove, { isLoading }] = useMakeGameMoveMutation()
  // Keyed by row index, so the draft resets in the same render that shows the accepted guess.
  const [draftsByRow, setDraftsByRow] = useState<Record<number, Draft>>({})
  const rowIndex = guesses.length
  const draft = draftsByRow[rowIndex] ?? EMPTY_DRAFT
  const isDisabled = isLoading || result !== null

  const updateDraft = (update: (current: Draft) => Draft): void =>
    setDraftsByRow((previous) => ({ [rowIndex]: update(previous[rowIndex] ?? EMPTY_DRAFT) }))

  const updateWord = (update: (word: string) => string): void => {
    if (!isDisabled) updateDraft(({ word }) => ({ ...EMPTY_DRAFT, word: update(word) }))
  }

  const rejectGuess = (errorMessage: string): void =>
    updateDraft((current) => ({
      ...current,
      errorMessage,
      rejectionCount: current.rejectionCount + 1,
    }))

  const submitGuess = (): void => {
    const guess = draft.word
    if (isDisabled) return
    if (guess.length < WORD_LENGTH) return rejectGuess(t("games_word_too_short"))
    if (guesses.some(({ word }) => word === guess)) return rejectGuess(t("games_word_repeated"))
    makeMove({ id, move: { game: "word", guess } })
      .unwrap()
      .catch((error: unknown) => rejectGuess(failureOf(error).message))
  }

  return {
    ...draft,
    errorMessage: online ? draft.errorMessage : t("offline_no_writes"),
    isSubmitting: isLoading,
    canSubmit: online,
    appendLetter: (letter) => updateWord((word) => (word + letter).slice(0, WORD_LENGTH)),
    deleteLetter: () => updateWord((word) => word.slice(0, -1)),
    submitGuess,
  }
}
