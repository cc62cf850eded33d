import clsx from "clsx"
import AppText from "components/AppText/AppText"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { colors, type Tone } from "theme"
import type { Icon } from "types/icon"

export type Step = {
  icon: Icon
  tone: Tone
  title: string
  /** When, and by whom. A step that is still to come has none. */
  stamp?: string
  body?: ReactNode
}

type Props = { step: Step; last: boolean }

const TimelineStep = ({ step, last }: Props): ReactElement => {
  const { icon: Glyph, tone, title, stamp, body } = step
  return (
    <View role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View
          style={stamp ? { backgroundColor: colors[tone] } : undefined}
          className={clsx(
            "h-6 w-6 items-center justify-center rounded-full",
            !stamp && "border border-dashed border-muted",
          )}
        >
          <Glyph size={13} strokeWidth={2.4} color={stamp ? colors.surface : colors.muted} />
        </View>
        {!last && <View className="w-0.5 grow bg-hairline" />}
      </View>
      <View className={clsx("flex-1 gap-0.5", !last && "pb-4")}>
        <AppText weight={stamp ? 600 : 400} tone={stamp ? "ink" : "muted"}>
          {title}
        </AppText>
        {stamp ? (
          <AppText variant="caption" tone="muted">
            {stamp}
          </AppText>
        ) : null}
        {body}
      </View>
    </View>
  )
}

export default TimelineStep
