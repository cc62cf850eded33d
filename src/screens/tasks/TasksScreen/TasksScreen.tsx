import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import ItemList from "components/ItemList/ItemList"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import ListChecks from "lucide-react-native/icons/list-checks"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import TaskRow from "screens/tasks/components/TaskRow"
import { sortByProgress } from "screens/tasks/sortByProgress"
import { useGetTasksQuery } from "services/api/tasks"

const TasksScreen = ({ navigation }: ScreenProps<"Tasks">): ReactElement => {
  const { t } = useTranslation()
  const query = useGetTasksQuery(undefined, { refetchOnMountOrArgChange: true })
  const taskCount = query.currentData?.length
  const completedCount = query.currentData?.filter(({ completion }) => completion).length

  return (
    <Screen
      layout="fixed"
      title={t("tasks_title")}
      subtitle={
        completedCount
          ? t("tasks_completed_count", { done: completedCount, total: taskCount })
          : undefined
      }
      updatedAt={query.fulfilledTimeStamp}
    >
      <QueryView query={query}>
        {(tasks) => (
          <ItemList
            items={sortByProgress(tasks)}
            renderItem={(task) => <TaskRow task={task} />}
            onRefresh={query.refetch}
            empty={
              <EmptyState
                icon={ListChecks}
                title={t("tasks_empty_title")}
                text={t("tasks_empty_hint")}
              >
                <Button label={t("games_title")} onPress={() => navigation.navigate("Games")} />
              </EmptyState>
            }
          />
        )}
      </QueryView>
    </Screen>
  )
}

export default TasksScreen
