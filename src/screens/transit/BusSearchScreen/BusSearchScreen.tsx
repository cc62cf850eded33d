import type { Line, Stop } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import ItemList from "components/ItemList/ItemList"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import SearchPill from "components/SearchPill/SearchPill"
import { useBusLines, useBusStops } from "hooks/useBusNetwork"
import { useFormat } from "hooks/useFormat"
import BusFront from "lucide-react-native/icons/bus-front"
import SearchX from "lucide-react-native/icons/search-x"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useDeferredValue, useMemo, useState } from "react"
import { useTranslation } from "react-i18next"
import { searchOver } from "utils/transit/search"
import { useBusNotices } from "../hooks/useBusNotices"
import { useFavouriteStops } from "../hooks/useFavouriteStops"
import LineResult from "./components/LineResult"
import StopResult from "./components/StopResult"

type Row = { id: string } & ({ heading: string } | { line: Line } | { stop: Stop })

const createSection = (heading: string, rows: Row[]): Row[] =>
  rows.length > 0 ? [{ id: heading, heading }, ...rows] : []
const toLineRow = (line: Line): Row => ({ id: `line ${line.id}`, line })
const toStopRow = (stop: Stop): Row => ({ id: `stop ${stop.id}`, stop })

/** Searches the cached lines and stops, so it works offline. An empty query lists every line. */
const BusSearchScreen = ({ navigation, route }: ScreenProps<"BusSearch">): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const [searchText, setSearchText] = useState("")
  const query = useDeferredValue(searchText.trim())
  const lines = useBusLines()
  const stops = useBusStops()
  const favourites = useFavouriteStops()
  const notices = useBusNotices()

  const findLines = useMemo(
    () => searchOver(lines.currentData ?? [], ({ name, longName }) => `${name} ${longName}`),
    [lines.currentData],
  )
  const findStops = useMemo(
    () => searchOver(stops.currentData ?? [], ({ name }) => name),
    [stops.currentData],
  )
  const rows = useMemo(
    () => [
      ...createSection(t("bus_favourites"), query ? [] : favourites.map(toStopRow)),
      ...createSection(t("bus_lines"), findLines(query).map(toLineRow)),
      ...createSection(t("bus_stops"), query ? findStops(query).map(toStopRow) : []),
    ],
    [query, favourites, findLines, findStops, t],
  )

  const renderRow = (row: Row): ReactElement => {
    if ("line" in row)
      return (
        <LineResult
          line={row.line}
          notice={notices.find(({ lineIds }) => lineIds.includes(row.line.id))}
        />
      )
    if ("stop" in row)
      return (
        <StopResult
          stop={row.stop}
          lines={lines.currentData}
          notice={notices.find(({ stopIds }) => stopIds.includes(row.stop.id))}
        />
      )
    return (
      <AppText
        role="heading"
        variant="caption"
        weight={700}
        tone="muted"
        className="px-4 pb-1 pt-5"
      >
        {format.capitals(row.heading)}
      </AppText>
    )
  }

  const empty = query ? (
    <EmptyState icon={SearchX} title={t("bus_nothing_found")} text={t("bus_nothing_found_hint")}>
      <Button
        kind="secondary"
        label={t("bus_plan_route")}
        onPress={() => navigation.navigate("RoutePlanner")}
      />
    </EmptyState>
  ) : (
    <EmptyState icon={BusFront} title={t("bus_no_timetable")} text={t("bus_no_timetable_hint")} />
  )

  return (
    <Screen
      layout="fixed"
      updatedAt={stops.fulfilledTimeStamp}
      centre={
        <SearchPill
          autoFocus={route.params?.autoFocus === true}
          hint={t("bus_search")}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      <QueryView<unknown> query={lines.currentData ? stops : lines}>
        {/* The key takes each new search back to its first result. */}
        {() => <ItemList key={query} items={rows} renderItem={renderRow} empty={empty} />}
      </QueryView>
    </Screen>
  )
}

export default BusSearchScreen
