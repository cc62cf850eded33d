import type { Itinerary, Point, RouteStep } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import LocateButton from "components/LocateButton/LocateButton"
import { pinMarker, userMarker } from "components/MapMarks/MapMarks"
import type { MapFocus, MapHandle } from "device/map"
import { useDevice } from "hooks/useServices"
import { useAppSelector } from "hooks/useStore"
import { useTown } from "hooks/useTown"
import { type ReactElement, useEffect, useMemo, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useStage } from "screens/transit/BusMapScreen/components/SheetStage"
import { pointsOfShape, STREET_ZOOM } from "utils/transit/geography"
import type { Waypoint } from "../../waypoints"
import { buildRingMarker, buildRoutePaths, buildStepMarkers } from "../mapLayers"

const POINT_ZOOM = 17

const getPolylineFocus = (polyline: string): MapFocus => {
  const points = pointsOfShape(polyline)
  const [centre] = points
  return centre && points.length === 1 ? { centre, zoom: POINT_ZOOM } : { points }
}

type Props = {
  /** Undefined when the route starts at the user's position, which has its own marker. */
  start?: Waypoint
  destination?: Waypoint
  itinerary?: Itinerary
  selectedStep?: RouteStep
  onPress: (point: Point) => void
}

const RouteMap = ({
  start,
  destination,
  itinerary,
  selectedStep,
  onPress,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const { Map } = useDevice()
  const town = useTown()
  const { restingHeight } = useStage()
  const position = useAppSelector((state) => state.position.point)
  const mapRef = useRef<MapHandle>(null)
  const [isMapReady, setMapReady] = useState(false)

  const focusedPolyline = (selectedStep ?? itinerary)?.polyline
  useEffect(() => {
    if (isMapReady && focusedPolyline) mapRef.current?.show(getPolylineFocus(focusedPolyline))
  }, [isMapReady, focusedPolyline])

  const paths = useMemo(() => itinerary && buildRoutePaths(itinerary), [itinerary])
  const markers = buildStepMarkers(itinerary?.steps ?? [], selectedStep)
  if (position) markers.push(userMarker(position, t("my_position")))
  if (start) markers.push(buildRingMarker("start", start.point, start.name))
  if (destination) markers.push(pinMarker("destination", destination.point, destination.name))

  return (
    <>
      <Map
        ref={mapRef}
        label={t("route_map")}
        initialFocus={{ centre: destination?.point ?? town.centre, zoom: STREET_ZOOM }}
        padding={{ top: 16, bottom: restingHeight }}
        markers={markers}
        paths={paths}
        onPress={onPress}
        onViewportChange={() => setMapReady(true)}
      />
      {itinerary?.attribution ? (
        <View pointerEvents="none" className="absolute left-0 right-16 top-0 items-start">
          <AppText
            variant="caption"
            maxFontSizeMultiplier={1.2}
            className="bg-surface/90 px-2 py-0.5"
          >
            {t("route_attribution", { attribution: itinerary.attribution })}
          </AppText>
        </View>
      ) : null}
      <View className="absolute right-3 top-3">
        <LocateButton onFound={(centre) => mapRef.current?.show({ centre, zoom: POINT_ZOOM })} />
      </View>
    </>
  )
}

export default RouteMap
