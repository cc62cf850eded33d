import type { Point } from "@meydan/contracts"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import MapPinOff from "lucide-react-native/icons/map-pin-off"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { usePosition } from "./usePosition"
import { useDevice } from "./useServices"
import { useToast } from "./useToast"

type Locator = {
  /** A fresh fix. When there is none, the user has been told why. */
  locate: () => Promise<Point | null>
  locating: boolean
  /** Render this: it leads to the phone's settings when the permission is refused for good. */
  dialog: ReactElement
}

/** For a press that needs the user's position. */
export const useLocate = (): Locator => {
  const { t } = useTranslation()
  const device = useDevice()
  const position = usePosition()
  const toast = useToast()
  const [locating, setLocating] = useState(false)
  const [blocked, setBlocked] = useState(false)

  const locate = async (): Promise<Point | null> => {
    setLocating(true)
    const { permission, point } = await position.locate().finally(() => setLocating(false))
    if (permission === "blocked") setBlocked(true)
    else if (!point) toast(t(permission === "granted" ? "position_not_found" : "position_refused"))
    return point
  }

  const dialog = (
    <ConfirmDialog
      open={blocked}
      onClose={() => setBlocked(false)}
      icon={MapPinOff}
      title={t("position_blocked_title")}
      text={t("position_blocked_hint")}
      confirmLabel={t("open_settings")}
      onConfirm={() => {
        setBlocked(false)
        void device.openSettings()
      }}
    />
  )
  return { locate, locating, dialog }
}
