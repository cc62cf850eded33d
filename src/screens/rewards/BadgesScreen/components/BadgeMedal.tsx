import type { Badge } from "@meydan/contracts"
import clsx from "clsx"
import AppText from "components/AppText/AppText"
import StatusPill from "components/StatusPill/StatusPill"
import Check from "lucide-react-native/icons/check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { BADGE_ICONS } from "screens/rewards/badgeIcons"
import { colors } from "theme"

const BadgeMedal = ({ badge: { name, progress, goal } }: { badge: Badge }): ReactElement => {
  const { t } = useTranslation()
  const BadgeIcon = BADGE_ICONS[name]
  const isEarned = progress >= goal
  return (
    <View accessible className="min-w-[7.5rem] flex-1 items-center gap-1">
      <View
        className={clsx(
          "mb-1 rounded-full border-2 p-1",
          isEarned ? "border-accent" : "border-hairline",
        )}
      >
        <View className={clsx("rounded-full p-3.5", isEarned ? "bg-accent" : "bg-fill")}>
          <BadgeIcon size={28} strokeWidth={1.8} color={isEarned ? colors.surface : colors.muted} />
        </View>
      </View>
      <AppText variant="secondary" weight={700} className="text-center">
        {t(`rewards_badge_${name}`)}
      </AppText>
      <AppText variant="caption" tone="muted" className="grow text-center">
        {t(`rewards_badge_${name}_goal`, { goal })}
      </AppText>
      <View className="mt-1">
        {isEarned ? (
          <StatusPill tone="success" icon={Check} label={t("rewards_badge_won")} />
        ) : (
          <StatusPill label={`${progress} / ${goal}`} />
        )}
      </View>
    </View>
  )
}

export default BadgeMedal
