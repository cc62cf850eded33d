import type { Arrival } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import LineBadge from "components/LineBadge/LineBadge"
import StatusPill from "components/StatusPill/StatusPill"
import Tap from "components/Tap/Tap"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import SourceMark from "../../components/SourceMark"
import { sourceOf, useBusWords } from "../../hooks/useBusWords"

type Props = { arrival: Arrival; now: number; onPress: () => void }

const ArrivalRow = ({ arrival, now, onPress }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const words = useBusWords()
  const { line, headsign, arrivesAt, stopsAway, positionAt, lastBus } = arrival
  const source = sourceOf(arrival, now)
  const whereabouts = [
    stopsAway ? t("bus_stops_away", { count: stopsAway }) : format.clock(arrivesAt),
    positionAt && words.age(positionAt, now),
  ]

  return (
    <Tap
      onPress={onPress}
      className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2.5 py-2.5"
    >
      <LineBadge line={line} />
      <View className="min-w-28 flex-1 gap-0.5">
        <AppText variant="secondary" weight={600} numberOfLines={2}>
          {headsign}
        </AppText>
        <AppText variant="caption" tone="muted">
          {whereabouts.filter(Boolean).join(" · ")}
        </AppText>
        {lastBus && <StatusPill tone="warning" label={t("bus_last")} />}
      </View>
      <View className="items-end">
        <AppText variant="tab" weight={700} tone={source === "live" ? "success" : "ink"}>
          {words.wait(arrivesAt, now)}
        </AppText>
        <SourceMark worded source={source} />
      </View>
    </Tap>
  )
}

export default ArrivalRow
