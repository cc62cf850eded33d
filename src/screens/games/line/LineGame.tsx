import {
  continuesTurns,
  type GameRound,
  type LineBoard,
  MOST_TURNS,
  traceLine,
  turnTiles,
} from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Notice from "components/Notice/Notice"
import { useOnline } from "hooks/useOnline"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import RoundLayout from "screens/games/components/RoundLayout"
import { useMakeGameMoveMutation } from "services/api/games"
import { failureOf } from "services/failure"
import GiveUpLink from "./GiveUpLink"
import LineStats from "./LineStats"
import TileBoard from "./TileBoard"

type Props = { round: GameRound; board: LineBoard }

const LineGame = ({ round, board }: Props): ReactElement => {
  const { t } = useTranslation()
  const online = useOnline()
  const [makeMove, { error }] = useMakeGameMoveMutation()
  const [localTurns, setLocalTurns] = useState(board.turns)

  // Optimistic update. The server's turns take precedence if another device made different moves.
  const turns = continuesTurns(localTurns, board.turns) ? localTurns : board.turns
  const tiles = turnTiles(board.tiles, turns)
  const { joined, reachesEnd } = traceLine(tiles)
  const isFinished = joined || round.result !== null || turns.length >= MOST_TURNS

  const submitTurns = (nextTurns: number[]): void => {
    setLocalTurns(nextTurns)
    void makeMove({ id: round.id, move: { game: "line", turns: nextTurns } })
  }

  const getStatusText = (): string => {
    if (joined) return t("games_line_joined")
    if (!online) return t("offline_no_writes")
    return t(reachesEnd ? "games_line_stop_missed" : "games_line_prompt")
  }

  return (
    <RoundLayout round={round} layout="page">
      <LineStats tiles={tiles} turnCount={turns.length} par={board.par} />
      <TileBoard
        tiles={tiles}
        disabled={isFinished || !online}
        onTurn={(cell) => submitTurns([...turns, cell])}
      />
      {error && !round.result ? (
        <Notice
          tone="accent"
          text={failureOf(error).message}
          action={{ label: t("retry"), onPress: () => submitTurns(turns) }}
        />
      ) : (
        <AppText aria-live="polite" weight={500} className="text-center">
          {getStatusText()}
        </AppText>
      )}
      {!isFinished && <GiveUpLink roundId={round.id} turns={turns} />}
    </RoundLayout>
  )
}

export default LineGame
