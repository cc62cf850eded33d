import { type GameRound, WORD_SCORES, WORD_TRIES, type WordBoard } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo } from "react-native"
import RoundLayout from "screens/games/components/RoundLayout"
import { describeGuess } from "./describeGuess"
import LetterKeyboard from "./LetterKeyboard"
import { useGuessInput } from "./useGuessInput"
import WordGrid from "./WordGrid"

type Props = { round: GameRound; board: WordBoard }

const WordGame = ({ round, board }: Props): ReactElement => {
  const { t } = useTranslation()
  const input = useGuessInput(round, board)
  const attempt = board.guesses.length + (round.result ? 0 : 1)
  const attemptLabel = t(round.day ? "games_word_attempt" : "games_word_practice_attempt", {
    attempt,
    tries: WORD_TRIES,
    score: WORD_SCORES[attempt - 1],
  })

  const lastGuess = board.guesses.at(-1)
  const lastGuessLabel = lastGuess && describeGuess(t, board.language, lastGuess)
  useEffect(() => {
    if (lastGuessLabel) AccessibilityInfo.announceForAccessibility(lastGuessLabel)
  }, [lastGuessLabel])
  useEffect(() => {
    if (input.errorMessage) AccessibilityInfo.announceForAccessibility(input.errorMessage)
  }, [input.errorMessage])

  return (
    <RoundLayout round={round} layout="fixed">
      <AppText
        variant="secondary"
        weight={600}
        tone={input.errorMessage ? "accent" : "muted"}
        className="px-4 py-2.5 text-center"
      >
        {input.errorMessage ?? attemptLabel}
      </AppText>
      <WordGrid board={board} draftWord={input.word} rejectionCount={input.rejectionCount} />
      <LetterKeyboard board={board} input={input} />
    </RoundLayout>
  )
}

export default WordGame
