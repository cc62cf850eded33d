import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { shadows } from "theme"

const PADDING = 16

type Props = { children: ReactNode; onHeight?: (height: number) => void }

/** Holds a screen's main button above the home bar, or above the keyboard while that is open. */
const FooterBar = ({ children, onHeight }: Props): ReactElement => {
  const { bottom } = useSafeAreaInsets()
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        className="gap-3 bg-surface px-4 pt-4"
        style={[shadows.bar, { paddingBottom: bottom + PADDING }]}
        onLayout={({ nativeEvent }) => onHeight?.(nativeEvent.layout.height - bottom)}
      >
        {children}
      </View>
    </KeyboardStickyView>
  )
}

export default FooterBar
