import clsx from "clsx"
import AppText from "components/AppText/AppText"
import type { ReactElement } from "react"
import { View } from "react-native"
import { colors } from "theme"
import type { Icon } from "types/icon"

const GROUNDS = {
  muted: "bg-fill",
  accent: "bg-accentWash",
  success: "bg-successWash",
  warning: "bg-warningWash",
}

export type PillTone = keyof typeof GROUNDS

type Props = { label: string; tone?: PillTone; icon?: Icon }

const StatusPill = ({ label, tone = "muted", icon: Glyph }: Props): ReactElement => (
  <View
    className={clsx(
      "max-w-full flex-row items-center gap-1 self-start rounded-card px-2.5 py-1",
      GROUNDS[tone],
    )}
  >
    {Glyph && <Glyph size={13} strokeWidth={2.4} color={colors[tone]} />}
    <AppText variant="caption" weight={600} tone={tone} className="shrink">
      {label}
    </AppText>
  </View>
)

export default StatusPill
