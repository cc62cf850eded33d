import type { MapPath } from "device/map"
import { memo, type ReactElement } from "react"
import { PixelRatio, Platform } from "react-native"
import { Polyline } from "react-native-maps"
import { toLatLng } from "./geometry"

const STROKE_WIDTH = 5
/** With round caps, a row of dots. Android measures the gap in pixels, and between the dots' edges. */
const DASH_PATTERN = [1, STROKE_WIDTH * (Platform.OS === "android" ? PixelRatio.get() : 2)]

const NativePath = ({ points, colour, dashed }: MapPath): ReactElement => (
  <Polyline
    // Android never removes a dash pattern from an existing polyline.
    key={dashed ? "dashed" : "solid"}
    coordinates={points.map(toLatLng)}
    strokeColor={colour}
    strokeWidth={STROKE_WIDTH}
    lineCap="round"
    lineDashPattern={dashed ? DASH_PATTERN : undefined}
  />
)

export default memo(NativePath)
