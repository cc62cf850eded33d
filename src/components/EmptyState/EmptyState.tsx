import AppText from "components/AppText/AppText"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { colors } from "theme"
import type { Icon } from "types/icon"

type Props = {
  icon: Icon
  title: string
  /** What to do next. */
  text: string
  /** A button. */
  children?: ReactNode
}

const EmptyState = ({ icon: Glyph, title, text, children }: Props): ReactElement => (
  <View className="grow items-center justify-center gap-2 px-8 py-10">
    <View className="mb-3 h-[120px] w-[120px] items-center justify-center rounded-full bg-accentWash">
      <View className="h-[84px] w-[84px] items-center justify-center rounded-full bg-accentTint">
        <Glyph size={40} strokeWidth={1.5} color={colors.accent} />
      </View>
    </View>
    <AppText variant="header" className="text-center">
      {title}
    </AppText>
    <AppText variant="secondary" tone="muted" className="text-center">
      {text}
    </AppText>
    {children ? <View className="mt-3 min-w-40 max-w-full gap-2">{children}</View> : null}
  </View>
)

export default EmptyState
