import { metresBetween, type Point, type Stop } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import IconButton from "components/IconButton/IconButton"
import LineBadge from "components/LineBadge/LineBadge"
import MenuRow from "components/MenuRow/MenuRow"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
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

const STOPS_LISTED = 5
const AT_THE_USER_METRES = 150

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
    const choices = boardingStops(stopsOnLine(stops.currentData ?? [], line?.id))
    // A whole line is in view when it is chosen, so what matters is where the user can catch it.
    const from = line ? (user ?? around) : around
    return from ? nearestTo(from, choices, STOPS_LISTED, line && Infinity) : []
  }, [stops.currentData, line, user, around])

  const list = (all: Stop[]): ReactElement => {
    if (all.length === 0) {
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

  const atUser = user && around && metresBetween(user, around) < AT_THE_USER_METRES
  const header = line
    ? {
        title: line.longName || t("bus_line_title", { line: line.name }),
        leading: <LineBadge line={line} size="large" />,
        actions: <IconButton icon={X} label={t("close")} onPress={onClose} />,
      }
    : {
        title: t(atUser ? "bus_stops_near_you" : "bus_stops_here"),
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
      <QueryView query={stops}>{list}</QueryView>
    </MapSheet>
  )
}

export default NearbySheet
