import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { View } from "react-native"

const StepTitle = ({ title, hint }: { title: string; hint: string }): ReactElement => (
  <View className="gap-2">
    <AppText role="heading" variant="section">
      {title}
    </AppText>
    <AppText variant="secondary" tone="muted">
      {hint}
    </AppText>
  </View>
)

export default StepTitle
