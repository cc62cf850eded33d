import { formatLatLng, type Itinerary, type Point, type RouteStep, SECOND } from "@meydan/contracts"
import { useIsFocused } from "@react-navigation/native"
import { skipToken } from "@reduxjs/toolkit/query"
import Screen from "components/Screen/Screen"
import { useBackButton } from "hooks/useBackButton"
import { useLanguage } from "hooks/useLanguage"
import { usePolling } from "hooks/usePolling"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useState } from "react"
import SheetStage from "screens/transit/BusMapScreen/components/SheetStage"
import { useGetRouteOptionsQuery } from "services/api/routing"
import { toWaypointParams, type WaypointParams, type WaypointRole } from "../waypoints"
import DestinationSheet from "./components/DestinationSheet"
import DirectionsSheet from "./components/DirectionsSheet"
import OptionsSheet from "./components/OptionsSheet"
import PickBanner from "./components/PickBanner"
import RouteMap from "./components/RouteMap"
import StartSheet from "./components/StartSheet"
import WaypointHeader from "./components/WaypointHeader"
import { useWaypoints } from "./useWaypoints"

const POLL_INTERVAL_MS = 30 * SECOND

/** A snapshot, so that the steps survive the bus's departure, a new position and going offline. */
type Directions = { params: WaypointParams | undefined; itinerary: Itinerary; step?: RouteStep }

/** The waypoints live in the route's params, so a link, a search result and a tap act alike. */
const RoutePlannerScreen = ({ navigation, route }: ScreenProps<"RoutePlanner">): ReactElement => {
  const { params } = route
  const language = useLanguage()
  const { start, destination, tapRole } = useWaypoints(params ?? {})
  const [savedDirections, setDirections] = useState<Directions>()
  const directions = savedDirections?.params === params ? savedDirections : undefined

  const options = useGetRouteOptionsQuery(
    start && destination && !directions
      ? { from: formatLatLng(start.point), to: formatLatLng(destination.point), language }
      : skipToken,
    usePolling(POLL_INTERVAL_MS),
  )

  const openSearch = (role: WaypointRole): void => navigation.navigate("WaypointSearch", { role })
  const setWaypoint = (role: WaypointRole, point: Point, name?: string): void =>
    navigation.setParams(toWaypointParams(role, point, name))
  const cancelPick = (): void => navigation.setParams({ pick: undefined })
  const closeDirections = (): void => setDirections(undefined)

  const isFocused = useIsFocused()
  useBackButton(isFocused && params?.pick !== undefined, cancelPick)
  useBackButton(isFocused && directions !== undefined, closeDirections)

  const renderOverlay = (): ReactElement => {
    if (params?.pick) return <PickBanner role={params.pick} onCancel={cancelPick} />
    if (directions) {
      return (
        <DirectionsSheet
          itinerary={directions.itinerary}
          selectedStep={directions.step}
          onSelectStep={(step) => setDirections({ ...directions, step })}
          onClose={closeDirections}
        />
      )
    }
    if (!destination) {
      return (
        <DestinationSheet onSelect={({ point, name }) => setWaypoint("destination", point, name)} />
      )
    }
    if (!start) return <StartSheet onSearch={() => openSearch("start")} />
    return (
      <OptionsSheet
        query={options}
        destination={destination}
        onSelect={(itinerary) => setDirections({ params, itinerary })}
        onSearchStart={() => openSearch("start")}
      />
    )
  }

  return (
    <Screen
      layout="fixed"
      updatedAt={options.fulfilledTimeStamp}
      header={<WaypointHeader start={start} destination={destination} onEdit={openSearch} />}
    >
      <SheetStage>
        <RouteMap
          start={params?.from ? start : undefined}
          destination={destination}
          itinerary={directions?.itinerary ?? options.currentData?.itineraries[0]}
          selectedStep={directions?.step}
          onPress={(point) => {
            if (tapRole && !directions) setWaypoint(tapRole, point)
          }}
        />
        {renderOverlay()}
      </SheetStage>
    </Screen>
  )
}

export default RoutePlannerScreen
