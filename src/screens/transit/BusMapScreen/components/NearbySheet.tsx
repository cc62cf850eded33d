import { metresBetween, type Point, type Stop } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import IconButton from "components/IconButton/IconButton"
import LineBadge from "components/LineBadge/LineBadge"
import MenuRow from "components/MenuRow/MenuRow"
import Notice from "components/Notice/Notice"
import { useBusLines, useBusStops } from "hooks/useBusNetwork"
import { useAppSelector } from "hooks/useStore"
import { useTown } from "hooks/useTown"
import CalendarClock from "lucide-react-native/icons/calendar-clock"
import List from "lucide-react-native/icons/list"
import X from "lucide-react-native/icons/x"
import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { nearestTo } from "utils/transit/geography"
import { boardingStops, stopsOnLine, subjectsOf } from "utils/transit/stops"
import ServiceNotices from "../../components/ServiceNotices"
import StopSummaries from "../../components/StopSummaries"
import MapSheet, { type SheetActions } from "./MapSheet"
import SheetFallback from "./SheetFallback"

const MAX_NEARBY_STOPS = 5
const NEAR_USER_METRES = 150

type Props = SheetActions & {
  /** The middle of the map: dragging it elsewhere lists the stops there. */
  around?: Point
  lineId?: string
}

/** The stops around the map's middle with their next buses, on every line or on the one filtered. */
const NearbySheet = ({ around, lineId, onSelect, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { busFeed } = useTown()
  const user = useAppSelector((state) => state.position.point)
  const stops = useBusStops()
  const line = useBusLines().currentData?.find(({ id }) => id === lineId)

  const nearby = useMemo(() => {
    const candidates = boardingStops(stopsOnLine(stops.currentData ?? [], line?.id))
    // A line filter fits the whole line in the viewport, so sort by distance from the user instead.
    const origin = line ? (user ?? around) : around
    return origin ? nearestTo(origin, candidates, MAX_NEARBY_STOPS, line && Infinity) : []
  }, [stops.currentData, line, user, around])

  const renderStops = (allStops: Stop[]): ReactElement => {
    if (allStops.length === 0) {
      return (
        <Notice title={t("bus_no_timetable")} text={t("bus_no_timetable_hint")} className="m-4" />
      )
    }
    return (
      <>
        {line && (
          <MenuRow
            icon={CalendarClock}
            label={t("bus_line_page")}
            onPress={() => navigation.navigate("Line", { id: line.id })}
          />
        )}
        <ServiceNotices
          {...(line ? { lineIds: [line.id], stopIds: line.stopIds } : subjectsOf(nearby))}
          className="px-4 pt-3"
        />
        <StopSummaries stops={nearby} lineId={line?.id} onOpen={(stopId) => onSelect({ stopId })} />
        {around && nearby.length === 0 && (
          <Notice text={t(line ? "bus_line_no_trips_hint" : "bus_no_stops_here")} className="m-4" />
        )}
        {!busFeed && <Notice text={t("bus_no_feed")} className="mx-4 mt-2" />}
      </>
    )
  }

  const isNearUser = user && around && metresBetween(user, around) < NEAR_USER_METRES
  const header = line
    ? {
        title: t("bus_line_title", { line: line.name }),
        subtitle: line.longName,
        leading: <LineBadge line={line} />,
        actions: <IconButton icon={X} label={t("close")} onPress={onClose} />,
      }
    : {
        title: t(isNearUser ? "bus_stops_near_you" : "bus_stops_here"),
        actions: (
          <IconButton
            icon={List}
            label={t("bus_all_lines")}
            onPress={() => navigation.navigate("BusSearch")}
          />
        ),
      }

  return (
    <MapSheet {...header}>
      {stops.currentData ? renderStops(stops.currentData) : <SheetFallback query={stops} />}
    </MapSheet>
  )
}

export default NearbySheet
