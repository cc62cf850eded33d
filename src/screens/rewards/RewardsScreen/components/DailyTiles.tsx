import { DAILY_GAME_POINTS, type Standing } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import Flame from "lucide-react-native/icons/flame"
import Gamepad from "lucide-react-native/icons/gamepad-2"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { getStreakHintKey } from "screens/rewards/getStreakHintKey"
import { colors } from "theme"

type TileProps = { icon: ReactElement; value: string; caption: string }

const Tile = ({ icon, value, caption }: TileProps): ReactElement => {
  const navigation = useNavigation()
  return (
    <Tap
      onPress={() => navigation.navigate("Games")}
      className="min-w-[8rem] flex-1 gap-1 rounded-card border border-hairline p-3"
    >
      <View className="flex-row items-center gap-1.5">
        {icon}
        <AppText variant="row" className="shrink">
          {value}
        </AppText>
      </View>
      <AppText variant="caption" tone="muted">
        {caption}
      </AppText>
    </Tap>
  )
}

const DailyTiles = ({
  standing: { streak, gamePointsToday },
}: {
  standing: Standing
}): ReactElement => {
  const { t } = useTranslation()
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Tile
        icon={
          <Flame
            size={20}
            color={colors.accent}
            fill={streak.countedToday ? colors.accent : "none"}
          />
        }
        value={t("rewards_days", { count: streak.days })}
        caption={t(getStreakHintKey(streak))}
      />
      <Tile
        icon={<Gamepad size={20} color={colors.accent} />}
        value={`${gamePointsToday} / ${DAILY_GAME_POINTS}`}
        caption={t("rewards_games_today")}
      />
    </View>
  )
}

export default DailyTiles
