import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import Check from "lucide-react-native/icons/check"
import X from "lucide-react-native/icons/x"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { getOptionLetter } from "screens/tasks/getOptionLetter"
import { colors } from "theme"

const STATE_STYLES = {
  idle: { containerClass: "border-outline bg-surface", badgeClass: "bg-fill", icon: undefined },
  selected: {
    containerClass: "border-charcoal bg-fill",
    badgeClass: "bg-charcoal",
    icon: undefined,
  },
  correct: {
    containerClass: "border-success bg-successWash",
    badgeClass: "bg-success",
    icon: Check,
  },
  incorrect: { containerClass: "border-accent bg-accentWash", badgeClass: "bg-accent", icon: X },
}

export type OptionState = keyof typeof STATE_STYLES

type Props = {
  index: number
  label: string
  state: OptionState
  checked: boolean
  disabled: boolean
  onPress: () => void
}

const AnswerOption = ({ index, label, state, checked, ...tapProps }: Props): ReactElement => {
  const { t } = useTranslation()
  const { containerClass, badgeClass, icon: StateIcon } = STATE_STYLES[state]
  return (
    <Tap
      {...tapProps}
      role="radio"
      aria-checked={checked}
      aria-label={state === "correct" ? t("tasks_quiz_right_answer", { answer: label }) : label}
      className={clsx("flex-row items-center gap-3 rounded-card border-2 p-3.5", containerClass)}
    >
      <View
        className={clsx(
          "min-h-[1.75rem] min-w-[1.75rem] items-center justify-center rounded-full",
          badgeClass,
        )}
      >
        {StateIcon ? (
          <StateIcon size={16} strokeWidth={3} color={colors.surface} />
        ) : (
          <AppText variant="caption" weight={700} tone={state === "selected" ? "surface" : "ink"}>
            {getOptionLetter(index)}
          </AppText>
        )}
      </View>
      <AppText variant="row" weight={500} className="flex-1">
        {label}
      </AppText>
    </Tap>
  )
}

export default AnswerOption
