import { useTranslation } from "react-i18next"
import { useDevice } from "./useServices"
import { useToast } from "./useToast"

type Outside = {
  open: (url: string) => void
  call: (phone: string) => void
  share: (message: string) => void
  copy: (text: string) => void
}

/** Hands something to another app, and says so if none takes it. */
export const useOutside = (): Outside => {
  const { t } = useTranslation()
  const device = useDevice()
  const toast = useToast()
  const report = (attempt: Promise<void>): void => void attempt.catch(() => toast(t("cannot_open")))

  return {
    open: (url) => report(device.openUrl(url)),
    call: (phone) => report(device.openUrl(`tel:${phone.replace(/[^\d+]/g, "")}`)),
    share: (message) => report(device.share(message)),
    copy: (text) => {
      device.copy(text)
      toast(t("copied"))
    },
  }
}
