import { DAILY_GAME_POINTS, type GameRound, GAMES, type RoundResult } from "@meydan/contracts"
import GroupedCard from "components/GroupedCard/GroupedCard"
import Notice from "components/Notice/Notice"
import ScoreSummary from "components/ScoreSummary/ScoreSummary"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import NextRoundCountdown from "screens/games/components/NextRoundCountdown"
import RoundLayout from "screens/games/components/RoundLayout"
import WeekScores from "screens/games/components/WeekScores"
import LineRecap from "screens/games/line/LineRecap"
import PlaceRecap from "screens/games/place/PlaceRecap"
import { useGames } from "screens/games/useGames"
import WordRecap from "screens/games/word/WordRecap"
import StreakCard from "screens/rewards/components/StreakCard"
import ResultButtons from "./ResultButtons"

type Props = { round: GameRound; result: RoundResult }

const RoundResultPage = ({ round, result: { score, pointsEarned } }: Props): ReactElement => {
  const { t } = useTranslation()
  const { board, day } = round
  const games = useGames().currentData ?? []
  const standing = games.find(({ game }) => game === board.game)
  const nextUnfinished = games.find(
    ({ game, today }) => game !== board.game && today.score === null,
  )

  return (
    <RoundLayout
      round={round}
      layout="page"
      footer={<ResultButtons round={round} score={score} nextGame={nextUnfinished?.game} />}
    >
      <ScoreSummary
        score={score}
        maxScore={GAMES[board.game].topScore}
        pointsEarned={pointsEarned}
      />
      {day === null && <Notice text={t("games_practice_no_points")} />}
      {day !== null && pointsEarned < score && (
        <Notice text={t("games_cap_reached", { cap: DAILY_GAME_POINTS })} />
      )}
      {board.game === "place" && <PlaceRecap board={board} />}
      {board.game === "word" && <WordRecap board={board} />}
      {board.game === "line" && <LineRecap board={board} isSolved={score > 0} />}
      {day !== null && <StreakCard />}
      {day !== null && standing && (
        <GroupedCard label={t("games_week")}>
          <WeekScores standing={standing} />
          <NextRoundCountdown />
        </GroupedCard>
      )}
    </RoundLayout>
  )
}

export default RoundResultPage
