import type { MapPath } from "device/map"
import { memo, type ReactElement } from "react"
import { Polyline } from "react-native-maps"
import { toLatLng } from "./geometry"

const STROKE_WIDTH = 5
/** With round caps, both platforms draw this as a row of dots. */
const DASH_PATTERN = [1, 10]

const NativePath = ({ points, colour, dashed }: MapPath): ReactElement => (
  <Polyline
    coordinates={points.map(toLatLng)}
    strokeColor={colour}
    strokeWidth={STROKE_WIDTH}
    lineCap="round"
    lineDashPattern={dashed ? DASH_PATTERN : undefined}
  />
)

export default memo(NativePath)
