import { DAILY_GAME_POINTS, type Standing } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Flame from "lucide-react-native/icons/flame"
import Gamepad from "lucide-react-native/icons/gamepad-2"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { colors } from "theme"

type TileProps = { icon: ReactElement; figure: string; caption: string }

const Tile = ({ icon, figure, caption }: TileProps): ReactElement => (
  <View accessible className="min-w-[8rem] flex-1 gap-1 rounded-card border border-hairline p-3">
    <View className="flex-row items-center gap-1.5">
      {icon}
      <AppText variant="row" className="shrink">
        {figure}
      </AppText>
    </View>
    <AppText variant="caption" tone="muted">
      {caption}
    </AppText>
  </View>
)

const DailyTiles = ({
  standing: { streak, gamePointsToday },
}: {
  standing: Standing
}): ReactElement => {
  const { t } = useTranslation()
  const nudge = streak.days > 0 ? "rewards_streak_keep" : "rewards_streak_start"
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
        figure={t("rewards_days", { count: streak.days })}
        caption={t(streak.countedToday ? "rewards_streak_kept" : nudge)}
      />
      <Tile
        icon={<Gamepad size={20} color={colors.accent} />}
        figure={`${gamePointsToday} / ${DAILY_GAME_POINTS}`}
        caption={t("rewards_games_today")}
      />
    </View>
  )
}

export default DailyTiles
