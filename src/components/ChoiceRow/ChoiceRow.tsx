import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import Check from "lucide-react-native/icons/check"
import type { ReactElement } from "react"
import { View } from "react-native"
import { colors } from "theme"

type Props = {
  role: "radio" | "checkbox" | "switch"
  label: string
  hint?: string
  checked: boolean
  onChange: (checked: boolean) => void
  disabled?: boolean
}

const Mark = ({ role, checked }: Pick<Props, "role" | "checked">): ReactElement => {
  if (role === "switch") {
    return (
      <View
        className={clsx(
          "w-12 rounded-full p-[3px]",
          checked ? "items-end bg-accent" : "bg-muted/60",
        )}
      >
        <View className="h-[22px] w-[22px] items-center justify-center rounded-full bg-surface">
          {checked && <Check size={14} strokeWidth={3} color={colors.accent} />}
        </View>
      </View>
    )
  }
  return (
    <View
      className={clsx(
        "h-[22px] w-[22px] items-center justify-center border-[1.5px]",
        role === "radio" ? "rounded-full" : "rounded-bar",
        checked ? "border-accent" : "border-muted",
      )}
    >
      {checked && role === "radio" && <View className="h-3 w-3 rounded-full bg-accent" />}
      {checked && role === "checkbox" && <Check size={15} strokeWidth={3} color={colors.accent} />}
    </View>
  )
}

/** A row with a radio ring, a tick box or a switch. The whole row is the target. */
const ChoiceRow = ({ role, label, hint, checked, onChange, disabled }: Props): ReactElement => (
  <Tap
    role={role}
    aria-checked={checked}
    disabled={disabled}
    onPress={() => onChange(role === "radio" || !checked)}
    className={clsx(
      "items-center gap-3.5 py-3",
      role === "switch" ? "flex-row-reverse" : "flex-row",
      disabled && "opacity-50",
    )}
  >
    <Mark role={role} checked={checked} />
    <View className="flex-1">
      <AppText weight={500}>{label}</AppText>
      {hint ? (
        <AppText variant="caption" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  </Tap>
)

export default ChoiceRow
