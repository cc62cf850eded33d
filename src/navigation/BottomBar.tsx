import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import clsx from "clsx"
import Tap from "components/Tap/Tap"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Text, View } from "react-native"
import { colors, shadows } from "theme"
import { tabs } from "./tabs"
import type { TabParams } from "./types"

const BottomBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const { t } = useTranslation()
  return (
    <View
      role="tablist"
      className="flex-row bg-surface"
      style={[shadows.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const { label, icon: Glyph } = tabs[name as keyof TabParams]
        const active = index === state.index
        return (
          <Tap
            key={key}
            role="tab"
            aria-selected={active}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={t(label)}
            onPress={() => navigation.navigate(name)}
            className="flex-1 items-center gap-1 pb-2.5 pt-3.5"
          >
            <Glyph
              size={22}
              strokeWidth={active ? 2.2 : 1.7}
              color={active ? colors.accent : colors.muted}
              fill={active ? colors.accentTint : "none"}
            />
            {/* Five labels share one row, so they keep their size, as in the system's own bar. */}
            <Text
              allowFontScaling={false}
              numberOfLines={1}
              className={clsx(
                "text-[12px] tracking-[-0.2px]",
                active ? "font-semibold text-ink" : "font-medium text-muted",
              )}
            >
              {t(label)}
            </Text>
          </Tap>
        )
      })}
    </View>
  )
}

export default BottomBar
