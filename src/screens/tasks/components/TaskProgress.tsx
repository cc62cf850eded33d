import type { Task } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import ProgressBar from "components/ProgressBar/ProgressBar"
import StatusPill from "components/StatusPill/StatusPill"
import Check from "lucide-react-native/icons/check"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

/** Shows the progress and the reward, or the points earned once the task is completed. */
const TaskProgress = ({ task }: { task: Task }): ReactElement => {
  const { t } = useTranslation()
  const { kind, reward, progress, completion } = task
  if (completion) {
    const label = t("tasks_completed", { count: completion.pointsEarned })
    return <StatusPill tone="success" icon={Check} label={label} />
  }

  const progressLabel = t(`tasks_progress_${kind}`, { done: progress.done, count: progress.total })
  return (
    <View className="gap-1.5 self-stretch">
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <AppText variant="caption" weight={500} tone="muted">
          {progressLabel}
        </AppText>
        <AppText variant="caption" weight={700} tone="accent">
          {t("tasks_points", { count: reward })}
        </AppText>
      </View>
      <ProgressBar label={progressLabel} value={progress.done} max={progress.total} />
    </View>
  )
}

export default TaskProgress
