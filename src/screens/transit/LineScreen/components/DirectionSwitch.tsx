import AppText from "components/AppText/AppText"
import IconButton from "components/IconButton/IconButton"
import LineBadge from "components/LineBadge/LineBadge"
import { useFormat } from "hooks/useFormat"
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { LineWay } from "../useBusesOn"

type Props = LineWay & {
  /** Absent on a line that runs one way only. */
  onSwitch?: () => void
}

const DirectionSwitch = ({ line, way: { headsign, stops }, onSwitch }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const minutes = stops[stops.length - 1]?.minutes ?? 0

  return (
    <View className="flex-row flex-wrap items-center gap-3">
      <LineBadge line={line} size="large" />
      <View className="min-w-[8rem] flex-1 flex-row items-center gap-3">
        <View aria-live="polite" className="flex-1">
          <AppText role="heading" variant="header" weight={700}>
            {t("bus_towards", { place: headsign })}
          </AppText>
          <AppText variant="secondary" tone="muted">
            {t("bus_stop_count", { count: stops.length })} · {format.duration(minutes * 60)}
          </AppText>
        </View>
        {onSwitch && (
          <View className="rounded-full bg-accentWash">
            <IconButton
              icon={ArrowUpDown}
              tone="accent"
              label={t("bus_switch_direction")}
              onPress={onSwitch}
            />
          </View>
        )}
      </View>
    </View>
  )
}

export default DirectionSwitch
