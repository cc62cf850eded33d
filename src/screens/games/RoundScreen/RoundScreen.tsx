import type { GameRound } from "@meydan/contracts"
import QueryScreen from "components/QueryScreen/QueryScreen"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useCallback, useState } from "react"
import { useTranslation } from "react-i18next"
import { useGetGameRoundQuery } from "services/api/games"
import ActiveRound from "./components/ActiveRound"
import RoundResultPage from "./components/RoundResultPage"

/** Keeps the board mounted after the final move, until `ActiveRound` calls `onDone`. */
const Round = ({ round }: { round: GameRound }): ReactElement => {
  const [isBoardVisible, setBoardVisible] = useState(round.result === null)
  const hideBoard = useCallback(() => setBoardVisible(false), [])
  return round.result && !isBoardVisible ? (
    <RoundResultPage round={round} result={round.result} />
  ) : (
    <ActiveRound round={round} onDone={hideBoard} />
  )
}

const RoundScreen = ({ route }: ScreenProps<"GameRound">): ReactElement => {
  const { t } = useTranslation()
  const query = useGetGameRoundQuery(route.params.id)
  return (
    <QueryScreen title={t("games_title")} query={query}>
      {(round) => <Round round={round} />}
    </QueryScreen>
  )
}

export default RoundScreen
