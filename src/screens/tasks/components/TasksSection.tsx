import { useNavigation } from "@react-navigation/native"
import QueryView from "components/QueryView/QueryView"
import Section from "components/Section/Section"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { sortByProgress } from "screens/tasks/sortByProgress"
import { useGetTasksQuery } from "services/api/tasks"
import TaskRow from "./TaskRow"

const MAX_VISIBLE_TASKS = 3

const TasksSection = (): ReactElement | null => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useGetTasksQuery()
  if (query.currentData?.length === 0) return null

  return (
    <Section title={t("tasks_title")} onSeeAll={() => navigation.navigate("Tasks")}>
      <QueryView query={query}>
        {(tasks) => (
          <View className="-mt-3">
            {sortByProgress(tasks)
              .slice(0, MAX_VISIBLE_TASKS)
              .map((task) => (
                <TaskRow key={task.id} task={task} />
              ))}
          </View>
        )}
      </QueryView>
    </Section>
  )
}

export default TasksSection
