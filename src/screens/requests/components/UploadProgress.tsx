import AppText from "components/AppText/AppText"
import ProgressBar from "components/ProgressBar/ProgressBar"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const UploadProgress = ({ share }: { share: number | undefined }): ReactElement | null => {
  const { t } = useTranslation()
  if (share === undefined) return null
  const text = t("draft_uploading", { percent: Math.round(Math.min(1, share) * 100) })
  return (
    <View className="w-full gap-1.5">
      <AppText aria-hidden variant="caption" tone="muted">
        {text}
      </AppText>
      <ProgressBar label={text} value={share} max={1} />
    </View>
  )
}

export default UploadProgress
