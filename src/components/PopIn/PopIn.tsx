import { type ReactElement, type ReactNode, useEffect } from "react"
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated"

const TIMING = { duration: 320, easing: Easing.out(Easing.back(2)) }
const STAGGER_MS = 110

type Props = {
  /** Delays the animation by `staggerIndex * STAGGER_MS`. */
  staggerIndex?: number
  children: ReactNode
}

/** Fades and scales its children in on mount, unless reduced motion is enabled. */
const PopIn = ({ staggerIndex = 0, children }: Props): ReactElement => {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0)
  useEffect(
    () => progress.set(withDelay(staggerIndex * STAGGER_MS, withTiming(1, TIMING))),
    [progress, staggerIndex],
  )
  const style = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ scale: 0.8 + 0.2 * progress.get() }],
  }))
  return <Animated.View style={style}>{children}</Animated.View>
}

export default PopIn
