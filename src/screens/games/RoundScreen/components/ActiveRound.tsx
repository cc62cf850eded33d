import type { GameRound } from "@meydan/contracts"
import { useAppDispatch } from "hooks/useStore"
import { type ReactElement, useEffect } from "react"
import { useReducedMotion } from "react-native-reanimated"
import LineGame from "screens/games/line/LineGame"
import PlaceGame from "screens/games/place/PlaceGame"
import WordGame from "screens/games/word/WordGame"
import { gamesApi } from "services/api/games"

/** How long the finished board stays visible, so that its final animation can complete. */
const RESULT_DELAY_MS = { animated: 2400, reducedMotion: 900 }

type Props = { round: GameRound; onDone: () => void }

const ActiveRound = ({ round, onDone }: Props): ReactElement => {
  const dispatch = useAppDispatch()
  const resultDelayMs = useReducedMotion()
    ? RESULT_DELAY_MS.reducedMotion
    : RESULT_DELAY_MS.animated
  const { board } = round
  const shouldAutoAdvance = round.result !== null && board.game !== "place"

  useEffect(() => {
    if (!shouldAutoAdvance) return
    const timer = setTimeout(onDone, resultDelayMs)
    return () => clearTimeout(timer)
  }, [shouldAutoAdvance, resultDelayMs, onDone])

  // Refetches the balance on unmount. Any earlier, the earning animation would cover the last move.
  useEffect(() => () => void dispatch(gamesApi.util.invalidateTags(["Games", "Me"])), [dispatch])

  switch (board.game) {
    case "place":
      return <PlaceGame round={round} board={board} onDone={onDone} />
    case "word":
      return <WordGame round={round} board={board} />
    case "line":
      return <LineGame round={round} board={board} />
  }
}

export default ActiveRound
