import { CHECK_IN_POINTS } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import ProgressBar from "components/ProgressBar/ProgressBar"
import { useUser } from "hooks/useUser"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

type Props = { visited: number; total: number }

const VisitProgress = ({ visited, total }: Props): ReactElement | null => {
  const { t } = useTranslation()
  if (!useUser() || total === 0) return null

  const progress = t("guide_progress", { visited, total })
  return (
    <View className="gap-2 px-4 pb-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="secondary" weight={600}>
          {progress}
        </AppText>
        <AppText variant="caption" tone="muted">
          {visited === total
            ? t("guide_progress_complete")
            : t("guide_progress_hint", { points: CHECK_IN_POINTS })}
        </AppText>
      </View>
      <ProgressBar label={progress} value={visited} max={total} />
    </View>
  )
}

export default VisitProgress
