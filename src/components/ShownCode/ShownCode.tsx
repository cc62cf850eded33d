import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { View } from "react-native"

type Props = { label: string; code: string }

/** A code to show or read out to someone: large, in two halves, and spoken sign by sign. */
const ShownCode = ({ label, code }: Props): ReactElement => (
  <View
    accessible
    role="group"
    aria-label={`${label}: ${code.split("").join(" ")}`}
    className="items-center rounded-card border border-dashed border-accent bg-accentWash p-3"
  >
    <AppText variant="caption" weight={600} tone="accent" className="text-center">
      {label}
    </AppText>
    <View testID="shown-code" className="max-w-full flex-row flex-wrap justify-center gap-x-3">
      <AppText variant="figure">{code.slice(0, code.length / 2)}</AppText>
      <AppText variant="figure">{code.slice(code.length / 2)}</AppText>
    </View>
  </View>
)

export default ShownCode
