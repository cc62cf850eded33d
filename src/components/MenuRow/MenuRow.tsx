import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { View } from "react-native"
import { colors } from "theme"
import type { Icon } from "types/icon"

type Props = {
  icon: Icon
  label: string
  onPress: () => void
  hint?: string
  value?: string
  destructive?: boolean
}

/** A row of a menu or of an action sheet. */
const MenuRow = ({
  icon: Glyph,
  label,
  onPress,
  hint,
  value,
  destructive,
}: Props): ReactElement => (
  <Tap
    onPress={() => onPress()}
    className="mr-4 min-h-[52px] flex-row items-center gap-4 border-b border-hairline py-2 pl-6"
  >
    <Glyph size={24} strokeWidth={1.6} color={destructive ? colors.accent : colors.ink} />
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="shrink">
        <AppText variant="secondary" weight={500} tone={destructive ? "accent" : "ink"}>
          {label}
        </AppText>
        {hint ? (
          <AppText variant="caption" tone="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="secondary" tone="muted">
          {value}
        </AppText>
      ) : null}
    </View>
    {!destructive && <ChevronRight size={18} color={colors.muted} />}
  </Tap>
)

export default MenuRow
