import BottomSheet from "@gorhom/bottom-sheet"
import AppText from "components/AppText/AppText"
import { SheetGround, SheetHandle } from "components/Sheet/Sheet"
import { createContext, type ReactElement, type ReactNode, use, useMemo, useState } from "react"
import { ScrollView, View } from "react-native"
import Animated, { useAnimatedStyle } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import type { MapSelection } from "../../hooks/useOpenBusMap"
import { useStage } from "./SheetStage"

const GAP_ABOVE = 8
const USUAL_HEADER_HEIGHT = 72

export type SheetActions = { onSelect: (change: MapSelection) => void; onClose: () => void }

// The library takes its handle as a component, and would remount one that changed at each render.
const HeaderContext = createContext<ReactElement | null>(null)
const Header = (): ReactElement | null => use(HeaderContext)

type Props = {
  title: string
  subtitle?: string
  leading?: ReactNode
  /** Icon buttons. */
  actions?: ReactNode
  children: ReactNode
}

/**
 * A sheet that leaves the map in use. It is dragged by its header, down to the header alone or up
 * to the whole screen, and its content scrolls at any height.
 */
const MapSheet = ({ title, subtitle, leading, actions, children }: Props): ReactElement => {
  const { top } = useSafeAreaInsets()
  const { height, restingHeight, sheetTop } = useStage()
  const [headerHeight, setHeaderHeight] = useState(USUAL_HEADER_HEIGHT)
  const snapPoints = useMemo(
    () => [Math.min(headerHeight, restingHeight - 1), restingHeight, height - top - GAP_ABOVE],
    [headerHeight, restingHeight, height, top],
  )
  const visiblePart = useAnimatedStyle(() => ({
    height: Math.max(restingHeight, height - sheetTop.get()) - headerHeight,
  }))

  const header = (
    <View
      className="border-b border-hairline"
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setHeaderHeight(layout.height)
      }
    >
      <SheetHandle />
      <View className="-mt-1 min-h-[52px] flex-row items-center gap-2.5 pb-2 pl-4 pr-1.5">
        {leading}
        <View className="flex-1">
          <AppText
            role="heading"
            variant={leading ? "header" : "tab"}
            weight={700}
            numberOfLines={2}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" tone="muted" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        <View className="flex-row">{actions}</View>
      </View>
    </View>
  )

  return (
    <HeaderContext value={header}>
      <BottomSheet
        index={1}
        snapPoints={snapPoints}
        animatedPosition={sheetTop}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        backgroundComponent={SheetGround}
        handleComponent={Header}
      >
        <Animated.View style={visiblePart}>
          <ScrollView tabIndex={0} contentContainerClassName="grow pb-4">
            {children}
          </ScrollView>
        </Animated.View>
      </BottomSheet>
    </HeaderContext>
  )
}

export default MapSheet
