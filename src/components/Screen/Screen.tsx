import clsx from "clsx"
import FooterBar from "components/FooterBar/FooterBar"
import OfflineStrip from "components/OfflineStrip/OfflineStrip"
import ScreenHeader, { type HeaderProps } from "components/ScreenHeader/ScreenHeader"
import { usePullToRefresh } from "hooks/usePullToRefresh"
import { type ReactElement, type ReactNode, useState } from "react"
import { View } from "react-native"
import { KeyboardAwareScrollView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

const ROOM_UNDER_CARET = 32

const LAYOUTS = {
  /** Scrolls, edge to edge. */
  scroll: "pb-6",
  /** Scrolls, with the 16 gutter and sections 24 apart. */
  page: "gap-6 p-4 pb-6",
  /** Scrolls, with the 24 gutter and fields 20 apart. */
  form: "gap-5 p-6",
  /** Does not scroll: for a list, a map or a chat that fills the screen. */
  fixed: "",
}

type Props = HeaderProps & {
  layout?: keyof typeof LAYOUTS
  /** The grey ground behind grouped cards. */
  canvas?: boolean
  /** Replaces the whole header. */
  header?: ReactNode
  footer?: ReactNode
  /** The `fulfilledTimeStamp` of the query on show, for the offline strip. */
  updatedAt?: number
  onRefresh?: () => unknown
  children: ReactNode
}

/** Every screen's frame: safe areas, header, offline strip, scrolling, keyboard and footer. */
const Screen = ({
  layout = "scroll",
  canvas = false,
  header,
  footer,
  updatedAt,
  onRefresh,
  children,
  ...headerProps
}: Props): ReactElement => {
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const refreshControl = usePullToRefresh(onRefresh)
  const barBelow = Boolean(footer) || headerProps.leading === "none"

  return (
    <View className="flex-1 bg-surface" style={{ paddingTop: insets.top }}>
      {header ?? <ScreenHeader {...headerProps} />}
      <OfflineStrip updatedAt={updatedAt} />
      <View
        className={clsx("flex-1", canvas && "bg-canvas")}
        style={{ paddingBottom: barBelow ? 0 : insets.bottom }}
      >
        {layout === "fixed" ? (
          children
        ) : (
          <KeyboardAwareScrollView
            tabIndex={0}
            bottomOffset={footerHeight + ROOM_UNDER_CARET}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
            refreshControl={refreshControl}
          >
            <View className={clsx("grow", LAYOUTS[layout])}>{children}</View>
          </KeyboardAwareScrollView>
        )}
      </View>
      {footer ? <FooterBar onHeight={setFooterHeight}>{footer}</FooterBar> : null}
    </View>
  )
}

export default Screen
