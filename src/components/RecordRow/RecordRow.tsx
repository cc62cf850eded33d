import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

type Props = {
  title: string
  /** Small facts under the title. Empty ones are left out. */
  lines?: (string | false | null | undefined)[]
  leading?: ReactNode
  trailing?: ReactNode
  /** Shown under the lines, such as a `StatusPill`. It must hold no control. */
  children?: ReactNode
  onPress?: () => void
}

const RecordRow = ({
  title,
  lines = [],
  leading,
  trailing,
  children,
  onPress,
}: Props): ReactElement => {
  const className = "mx-4 flex-row items-center gap-3.5 border-b border-hairline py-3.5"
  const content = (
    <>
      {leading}
      <View className="flex-1 items-start gap-1">
        <AppText variant="row">{title}</AppText>
        {lines.filter(Boolean).map((line, index) => (
          <AppText key={index} variant="caption" tone="muted">
            {line}
          </AppText>
        ))}
        {children}
      </View>
      {trailing}
    </>
  )
  return onPress ? (
    <Tap onPress={() => onPress()} className={className}>
      {content}
    </Tap>
  ) : (
    <View className={className}>{content}</View>
  )
}

export default RecordRow
