import type { MapMarker } from "device/map"
import { type ComponentRef, memo, type ReactElement, useEffect, useRef, useState } from "react"
import { type LayoutChangeEvent, Platform, View } from "react-native"
import { Marker } from "react-native-maps"
import { toPoint } from "./geometry"
import { useMarkerPosition } from "./useMarkerPosition"

/** Long enough for a committed view to be mounted and laid out. */
const REDRAW_DELAY_MS = 50

const ANCHORS = { centre: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } }

const MarkerContent = memo(
  ({ view }: Pick<MapMarker, "view" | "look">) => view,
  (previous, next) => previous.look === next.look,
)

const NativeMarker = (props: MapMarker): ReactElement => {
  const { point, label, view, look, anchor = "centre", layer = 0, onPress, onDragEnd } = props
  const marker = useRef<ComponentRef<typeof Marker>>(null)
  const coordinate = useMarkerPosition(marker, point, props.glide ?? 0)
  const [offsetY, setOffsetY] = useState(0)

  // Google Maps shows a bitmap of the view, which is captured again only on request.
  useEffect(() => {
    if (Platform.OS !== "android") return
    const timer = setTimeout(() => marker.current?.redraw(), REDRAW_DELAY_MS)
    return () => clearTimeout(timer)
  }, [look])

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void =>
    setOffsetY(anchor === "bottom" ? -nativeEvent.layout.height / 2 : 0)

  return (
    <Marker
      // Recreated for what cannot be updated: iOS never shrinks a marker's frame to a smaller view,
      // and Android reads `zIndex` only once.
      key={Platform.OS === "ios" ? look : layer}
      ref={marker}
      coordinate={coordinate}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={ANCHORS[anchor]}
      centerOffset={{ x: 0, y: offsetY }}
      zIndex={layer}
      tracksViewChanges={false}
      draggable={onDragEnd !== undefined}
      stopPropagation
      onPress={() => onPress?.()}
      onDragEnd={({ nativeEvent }) => onDragEnd?.(toPoint(nativeEvent.coordinate))}
    >
      {/* Both platforms take the marker's size from its first native child: never flatten it. */}
      <View
        collapsable={false}
        accessible
        role={onPress ? "button" : "img"}
        aria-label={label}
        onAccessibilityTap={onPress}
        onLayout={handleLayout}
      >
        <MarkerContent view={view} look={look} />
      </View>
    </Marker>
  )
}

export default memo(NativeMarker)
