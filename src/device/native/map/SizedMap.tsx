import type { MapFocus, MapProps } from "device/map"
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from "react"
import { StyleSheet } from "react-native"
import MapView, { type MapPressEvent, type Region } from "react-native-maps"
import { FIT_MARGIN, type Size, toLatLng, toPoint, toRegion, toViewport } from "./geometry"
import NativeMarker from "./NativeMarker"
import NativePath from "./NativePath"

const CAMERA_ANIMATION_MS = 400
/** Apple Maps can report a marker's tap as a map tap too, once its double-tap timer has expired. */
const MARKER_TAP_WINDOW_MS = 600
/** Google Maps throws when it is asked to fit a region into a map that padding covers. */
const MIN_VISIBLE_HEIGHT = 3 * FIT_MARGIN

/** Google's own bus stops would be mistaken for the app's. */
const GOOGLE_MAP_STYLE = [
  { featureType: "transit.station.bus", stylers: [{ visibility: "off" }] },
  { featureType: "poi.business", stylers: [{ visibility: "off" }] },
]

type Props = Omit<MapProps, "ref"> & {
  size: Size
  /** The argument of the latest `show` call, until the camera has reached it. */
  pendingFocus: MapFocus | undefined
  onFocusApplied: () => void
}

const SizedMap = ({
  size,
  pendingFocus,
  padding,
  still = false,
  ...props
}: Props): ReactElement => {
  const maxPadding = Math.max(0, size.height - MIN_VISIBLE_HEIGHT)
  const top = Math.min(padding?.top ?? 0, maxPadding)
  const bottom = Math.min(padding?.bottom ?? 0, maxPadding - top)
  const visibleSize = { width: size.width, height: size.height - top - bottom }

  const mapView = useRef<MapView>(null)
  const isPanning = useRef(false)
  const markerPressedAt = useRef(0)
  const [initialRegion] = useState(() => toRegion(props.initialFocus, visibleSize))
  const [isReady, setIsReady] = useState(false)

  const moveCamera = useEffectEvent((focus: MapFocus) => {
    if ("centre" in focus && focus.zoom === undefined) {
      const camera = { center: toLatLng(focus.centre) }
      return mapView.current?.animateCamera(camera, { duration: CAMERA_ANIMATION_MS })
    }
    const region = toRegion(focus, visibleSize)
    if (region) mapView.current?.animateToRegion(region, CAMERA_ANIMATION_MS)
  })
  const finishCameraMove = useEffectEvent(props.onFocusApplied)

  // A change of padding cancels a camera animation on Android. The move therefore starts a frame
  // after the padding is applied, and starts again if the padding changes before it ends.
  useEffect(() => {
    if (!isReady || !pendingFocus) return
    const frame = requestAnimationFrame(() => moveCamera(pendingFocus))
    const timer = setTimeout(() => finishCameraMove(), CAMERA_ANIMATION_MS)
    return () => {
      cancelAnimationFrame(frame)
      clearTimeout(timer)
    }
  }, [isReady, pendingFocus, top, bottom])

  const handleRegionChange = (region: Region): void => {
    isPanning.current = false
    if (region.longitudeDelta > 0) props.onViewportChange?.(toViewport(region, visibleSize))
  }

  const handleReady = (): void => {
    // Android reports readiness again when the screen is re-attached, with the camera unchanged.
    if (isReady) return
    setIsReady(true)
    if (initialRegion) handleRegionChange(initialRegion)
  }

  const handlePanDrag = (): void => {
    if (!isPanning.current) props.onPan?.()
    isPanning.current = true
  }

  const handlePress = ({ nativeEvent }: MapPressEvent): void => {
    if (Date.now() - markerPressedAt.current < MARKER_TAP_WINDOW_MS) return
    props.onPress?.(toPoint(nativeEvent.coordinate))
  }

  return (
    <MapView
      ref={mapView}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.label}
      initialRegion={initialRegion}
      mapPadding={{ top, bottom, left: 0, right: 0 }}
      userInterfaceStyle="light"
      customMapStyle={GOOGLE_MAP_STYLE}
      showsPointsOfInterests={false}
      poiClickEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Headings are drawn inside the markers, so north must stay up.
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={!still}
      zoomEnabled={!still}
      onMapReady={handleReady}
      onRegionChangeComplete={handleRegionChange}
      onPanDrag={handlePanDrag}
      onMarkerPress={() => (markerPressedAt.current = Date.now())}
      onPress={handlePress}
    >
      {props.paths?.map((path) => (
        <NativePath key={`path ${path.id}`} {...path} />
      ))}
      {props.markers?.map((marker) => (
        <NativeMarker key={marker.id} {...marker} />
      ))}
    </MapView>
  )
}

export default SizedMap
