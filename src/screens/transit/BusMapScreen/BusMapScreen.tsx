import { useIsFocused } from "@react-navigation/native"
import OfflineStrip from "components/OfflineStrip/OfflineStrip"
import type { MapViewport } from "device/map"
import { useBackButton } from "hooks/useBackButton"
import { useBusStops } from "hooks/useBusNetwork"
import type { TabProps } from "navigation/types"
import { type ReactElement, useCallback, useState } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import LiveDataBanner from "../components/LiveDataBanner"
import type { MapSelection } from "../hooks/useOpenBusMap"
import BusSheet from "./components/BusSheet"
import LiveMap from "./components/LiveMap"
import MapControls from "./components/MapControls"
import NearbySheet from "./components/NearbySheet"
import SheetStage from "./components/SheetStage"
import StopSheet from "./components/StopSheet"

/** The height of the search pill and the line chips at the default text size. */
const INITIAL_OVERLAY_HEIGHT = 104

/** What is open lives in the route's params, so a link, a search result and a tap act alike. */
const BusMapScreen = ({ navigation, route }: TabProps<"Buses">): ReactElement => {
  const { top } = useSafeAreaInsets()
  const { stopId, lineId, vehicleId } = route.params ?? {}
  const [viewport, setViewport] = useState<MapViewport>()
  const [overlayHeight, setOverlayHeight] = useState(INITIAL_OVERLAY_HEIGHT)
  const stops = useBusStops()
  const stop = stopId ? stops.currentData?.find(({ id }) => id === stopId) : undefined

  const select = useCallback((change: MapSelection) => navigation.setParams(change), [navigation])
  const closeTopmost = useCallback(() => {
    if (vehicleId) select({ vehicleId: undefined })
    else select(stop ? { stopId: undefined } : { lineId: undefined })
  }, [select, vehicleId, stop])
  useBackButton(useIsFocused() && Boolean(vehicleId ?? stop ?? lineId), closeTopmost)

  const renderSheet = (): ReactElement => {
    const actions = { onSelect: select, onClose: closeTopmost }
    if (vehicleId)
      return <BusSheet key={vehicleId} vehicleId={vehicleId} stopId={stopId} {...actions} />
    if (stop) return <StopSheet key={stop.id} stop={stop} {...actions} />
    return <NearbySheet around={viewport?.centre} lineId={lineId} {...actions} />
  }

  return (
    <SheetStage>
      <LiveMap
        stop={stop}
        lineId={lineId}
        vehicleId={vehicleId}
        viewport={viewport}
        overlayHeight={overlayHeight}
        onViewportChange={setViewport}
        onSelect={select}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0"
        style={{ top }}
        onLayout={({ nativeEvent: { layout } }) =>
          setOverlayHeight(Math.max(INITIAL_OVERLAY_HEIGHT, layout.height))
        }
      >
        <OfflineStrip updatedAt={stops.fulfilledTimeStamp} />
        <MapControls lineId={lineId} onSelect={select} />
        <LiveDataBanner className="mx-4 border border-outline" />
      </View>
      {renderSheet()}
    </SheetStage>
  )
}

export default BusMapScreen
