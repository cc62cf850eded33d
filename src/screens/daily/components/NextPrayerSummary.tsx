import AppText from "components/AppText/AppText"
import IconTile from "components/IconTile/IconTile"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { PRAYER_ICONS } from "screens/daily/prayerIcons"
import type { PrayerCountdown } from "screens/daily/useNextPrayer"

const NextPrayerSummary = ({ next }: { next: PrayerCountdown }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <View className="flex-row items-center gap-3">
      <IconTile small icon={PRAYER_ICONS[next.name]} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <AppText variant="caption" tone="muted">
            {t("prayer_next")}
          </AppText>
          <AppText variant="row">
            {t(`prayer_${next.name}`)} {format.clock(next.startsAt)}
          </AppText>
        </View>
        <AppText weight={700} tone="accent">
          {t("prayer_remaining", { duration: format.duration(next.remainingSeconds) })}
        </AppText>
      </View>
    </View>
  )
}

export default NextPrayerSummary
