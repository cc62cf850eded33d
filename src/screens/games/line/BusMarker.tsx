import BusFront from "lucide-react-native/icons/bus-front"
import { type ReactElement, useEffect } from "react"
import { View } from "react-native"
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { colors } from "theme"
import { getCellStyle, getCellLeft, getCellTop } from "./cellLayout"

const TIMING = { duration: 2000, easing: Easing.inOut(Easing.sin) }
const IGNORE_TOUCHES = { pointerEvents: "none" } as const

type Props = { route: number[]; isMoving: boolean }

/** Rendered on the first cell of `route`, and animated along it when `isMoving` becomes true. */
const BusMarker = ({ route, isMoving }: Props): ReactElement => {
  const progress = useSharedValue(0)
  useEffect(() => progress.set(isMoving ? withTiming(1, TIMING) : 0), [isMoving, progress])

  // `interpolate` requires two points and `route` may have one, so its first cell is repeated.
  const [startCell = 0] = route
  const cells = [startCell, ...route]
  const inputRange = cells.map((_, index) => index / route.length)
  const leftRange = cells.map(getCellLeft)
  const topRange = cells.map(getCellTop)
  const positionStyle = useAnimatedStyle(() => ({
    left: `${interpolate(progress.get(), inputRange, leftRange)}%`,
    top: `${interpolate(progress.get(), inputRange, topRange)}%`,
  }))

  return (
    <Animated.View aria-hidden style={[getCellStyle(startCell), IGNORE_TOUCHES, positionStyle]}>
      <View className="m-auto h-8 w-8 items-center justify-center rounded-box border-2 border-surface bg-navy">
        <BusFront size={19} strokeWidth={2.2} color={colors.surface} />
      </View>
    </Animated.View>
  )
}

export default BusMarker
