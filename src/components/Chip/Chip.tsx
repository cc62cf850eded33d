import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import Check from "lucide-react-native/icons/check"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { colors } from "theme"

type Props = {
  label: string
  selected: boolean
  onPress: () => void
  role?: "checkbox" | "radio"
  /** Shown before the label while the chip is not selected. */
  leading?: ReactNode
}

/** A filter chip. */
const Chip = ({ label, selected, onPress, role = "checkbox", leading }: Props): ReactElement => (
  <Tap role={role} aria-checked={selected} onPress={onPress} className="max-w-full justify-center">
    <View
      className={clsx(
        "flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-[7px]",
        selected ? "border-accent bg-accent" : "border-outline bg-surface",
      )}
    >
      {selected ? <Check size={14} strokeWidth={3} color={colors.surface} /> : leading}
      <AppText
        variant="secondary"
        weight={500}
        tone={selected ? "surface" : "ink"}
        className="shrink"
      >
        {label}
      </AppText>
    </View>
  </Tap>
)

export default Chip
