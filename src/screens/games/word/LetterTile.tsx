import type { LetterMark } from "@meydan/contracts"
import { memo, type ReactElement, useEffect } from "react"
import { StyleSheet } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from "react-native-reanimated"
import LetterCell from "./LetterCell"

const FLIP_TIMING = { duration: 380 }
const FLIP_STAGGER_MS = 200
const SCALE_TIMING = { duration: 70 }

type Props = { letter?: string; mark?: LetterMark; column: number; size: number }

/** Scales briefly when `letter` is set, and plays a flip animation when `mark` is set. */
const LetterTile = ({ letter, mark, column, size }: Props): ReactElement => {
  const flipProgress = useSharedValue(mark ? 1 : 0)
  const scale = useSharedValue(1)

  useEffect(() => {
    if (mark) flipProgress.set(withDelay(column * FLIP_STAGGER_MS, withTiming(1, FLIP_TIMING)))
    else if (letter)
      scale.set(withSequence(withTiming(1.1, SCALE_TIMING), withTiming(1, SCALE_TIMING)))
  }, [letter, mark, column, flipProgress, scale])

  const tileStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { scaleY: Math.max(0.02, Math.abs(1 - 2 * flipProgress.get())) },
    ],
  }))
  const markedSideStyle = useAnimatedStyle(() => ({ opacity: flipProgress.get() > 0.5 ? 1 : 0 }))

  return (
    <Animated.View style={[{ width: size, height: size }, tileStyle]}>
      <LetterCell letter={letter} variant={letter ? "typed" : "empty"} fontSize={size / 2} />
      <Animated.View style={[StyleSheet.absoluteFill, markedSideStyle]}>
        {mark && <LetterCell letter={letter} variant={mark} fontSize={size / 2} />}
      </Animated.View>
    </Animated.View>
  )
}

export default memo(LetterTile)
