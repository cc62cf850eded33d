import { SECOND } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import { useOpenLink } from "hooks/useOpenLink"
import { useAppDispatch, useAppSelector } from "hooks/useStore"
import { type ReactElement, useEffect } from "react"
import { AccessibilityInfo, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { toastHidden } from "store/toast/slice"
import { shadows } from "theme"

const SHOWN_FOR = 4 * SECOND
const BELOW_HEADER = 64
const BUBBLE = "min-h-11 max-w-full justify-center rounded-card bg-charcoal px-4 py-2.5"

const Toast = (): ReactElement | null => {
  const dispatch = useAppDispatch()
  const openLink = useOpenLink()
  const { top } = useSafeAreaInsets()
  const toast = useAppSelector((state) => state.toast.current)

  useEffect(() => {
    if (!toast) return
    AccessibilityInfo.announceForAccessibility(toast.text)
    const timer = setTimeout(() => dispatch(toastHidden()), SHOWN_FOR)
    return () => clearTimeout(timer)
  }, [toast, dispatch])

  if (!toast) return null
  const { text, link } = toast
  const bubble = (
    <View style={shadows.card} className={BUBBLE}>
      <AppText variant="secondary" weight={500} tone="surface">
        {text}
      </AppText>
    </View>
  )
  const follow = (to: string): void => {
    dispatch(toastHidden())
    openLink(to)
  }

  return (
    <View
      role="status"
      style={{ top: top + BELOW_HEADER, pointerEvents: link ? "auto" : "none" }}
      className="absolute inset-x-4 items-center"
    >
      {link ? (
        <Tap onPress={() => follow(link)} className="w-full">
          {bubble}
        </Tap>
      ) : (
        bubble
      )}
    </View>
  )
}

export default Toast
