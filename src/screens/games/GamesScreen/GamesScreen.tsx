import { DAILY_GAME_POINTS, GAMES } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Picture from "components/Picture/Picture"
import QueryView from "components/QueryView/QueryView"
import RaisedCard from "components/RaisedCard/RaisedCard"
import Screen from "components/Screen/Screen"
import { useLanguage } from "hooks/useLanguage"
import { useUser } from "hooks/useUser"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import NextRoundCountdown from "screens/games/components/NextRoundCountdown"
import TodayPill from "screens/games/components/TodayPill"
import { GAME_ILLUSTRATIONS } from "screens/games/illustrations"
import { useGames } from "screens/games/useGames"
import StreakCard from "screens/rewards/components/StreakCard"

const GamesScreen = ({ navigation }: ScreenProps<"Games">): ReactElement => {
  const { t } = useTranslation()
  const language = useLanguage()
  const user = useUser()
  const query = useGames()

  return (
    <Screen title={t("games_title")} updatedAt={query.fulfilledTimeStamp} onRefresh={query.refetch}>
      <QueryView query={query} skeleton="cards">
        {(games) => (
          <View className="gap-4 p-4">
            <View className="gap-1">
              <AppText>{t("games_hint", { cap: DAILY_GAME_POINTS })}</AppText>
              <NextRoundCountdown />
            </View>
            {games.map(({ game, today }) => (
              <RaisedCard
                key={game}
                title={GAMES[game].name[language]}
                picture={<Picture mediaId={null} fallback={GAME_ILLUSTRATIONS[game]} />}
                onPress={() => navigation.navigate("Game", { id: game })}
              >
                <AppText variant="secondary" tone="muted">
                  {t(`games_${game}_tagline`)}
                </AppText>
                <TodayPill game={game} today={today} />
              </RaisedCard>
            ))}
            {user && <StreakCard />}
          </View>
        )}
      </QueryView>
    </Screen>
  )
}

export default GamesScreen
