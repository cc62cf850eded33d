import type { Task } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import DetailSection from "components/DetailSection/DetailSection"
import LargePicture from "components/LargePicture/LargePicture"
import NumberedSteps from "components/NumberedSteps/NumberedSteps"
import PhotoScreen from "components/PhotoScreen/PhotoScreen"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import TaskProgress from "screens/tasks/components/TaskProgress"
import { TASK_KIND_ASSETS } from "screens/tasks/kinds"
import Button from "components/Button/Button"
import { useNextAction } from "../useNextAction"
import TrailPlaces from "./TrailPlaces"

const STEP_NUMBERS = [1, 2] as const

type Props = { task: Task; updatedAt: number | undefined }

const TaskPage = ({ task, updatedAt }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const nextAction = useNextAction(task)
  const { kind, places } = task
  const description = format.content(task.description ?? "", task.descriptionEn)

  return (
    <PhotoScreen
      title={format.content(task.title, task.titleEn)}
      picture={
        <LargePicture mediaId={places[0]?.photoIds[0]} fallback={TASK_KIND_ASSETS[kind].drawing} />
      }
      updatedAt={updatedAt}
      footer={nextAction && <Button large {...nextAction} />}
    >
      {description ? <AppText className="-mt-2">{description}</AppText> : null}
      <TaskProgress task={task} />
      <DetailSection title={t("tasks_how_to")}>
        {kind === "checkin" ? (
          <TrailPlaces places={places} />
        ) : (
          <NumberedSteps
            steps={STEP_NUMBERS.map((step) => t(`tasks_${kind}_step_${step}`))}
            completedCount={kind === "request" ? task.progress.done : 0}
          />
        )}
      </DetailSection>
    </PhotoScreen>
  )
}

export default TaskPage
