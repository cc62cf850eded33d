import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { View } from "react-native"
import StepBadge from "./StepBadge"

type Props = {
  steps: string[]
  /** The number of leading steps to mark as completed. */
  completedCount?: number
}

const NumberedSteps = ({ steps, completedCount = 0 }: Props): ReactElement => (
  <View className="gap-2.5">
    {steps.map((text, index) => (
      <View key={text} className="flex-row items-start gap-2.5">
        <StepBadge step={index + 1} isCompleted={index < completedCount} />
        <AppText variant="secondary" className="flex-1">
          {text}
        </AppText>
      </View>
    ))}
  </View>
)

export default NumberedSteps
