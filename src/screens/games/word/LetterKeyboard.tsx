import { LETTER_ROWS, type WordBoard } from "@meydan/contracts"
import clsx from "clsx"
import Tap from "components/Tap/Tap"
import CornerDownLeft from "lucide-react-native/icons/corner-down-left"
import Delete from "lucide-react-native/icons/delete"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, Pressable, View } from "react-native"
import { colors } from "theme"
import { toLocaleUpperCase } from "utils/format"
import { getBestMark } from "./getBestMark"
import LetterCell from "./LetterCell"
import type { GuessInput } from "./useGuessInput"

const WIDE_KEY_CLASS = "mx-0.5 flex-[1.5] items-center justify-center rounded-bar"

type Props = { board: WordBoard; input: GuessInput }

const LetterKeyboard = ({ board: { language, guesses }, input }: Props): ReactElement => {
  const { t } = useTranslation()

  const renderLetterKey = (letter: string): ReactElement => {
    const label = toLocaleUpperCase(language, letter)
    const mark = getBestMark(letter, guesses)
    return (
      <Pressable
        key={letter}
        role="button"
        aria-label={mark ? `${label}: ${t(`games_mark_${mark}`)}` : label}
        onPress={() => input.appendLetter(letter)}
        className="flex-1 px-0.5 active:opacity-60"
      >
        <View className="h-[50px]">
          <LetterCell letter={label} variant={mark ?? "key"} fontSize={16} />
        </View>
      </Pressable>
    )
  }
  const [topRow, middleRow, bottomRow] = LETTER_ROWS[language].map((row) =>
    [...row].map(renderLetterKey),
  )

  return (
    <View testID="keyboard" className="w-full max-w-[500px] gap-1.5 self-center px-1 py-2">
      <View className="flex-row">{topRow}</View>
      <View className="flex-row">{middleRow}</View>
      <View className="flex-row">
        <Tap
          aria-label={t("games_word_submit")}
          aria-busy={input.isSubmitting}
          disabled={!input.canSubmit}
          onPress={input.submitGuess}
          className={clsx(WIDE_KEY_CLASS, input.canSubmit ? "bg-accent" : "bg-outline")}
        >
          {input.isSubmitting ? (
            <ActivityIndicator aria-hidden color={colors.surface} />
          ) : (
            <CornerDownLeft size={22} color={colors.surface} />
          )}
        </Tap>
        {bottomRow}
        <Tap
          aria-label={t("games_word_erase")}
          onPress={input.deleteLetter}
          className={clsx(WIDE_KEY_CLASS, "bg-bone")}
        >
          <Delete size={22} color={colors.ink} />
        </Tap>
      </View>
    </View>
  )
}

export default LetterKeyboard
