import {
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet"
import AppText from "components/AppText/AppText"
import IconButton from "components/IconButton/IconButton"
import { useBackButton } from "hooks/useBackButton"
import X from "lucide-react-native/icons/x"
import { type ReactElement, type ReactNode, useEffect, useRef } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { shadows } from "theme"

const GAP_ABOVE = 24

const Backdrop = (props: BottomSheetBackdropProps): ReactElement => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    accessible={false}
    accessibilityRole="none"
    accessibilityLabel={null}
  />
)

// The library's own handle and ground announce themselves in English, as sliders.
export const SheetHandle = (): ReactElement => (
  <View className="my-2 h-1 w-10 self-center rounded-full bg-outline" />
)

export const SheetGround = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={[style, shadows.bar]} className="pointer-events-none rounded-t-card bg-surface" />
)

type Props = { open: boolean; onClose: () => void; title: string; children: ReactNode }

/** A modal bottom sheet as tall as its content. The content sets its own gutters. */
const Sheet = ({ open, onClose, title, children }: Props): ReactElement => {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const sheet = useRef<BottomSheetModal>(null)
  const presented = useRef(false)
  useBackButton(open, onClose)

  useEffect(() => {
    if (open === presented.current) return
    presented.current = open
    Keyboard.dismiss()
    if (open) sheet.current?.present()
    else sheet.current?.dismiss()
  }, [open])

  const dismissed = (): void => {
    if (!presented.current) return
    presented.current = false
    onClose()
  }

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={dismissed}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + GAP_ABOVE}
      backdropComponent={Backdrop}
      backgroundComponent={SheetGround}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <View className="flex-row items-center pb-1 pl-4 pr-1.5">
            <AppText role="heading" variant="header" className="flex-1">
              {title}
            </AppText>
            <IconButton icon={X} label={t("close")} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

export default Sheet
