import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Modal, StatusBar } from "react-native"
import Pages from "./Pages"

type Props = {
  mediaIds: readonly string[]
  /** The index to open at, or `null` while closed. */
  openAt: number | null
  /** As for `Picture`. */
  guarded?: boolean
  onClose: () => void
}

/** Photos on the whole screen, to swipe through. */
const PhotoPager = ({ openAt, guarded = false, ...pages }: Props): ReactElement | null => {
  const { t } = useTranslation()
  if (openAt === null) return null
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t("media_photos")}
      onRequestClose={pages.onClose}
    >
      <StatusBar barStyle="light-content" />
      <Pages {...pages} first={openAt} guarded={guarded} />
    </Modal>
  )
}

export default PhotoPager
