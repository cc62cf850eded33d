import { GAMES } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Picture from "components/Picture/Picture"
import Rail from "components/Rail/Rail"
import RailCard from "components/RailCard/RailCard"
import Section from "components/Section/Section"
import { useLanguage } from "hooks/useLanguage"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { GAME_ILLUSTRATIONS } from "screens/games/illustrations"
import { useGames } from "screens/games/useGames"
import TodayPill from "./TodayPill"

/** Shown until the query resolves. Both games are available in every town. */
const DEFAULT_GAMES = [
  { game: "word", today: undefined },
  { game: "line", today: undefined },
] as const

const GamesSection = (): ReactElement => {
  const { t } = useTranslation()
  const language = useLanguage()
  const navigation = useNavigation()
  const games = useGames().currentData ?? DEFAULT_GAMES

  return (
    <Section title={t("games_title")} onSeeAll={() => navigation.navigate("Games")}>
      <Rail>
        {games.map(({ game, today }) => (
          <RailCard
            key={game}
            shape="captioned"
            title={GAMES[game].name[language]}
            picture={<Picture mediaId={null} fallback={GAME_ILLUSTRATIONS[game]} />}
            onPress={() => navigation.navigate("Game", { id: game })}
          >
            <TodayPill game={game} today={today} />
          </RailCard>
        ))}
      </Rail>
    </Section>
  )
}

export default GamesSection
