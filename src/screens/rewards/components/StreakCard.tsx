import clsx from "clsx"
import AppText from "components/AppText/AppText"
import GroupedCard from "components/GroupedCard/GroupedCard"
import PopIn from "components/PopIn/PopIn"
import Flame from "lucide-react-native/icons/flame"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { getStreakHintKey } from "screens/rewards/getStreakHintKey"
import { useStandingQuery } from "services/api/points"
import { colors } from "theme"
import StreakReminderSwitch from "./StreakReminderSwitch"

/** The signed-in user's streak and its reminder switch. */
const StreakCard = (): ReactElement | null => {
  const { t } = useTranslation()
  const streak = useStandingQuery().currentData?.streak
  if (!streak) return null

  const { days, countedToday } = streak
  return (
    <GroupedCard>
      <View accessible className="flex-row flex-wrap items-center gap-3.5">
        <PopIn key={days}>
          <View className={clsx("rounded-full p-3", countedToday ? "bg-accent" : "bg-accentWash")}>
            <Flame
              size={26}
              color={countedToday ? colors.amber : colors.accent}
              fill={countedToday ? colors.amber : "none"}
            />
          </View>
        </PopIn>
        <View className="min-w-[7rem] flex-1">
          <AppText variant="tab" weight={700}>
            {days > 0 ? t("rewards_streak_length", { days }) : t("rewards_streak")}
          </AppText>
          <AppText variant="secondary" tone="muted">
            {t(getStreakHintKey(streak))}
          </AppText>
        </View>
      </View>
      <StreakReminderSwitch />
    </GroupedCard>
  )
}

export default StreakCard
