import { taskContentSchema } from "@meydan/contracts"
import BilingualText from "components/BilingualText/BilingualText"
import ChoiceRow from "components/ChoiceRow/ChoiceRow"
import EditorScreen from "components/EditorScreen/EditorScreen"
import FormText from "components/FormText/FormText"
import { useAppForm } from "hooks/useAppForm"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import {
  useDeleteTaskMutation,
  useGetManagedTasksQuery,
  useSaveTaskMutation,
} from "services/api/tasks"
import QuestionsField from "./components/QuestionsField"
import RequestKindField from "./components/RequestKindField"
import TrailField from "./components/TrailField"
import { createEmptyTask } from "./draft"

const FIELDS_BY_KIND = { checkin: TrailField, request: RequestKindField, quiz: QuestionsField }

/** Reachable only from `StaffTasksScreen`, so the task is already in the query cache. */
const TaskEditorScreen = ({ route }: ScreenProps<"TaskEditor">): ReactElement => {
  const { t } = useTranslation()
  const { id, kind } = route.params
  const task = useGetManagedTasksQuery().data?.find((candidate) => candidate.id === id)
  const [saveTask] = useSaveTaskMutation()
  const [deleteTask] = useDeleteTaskMutation()
  const form = useAppForm(taskContentSchema, task ?? createEmptyTask(kind))
  const { control } = form
  const active = useController({ control, name: "active" }).field
  const KindFields = FIELDS_BY_KIND[kind]

  return (
    <EditorScreen
      title={t(id ? "tasks_edit" : "tasks_new")}
      form={form}
      onSave={(content) => saveTask({ id, content }).unwrap()}
      deletion={
        id
          ? {
              question: t("tasks_delete_title"),
              consequence: t("tasks_delete_hint"),
              onDelete: () => deleteTask(id).unwrap(),
            }
          : undefined
      }
    >
      <BilingualText control={control} name="title" label={t("tasks_field_title")} />
      <BilingualText
        optional
        multiline
        control={control}
        name="description"
        label={t("tasks_field_description")}
      />
      <FormText
        wholeNumber
        control={control}
        name="reward"
        label={t("tasks_field_reward")}
        hint={t(kind === "quiz" ? "tasks_reward_hint_quiz" : "tasks_reward_hint")}
      />
      <KindFields control={control} />
      <ChoiceRow
        role="switch"
        label={t("tasks_field_active")}
        hint={t("tasks_active_hint")}
        checked={active.value ?? true}
        onChange={active.onChange}
      />
    </EditorScreen>
  )
}

export default TaskEditorScreen
