import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Check from "lucide-react-native/icons/check"
import type { ReactElement } from "react"
import { View } from "react-native"
import { colors } from "theme"

type Props = { step: number; isCompleted?: boolean }

/** Shows the step number, or a check mark if `isCompleted`. */
const StepBadge = ({ step, isCompleted = false }: Props): ReactElement => (
  <View
    className={clsx(
      "min-h-[1.375rem] min-w-[1.375rem] items-center justify-center rounded-full",
      isCompleted ? "bg-success" : "bg-accent",
    )}
  >
    {isCompleted ? (
      <Check size={14} strokeWidth={3} color={colors.surface} />
    ) : (
      <AppText variant="caption" weight={700} tone="surface">
        {step}
      </AppText>
    )}
  </View>
)

export default StepBadge
