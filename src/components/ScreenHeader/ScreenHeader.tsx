import { useNavigation } from "@react-navigation/native"
import clsx from "clsx"
import AppText from "components/AppText/AppText"
import IconButton from "components/IconButton/IconButton"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import X from "lucide-react-native/icons/x"
import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

/** Above this scale, one long word does not fit between the buttons of a 320-point screen. */
const MAX_TITLE_FONT_SCALE = 1.5

export type HeaderProps = {
  title?: string
  subtitle?: string
  /** Takes the title's place, as a search pill does on lists. */
  centre?: ReactNode
  /** `none` is for the root of a tab, and `close` for a modal screen. */
  leading?: "back" | "close" | "none"
  /** Replaces going back. */
  onLeave?: () => void
  trailing?: ReactNode
}

const ScreenHeader = ({
  title,
  subtitle,
  centre,
  leading = "back",
  onLeave,
  trailing,
}: HeaderProps): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <View
      className={clsx(
        "min-h-14 flex-row items-center gap-1 bg-surface px-1.5 py-1.5",
        (title ?? centre) !== undefined && "border-b border-hairline",
      )}
    >
      <View className="w-11">
        {leading !== "none" && (
          <IconButton
            icon={leading === "back" ? ChevronLeft : X}
            tone="accent"
            label={t(leading)}
            onPress={onLeave ?? (() => navigation.goBack())}
          />
        )}
      </View>
      <View className={centre ? "flex-1" : "shrink grow"}>
        {centre}
        {title && !centre ? (
          <AppText
            role="heading"
            variant={leading === "none" ? "tab" : "header"}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            className="text-center"
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? (
          <AppText variant="caption" tone="muted" numberOfLines={1} className="text-center">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing ? (
        <View className="min-w-11 flex-row justify-end">{trailing}</View>
      ) : (
        // This spacer centres the title, and collapses before a long title wraps.
        <View className={centre ? "w-1.5" : "w-11 shrink-[100000]"} />
      )}
    </View>
  )
}

export default ScreenHeader
