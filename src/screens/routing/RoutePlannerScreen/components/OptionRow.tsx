import type { Itinerary } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import IconTile from "components/IconTile/IconTile"
import LineBadge from "components/LineBadge/LineBadge"
import StatusPill from "components/StatusPill/StatusPill"
import { useFormat } from "hooks/useFormat"
import BusFront from "lucide-react-native/icons/bus-front"
import Footprints from "lucide-react-native/icons/footprints"
import Ship from "lucide-react-native/icons/ship"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import ResultRow from "screens/transit/BusSearchScreen/components/ResultRow"
import { useItinerarySummary } from "../useItinerarySummary"

type Props = { itinerary: Itinerary; isQuickest: boolean; onPress: () => void }

const OptionRow = ({ itinerary, isQuickest, onPress }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const summary = useItinerarySummary(itinerary)
  const { mode, durationSeconds, steps, estimated } = itinerary
  const boardings = steps.filter((step) => step.kind === "board")
  const hasFerry = steps.some(({ kind }) => kind === "ferry")

  return (
    <ResultRow
      leading={<IconTile small icon={mode === "bus" ? BusFront : Footprints} />}
      onPress={onPress}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <AppText variant="row">
          {t(`route_duration_${mode}`, { duration: format.duration(durationSeconds) })}
        </AppText>
        {isQuickest && <StatusPill tone="success" label={t("route_quickest")} />}
      </View>
      <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1">
        {boardings.map(({ line }, index) => (
          <LineBadge key={index} size="small" line={line} />
        ))}
        <AppText variant="caption" tone="muted">
          {summary}
        </AppText>
      </View>
      {hasFerry && <StatusPill tone="muted" icon={Ship} label={t("route_with_ferry")} />}
      {estimated && <StatusPill tone="warning" label={t("route_estimated")} />}
    </ResultRow>
  )
}

export default OptionRow
