import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import QueryScreen from "components/QueryScreen/QueryScreen"
import Screen from "components/Screen/Screen"
import Skeleton from "components/Skeleton/Skeleton"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import ListChecks from "lucide-react-native/icons/list-checks"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetTasksQuery } from "services/api/tasks"
import TaskPage from "./components/TaskPage"

const TaskScreen = ({ navigation, route }: ScreenProps<"Task">): ReactElement => {
  const { t } = useTranslation()
  const query = useGetTasksQuery()
  useRefetchOnReturn(query)

  const notFoundState = (
    <EmptyState
      icon={ListChecks}
      title={t("tasks_not_found_title")}
      text={t("tasks_not_found_hint")}
    >
      <Button label={t("see_all")} onPress={() => navigation.popTo("Tasks")} />
    </EmptyState>
  )

  return (
    <QueryScreen title={t("tasks_title")} query={query}>
      {(tasks) => {
        const task = tasks.find(({ id }) => id === route.params.id)
        if (task) return <TaskPage task={task} updatedAt={query.fulfilledTimeStamp} />
        return (
          <Screen title={t("tasks_title")}>
            {query.isFetching ? <Skeleton /> : notFoundState}
          </Screen>
        )
      }}
    </QueryScreen>
  )
}

export default TaskScreen
