import { GAMES, languageSchema } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import DetailSection from "components/DetailSection/DetailSection"
import PhotoScreen from "components/PhotoScreen/PhotoScreen"
import Picture from "components/Picture/Picture"
import Segments from "components/Segments/Segments"
import { useLanguage } from "hooks/useLanguage"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import HowToPlay from "screens/games/components/HowToPlay"
import TodayPill from "screens/games/components/TodayPill"
import WeekScores from "screens/games/components/WeekScores"
import { GAME_ILLUSTRATIONS } from "screens/games/illustrations"
import { useGames } from "screens/games/useGames"
import PlayButtons from "./components/PlayButtons"

/** A game's description, instructions and recent scores, with the buttons that start a round. */
const GameScreen = ({ route }: ScreenProps<"Game">): ReactElement => {
  const { t } = useTranslation()
  const language = useLanguage()
  const [wordLanguage, setWordLanguage] = useState(language)
  const game = route.params.id
  const standing = useGames().currentData?.find((entry) => entry.game === game)

  return (
    <PhotoScreen
      title={GAMES[game].name[language]}
      picture={<Picture mediaId={null} fallback={GAME_ILLUSTRATIONS[game]} />}
      footer={<PlayButtons game={game} language={wordLanguage} today={standing?.today} />}
    >
      <View className="-mt-3 gap-2">
        <AppText tone="muted">{t(`games_${game}_tagline`)}</AppText>
        <TodayPill game={game} today={standing?.today} />
      </View>
      {game === "word" && (
        <Segments
          label={t("games_word_language")}
          options={languageSchema.options.map((value) => ({
            value,
            label: t(`games_word_in_${value}`),
          }))}
          value={wordLanguage}
          onChange={setWordLanguage}
        />
      )}
      {standing?.earlier.some(({ started }) => started) && (
        <DetailSection title={t("games_week")}>
          <WeekScores standing={standing} />
        </DetailSection>
      )}
      <DetailSection title={t("games_how_to")}>
        <HowToPlay game={game} />
      </DetailSection>
    </PhotoScreen>
  )
}

export default GameScreen
