import { metresBetween, type Stop } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import LineBadge from "components/LineBadge/LineBadge"
import Tap from "components/Tap/Tap"
import { useFormat } from "hooks/useFormat"
import { useAppSelector } from "hooks/useStore"
import Star from "lucide-react-native/icons/star"
import { memo, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { colors } from "theme"
import { byService } from "utils/transit/departures"
import { type Source, sourceOf, useBusWords } from "../hooks/useBusWords"
import { type Boards, useUpcomingArrivals } from "../hooks/useStopBoards"
import SourceMark from "./SourceMark"

/** A rider saves a stop for one line, which need not be among the soonest. */
const MAX_LINE_COUNT = { saved: 6, other: 3 }

const MAX_SHOWN_DISTANCE_METRES = 30_000

const Heading = memo(({ stop, saved }: { stop: Stop; saved: boolean }): ReactElement => {
  const format = useFormat()
  const words = useBusWords()
  const userPosition = useAppSelector((state) => state.position.point)
  const distanceMetres = userPosition ? metresBetween(userPosition, stop) : Infinity
  return (
    <View>
      <View className="flex-row items-center gap-1.5">
        <AppText variant="row" className="shrink">
          {stop.name}
        </AppText>
        {saved && <Star size={14} color={colors.accent} fill={colors.accent} />}
      </View>
      <AppText variant="caption" tone="muted">
        {words.side(stop)}
        {distanceMetres <= MAX_SHOWN_DISTANCE_METRES && ` · ${format.distance(distanceMetres)}`}
      </AppText>
    </View>
  )
})

/** Plain values, so that a tick of the clock redraws only the rows whose words it changes. */
type RowProps = {
  name: string
  colour: string
  textColour: string
  headsign: string
  source: Source
  wait: string
  caption?: string
}

const NextBus = memo(({ headsign, source, wait, caption, ...line }: RowProps): ReactElement => (
  <View className="flex-row flex-wrap items-center justify-end gap-x-2.5">
    <LineBadge line={line} />
    <View className="min-w-[5.5rem] flex-1">
      <AppText variant="secondary" weight={500} numberOfLines={2}>
        {headsign}
      </AppText>
      {caption ? (
        <AppText variant="caption" tone="muted" numberOfLines={1}>
          {caption}
        </AppText>
      ) : null}
    </View>
    <View className="flex-row items-center gap-1.5">
      <SourceMark source={source} />
      <AppText variant="header" weight={700} tone={source === "live" ? "success" : "ink"}>
        {wait}
      </AppText>
    </View>
  </View>
))

type Props = { stop: Stop; boards: Boards; lineId?: string; onPress: () => void }

/** A stop with the next bus of each line that is coming soonest. */
const StopSummary = ({ stop, boards, lineId, onPress }: Props): ReactElement => {
  const { t } = useTranslation()
  const words = useBusWords()
  const saved = useAppSelector((state) => state.rider.favouriteStopIds.includes(stop.id))
  const { now, error } = boards
  const arrivals = useUpcomingArrivals(stop.id, boards)?.filter(
    (bus) => !lineId || bus.lineId === lineId,
  )

  const rows = byService(arrivals ?? [])
    .slice(0, MAX_LINE_COUNT[saved ? "saved" : "other"])
    .map(({ next, later }) => ({
      key: `${next.lineId} ${next.headsign}`,
      ...next.line,
      headsign: next.headsign,
      source: sourceOf(next, now),
      wait: words.wait(next.arrivesAt, now),
      caption: next.lastBus
        ? t("bus_last")
        : later && t("bus_then", { wait: words.wait(later.arrivesAt, now) }),
    }))
  const loading = !arrivals && !error

  return (
    <Tap aria-busy={loading} onPress={onPress} className="gap-2.5 px-4 py-3.5">
      <Heading stop={stop} saved={saved} />
      {rows.map(({ key, ...row }) => (
        <NextBus key={key} {...row} />
      ))}
      {loading && <View className="h-9 rounded-bar bg-bone" />}
      {!loading && rows.length === 0 && (
        <AppText variant="secondary" tone="muted">
          {t(arrivals ? "bus_no_arrivals" : "bus_times_unavailable")}
        </AppText>
      )}
    </Tap>
  )
}

export default StopSummary
