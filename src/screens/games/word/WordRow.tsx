import { type Language, type LetterMark, WORD_LENGTH } from "@meydan/contracts"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated"
import { toLocaleUpperCase } from "utils/format"
import { describeGuess } from "./describeGuess"
import LetterTile from "./LetterTile"

const SHAKE_OFFSETS = [-9, 9, -6, 6, 0]

type Props = {
  word: string
  marks?: LetterMark[]
  language: Language
  tileSize: number
  /** Each increment plays the shake animation. */
  rejectionCount?: number
}

const WordRow = ({
  word,
  marks = [],
  language,
  tileSize,
  rejectionCount = 0,
}: Props): ReactElement => {
  const { t } = useTranslation()
  const offset = useSharedValue(0)
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

  useEffect(() => {
    if (rejectionCount === 0) return
    offset.set(
      withSequence(...SHAKE_OFFSETS.map((toValue) => withTiming(toValue, { duration: 55 }))),
    )
  }, [rejectionCount, offset])

  const letters = [...toLocaleUpperCase(language, word)]

  return (
    <Animated.View style={shakeStyle}>
      <View
        accessible
        role="img"
        aria-label={describeGuess(t, language, { word, marks }) || t("games_word_empty_row")}
        className="flex-row justify-center gap-1.5"
      >
        {Array.from({ length: WORD_LENGTH }, (_, index) => (
          <LetterTile
            key={index}
            letter={letters[index]}
            mark={marks[index]}
            column={index}
            size={tileSize}
          />
        ))}
      </View>
    </Animated.View>
  )
}

export default WordRow
