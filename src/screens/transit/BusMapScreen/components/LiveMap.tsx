import { type Direction, type Point } from "@meydan/contracts"
import { skipToken } from "@reduxjs/toolkit/query"
import IconButton from "components/IconButton/IconButton"
import LocateButton from "components/LocateButton/LocateButton"
import { userMarker } from "components/MapMarks/MapMarks"
import type { MapPath, MapViewport } from "device/map"
import { usePosition } from "hooks/usePosition"
import { useDevice } from "hooks/useServices"
import { useTown } from "hooks/useTown"
import BusFront from "lucide-react-native/icons/bus-front"
import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, { useAnimatedStyle } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useBusLineQuery } from "services/api/transit"
import { metresPerPoint, nearestTo, pointsOfShape, STREET_ZOOM } from "utils/transit/geography"
import { useGlide } from "../../hooks/useGlide"
import { useEarlySecondPoll, useVehicles } from "../../hooks/useVehicles"
import { useCamera } from "../useCamera"
import { type MapScene, useBusMarkers, useStopMarkers } from "../useMapMarkers"
import { useStage } from "./SheetStage"

/** A stop's mark is small, or it would cover its twin. A tap this many points off still opens it. */
const STOP_HIT_RADIUS = 22
const MIN_UNCOVERED_HEIGHT = 96
const BUTTONS = { position: "absolute", right: 16, bottom: 12 } as const

const useLinePaths = (lineId?: string | null, only?: Direction): MapPath[] | undefined => {
  const line = useBusLineQuery(lineId ?? skipToken).currentData
  return useMemo(
    () =>
      line?.directions
        .filter(({ direction }) => direction === (only ?? direction))
        .map(({ direction, shape }) => ({
          id: `${line.id} ${direction}`,
          points: pointsOfShape(shape),
          colour: line.colour,
        })),
    [line, only],
  )
}

type Props = MapScene & {
  /** The height of the controls and banners that cover the top of the map. */
  overlayHeight: number
  onViewportChange: (viewport: MapViewport) => void
}

/** The screen's only subscriber to vehicle positions, so that a refresh re-renders nothing else. */
const LiveMap = ({ overlayHeight, onViewportChange, ...scene }: Props): ReactElement => {
  const { t } = useTranslation()
  const { Map } = useDevice()
  const { centre } = useTown()
  const { point: user } = usePosition()
  const { top } = useSafeAreaInsets()
  const { height, restingHeight, sheetTop } = useStage()

  const { buses, answeredAt } = useVehicles()
  useEarlySecondPoll()
  const followed = buses.find(({ vehicleId }) => vehicleId === scene.vehicleId)
  const camera = useCamera(scene, followed)
  const paths = useLinePaths(followed ? followed.lineId : scene.lineId, followed?.direction)
  const stopMarkers = useStopMarkers(scene)
  const busMarkers = useBusMarkers(scene, buses, useGlide(answeredAt))
  const userMarkers = useMemo(() => (user ? [userMarker(user, t("my_position"))] : []), [user, t])

  const handleMapPress = (point: Point): void => {
    if (!scene.viewport) return
    const targets = stopMarkers.map((marker) => ({ ...marker.point, open: marker.onPress }))
    const [target] = nearestTo(point, targets, 1, STOP_HIT_RADIUS * metresPerPoint(scene.viewport))
    if (target) target.open?.()
    else scene.onSelect({ stopId: undefined, vehicleId: undefined })
  }

  const buttonsStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(-restingHeight, sheetTop.get() - height) }],
  }))

  return (
    <>
      <Map
        ref={camera.map}
        label={t("bus_map")}
        initialFocus={{ centre, zoom: STREET_ZOOM }}
        padding={{
          top: Math.min(top + overlayHeight, height - restingHeight - MIN_UNCOVERED_HEIGHT),
          bottom: restingHeight,
        }}
        markers={[...userMarkers, ...stopMarkers, ...busMarkers]}
        paths={paths}
        onPress={handleMapPress}
        onPan={camera.release}
        onViewportChange={onViewportChange}
      />
      <Animated.View style={[BUTTONS, buttonsStyle]}>
        <View className="gap-2">
          {followed && !camera.following && (
            <IconButton
              floating
              icon={BusFront}
              tone="accent"
              label={t("bus_follow")}
              onPress={camera.follow}
            />
          )}
          <LocateButton
            onFound={(point) => {
              camera.release()
              camera.closeInOn(point)
            }}
          />
        </View>
      </Animated.View>
    </>
  )
}

export default LiveMap
