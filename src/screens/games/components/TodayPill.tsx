import { type Game, type GameDay, GAMES } from "@meydan/contracts"
import StatusPill from "components/StatusPill/StatusPill"
import Check from "lucide-react-native/icons/check"
import Hourglass from "lucide-react-native/icons/hourglass"
import Play from "lucide-react-native/icons/play"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

type Props = { game: Game; today: GameDay | undefined }

const TodayPill = ({ game, today }: Props): ReactElement => {
  const { t } = useTranslation()
  const max = GAMES[game].topScore
  if (!today?.started) {
    return <StatusPill tone="accent" icon={Play} label={t("games_up_to", { max })} />
  }
  return today.score === null ? (
    <StatusPill tone="warning" icon={Hourglass} label={t("games_unfinished")} />
  ) : (
    <StatusPill tone="success" icon={Check} label={t("games_score", { score: today.score, max })} />
  )
}

export default TodayPill
