import { SECOND } from "@meydan/contracts"
import clsx from "clsx"
import { type ReactElement, useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { colors } from "theme"

const TIME_PER_STORY = 6 * SECOND
const FILL = { height: "100%", backgroundColor: colors.surface } as const

type Clock = { running: boolean; onFull: () => void }

const Filling = ({ running, onFull }: Clock): ReactElement => {
  const share = useSharedValue(0)
  const width = useAnimatedStyle(() => ({ width: `${share.get() * 100}%` }))
  const finish = useEffectEvent(onFull)

  useEffect(() => {
    if (!running) return
    const duration = (1 - share.get()) * TIME_PER_STORY
    // The bar tells the time left, so it moves even for those who ask for less motion.
    share.set(withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }))
    const timer = setTimeout(() => finish(), duration)
    return () => {
      clearTimeout(timer)
      cancelAnimation(share)
    }
  }, [running, share])

  return <Animated.View style={[FILL, width]} />
}

/** One bar for each story. The current one fills while `running`. */
const StoryBars = ({
  count,
  index,
  ...clock
}: Clock & { count: number; index: number }): ReactElement => {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("story_position", { position: index + 1, total: count })}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      className="flex-row gap-1 px-4 pt-3"
    >
      {Array.from({ length: count }, (_, place) => (
        <View
          key={place}
          className={clsx(
            "h-[3px] flex-1 overflow-hidden rounded-full",
            place < index ? "bg-surface" : "bg-surface/30",
          )}
        >
          {place === index && <Filling {...clock} />}
        </View>
      ))}
    </View>
  )
}

export default StoryBars
