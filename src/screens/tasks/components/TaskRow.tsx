import type { Task } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import RecordRow from "components/RecordRow/RecordRow"
import RowPicture from "components/RowPicture/RowPicture"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { TASK_KIND_ASSETS } from "screens/tasks/kinds"
import TaskProgress from "./TaskProgress"

const TaskRow = ({ task }: { task: Task }): ReactElement => {
  const format = useFormat()
  const navigation = useNavigation()
  return (
    <RecordRow
      title={format.content(task.title, task.titleEn)}
      leading={
        <RowPicture
          mediaId={task.places[0]?.photoIds[0]}
          fallback={TASK_KIND_ASSETS[task.kind].drawing}
        />
      }
      onPress={() => navigation.navigate("Task", { id: task.id })}
    >
      <TaskProgress task={task} />
    </RecordRow>
  )
}

export default TaskRow
