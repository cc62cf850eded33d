import { levelSchema, type Standing } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Fact from "components/Fact/Fact"
import GroupedCard from "components/GroupedCard/GroupedCard"
import IconTile from "components/IconTile/IconTile"
import ProgressBar from "components/ProgressBar/ProgressBar"
import { useFormat } from "hooks/useFormat"
import Award from "lucide-react-native/icons/award"
import Coins from "lucide-react-native/icons/coins"
import Flame from "lucide-react-native/icons/flame"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const LEVELS = levelSchema.options

const LevelCard = ({
  standing: { earned, level, streak },
}: {
  standing: Standing
}): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const ahead = level.next
    ? t("rewards_level_next", {
        level: t(`rewards_level_${level.next.name}`),
        points: format.number(level.next.from - earned),
      })
    : t("rewards_level_top")

  return (
    <GroupedCard>
      <View className="flex-row flex-wrap items-center gap-3.5">
        <IconTile icon={Award} />
        <View className="min-w-[7rem] flex-1">
          <AppText variant="caption" tone="muted">
            {t("rewards_level_place", { place: LEVELS.indexOf(level.name) + 1, of: LEVELS.length })}
          </AppText>
          <AppText role="heading" variant="large">
            {t(`rewards_level_${level.name}`)}
          </AppText>
        </View>
      </View>
      {level.next && (
        <ProgressBar label={ahead} value={earned - level.from} max={level.next.from - level.from} />
      )}
      <AppText variant="secondary" weight={500}>
        {ahead}
      </AppText>
      <View className="gap-1 border-t border-hairline pt-3">
        <Fact icon={Coins} text={t("rewards_lifetime", { points: format.number(earned) })} />
        <Fact
          icon={Flame}
          text={t("rewards_streak_longest", { days: t("rewards_days", { count: streak.longest }) })}
        />
      </View>
    </GroupedCard>
  )
}

export default LevelCard
