import type { Point } from "@meydan/contracts"
import type { MapMarker } from "device/map"
import { View } from "react-native"
import Svg, { Circle, Path } from "react-native-svg"
import { colors } from "theme"

const PIN_OUTLINE = "M22 43C13 31 8 25 8 16a14 14 0 0 1 28 0c0 9-5 15-14 27Z"

/** The pin that marks a place. Spread it to add `onPress` or `onDragEnd`. */
export const pinMarker = (
  id: string,
  point: Point,
  label: string,
  colour = colors.accent,
): MapMarker => ({
  id,
  point,
  label,
  look: `pin ${colour}`,
  anchor: "bottom",
  layer: 2,
  view: (
    <Svg width={44} height={44} viewBox="0 0 44 44">
      <Path d={PIN_OUTLINE} fill={colour} stroke={colors.surface} strokeWidth={2} />
      <Circle cx={22} cy={16} r={5} fill={colors.surface} />
    </Svg>
  ),
})

/** The dot that marks where the user is. */
export const userMarker = (point: Point, label: string): MapMarker => ({
  id: "user",
  point,
  label,
  look: "user",
  view: (
    <View className="h-8 w-8 items-center justify-center rounded-full bg-ink/15">
      <View className="h-4 w-4 rounded-full border-2 border-surface bg-ink" />
    </View>
  ),
})
