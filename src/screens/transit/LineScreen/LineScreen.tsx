import type { LineDetail } from "@meydan/contracts"
import EmptyState from "components/EmptyState/EmptyState"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import Segments from "components/Segments/Segments"
import CalendarX from "lucide-react-native/icons/calendar-x"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useBusLineQuery } from "services/api/transit"
import LiveDataBanner from "../components/LiveDataBanner"
import ServiceNotices from "../components/ServiceNotices"
import DirectionSwitch from "./components/DirectionSwitch"
import Ladder from "./components/Ladder"
import LineMap from "./components/LineMap"
import LineTimetable from "./components/LineTimetable"

const LineScreen = ({ navigation, route }: ScreenProps<"Line">): ReactElement => {
  const { t } = useTranslation()
  const { id, direction, stopId } = route.params
  const [view, setView] = useState<"stops" | "timetable">("stops")
  const query = useBusLineQuery(id)

  const renderLine = (line: LineDetail): ReactElement => {
    const way =
      line.directions.find((candidate) => candidate.direction === direction) ??
      line.directions.find(({ stops }) => stops.slice(0, -1).some((stop) => stop.id === stopId)) ??
      line.directions[0]
    const notices = <ServiceNotices lineIds={[line.id]} stopIds={line.stopIds} />
    if (!way) {
      return (
        <EmptyState
          icon={CalendarX}
          title={t("bus_line_no_trips")}
          text={t("bus_line_no_trips_hint")}
        >
          {notices}
        </EmptyState>
      )
    }
    const oppositeDirection = line.directions.find((candidate) => candidate !== way)
    return (
      <>
        <LineMap line={line} way={way} />
        <View className="gap-3 p-4">
          <DirectionSwitch
            line={line}
            way={way}
            onSwitch={
              oppositeDirection &&
              (() => navigation.setParams({ direction: oppositeDirection.direction }))
            }
          />
          <LiveDataBanner />
          {notices}
          <Segments
            label={t("bus_line_view")}
            value={view}
            onChange={setView}
            options={[
              { value: "stops", label: t("bus_stops") },
              { value: "timetable", label: t("bus_timetable") },
            ]}
          />
        </View>
        {view === "stops" ? (
          <Ladder line={line} way={way} selectedStopId={stopId} />
        ) : (
          <LineTimetable way={way} />
        )}
      </>
    )
  }

  const line = query.currentData
  return (
    <Screen
      title={line ? t("bus_line_title", { line: line.name }) : t("bus_line")}
      subtitle={line?.longName}
      updatedAt={query.fulfilledTimeStamp}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{renderLine}</QueryView>
    </Screen>
  )
}

export default LineScreen
