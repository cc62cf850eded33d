import { SECOND } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import PopIn from "components/PopIn/PopIn"
import Award from "lucide-react-native/icons/award"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { BADGE_ICONS } from "screens/rewards/badgeIcons"
import { colors, shadows } from "theme"
import type { Achievement } from "utils/rewards/achievements"

const VISIBLE_MS = 4 * SECOND

type Props = { achievement: Achievement; onTimeout: () => void }

/** An overlay at the top of the screen that does not intercept touches. */
const AchievementBanner = ({ achievement, onTimeout }: Props): ReactElement => {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const isLevel = achievement.kind === "level"
  const AchievementIcon = isLevel ? Award : BADGE_ICONS[achievement.name]
  const caption = t(`rewards_new_${achievement.kind}`)
  const title = isLevel
    ? t(`rewards_level_${achievement.name}`)
    : t(`rewards_badge_${achievement.name}`)

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${caption}: ${title}`)
    const timer = setTimeout(onTimeout, VISIBLE_MS)
    return () => clearTimeout(timer)
  }, [caption, title, onTimeout])

  return (
    <View
      aria-hidden
      testID="achievement"
      style={{ top: insets.top + 8, pointerEvents: "none" }}
      className="absolute inset-x-4"
    >
      <PopIn>
        <View
          style={shadows.card}
          className="flex-row items-center gap-3.5 rounded-raised bg-charcoal p-3.5"
        >
          <View className="rounded-full bg-amber p-2.5">
            <AchievementIcon size={26} strokeWidth={1.8} color={colors.ink} />
          </View>
          <View className="flex-1">
            <AppText variant="secondary" weight={500} tone="surface">
              {caption}
            </AppText>
            <AppText variant="tab" weight={700} tone="surface">
              {title}
            </AppText>
          </View>
        </View>
      </PopIn>
    </View>
  )
}

export default AchievementBanner
