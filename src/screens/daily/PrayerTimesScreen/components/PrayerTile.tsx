import type { PrayerName } from "@meydan/contracts"
import clsx from "clsx"
import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { PRAYER_ICONS } from "screens/daily/prayerIcons"
import { colors } from "theme"

type Props = { name: PrayerName; clock: string; isNext: boolean }

const PrayerTile = ({ name, clock, isNext }: Props): ReactElement => {
  const { t } = useTranslation()
  const PrayerIcon = PRAYER_ICONS[name]
  return (
    <View
      accessible
      className={clsx(
        "min-w-[33%] grow items-center gap-0.5 rounded-box px-2 py-2.5",
        isNext ? "bg-accentWash" : "bg-surface",
      )}
    >
      <PrayerIcon size={20} strokeWidth={1.8} color={isNext ? colors.accent : colors.muted} />
      <AppText variant="caption" weight={500} tone={isNext ? "accent" : "muted"}>
        {t(`prayer_${name}`)}
      </AppText>
      <AppText variant="tab" weight={700} tone={isNext ? "accent" : "ink"}>
        {clock}
      </AppText>
    </View>
  )
}

export default PrayerTile
