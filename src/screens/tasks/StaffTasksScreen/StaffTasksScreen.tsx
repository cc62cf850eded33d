import { taskKindSchema } from "@meydan/contracts"
import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import ItemList from "components/ItemList/ItemList"
import MenuRow from "components/MenuRow/MenuRow"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import Sheet from "components/Sheet/Sheet"
import ListChecks from "lucide-react-native/icons/list-checks"
import Plus from "lucide-react-native/icons/plus"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { TASK_KIND_ASSETS } from "screens/tasks/kinds"
import { useGetManagedTasksQuery } from "services/api/tasks"
import ManagedTaskRow from "./components/ManagedTaskRow"

const StaffTasksScreen = ({ navigation }: ScreenProps<"StaffTasks">): ReactElement => {
  const { t } = useTranslation()
  const query = useGetManagedTasksQuery(undefined, { refetchOnMountOrArgChange: true })
  const [isKindSheetOpen, setKindSheetOpen] = useState(false)

  return (
    <Screen
      layout="fixed"
      title={t("tasks_title")}
      updatedAt={query.fulfilledTimeStamp}
      footer={
        <Button
          large
          writes
          icon={Plus}
          label={t("tasks_new")}
          onPress={() => setKindSheetOpen(true)}
        />
      }
    >
      <QueryView query={query}>
        {(tasks) => (
          <ItemList
            items={tasks}
            renderItem={(task) => <ManagedTaskRow task={task} />}
            onRefresh={query.refetch}
            empty={
              <EmptyState
                icon={ListChecks}
                title={t("tasks_empty_title")}
                text={t("tasks_staff_empty_hint")}
              />
            }
          />
        )}
      </QueryView>
      <Sheet
        open={isKindSheetOpen}
        onClose={() => setKindSheetOpen(false)}
        title={t("tasks_choose_kind")}
      >
        {taskKindSchema.options.map((kind) => (
          <MenuRow
            key={kind}
            icon={TASK_KIND_ASSETS[kind].icon}
            label={t(`tasks_kind_${kind}`)}
            hint={t(`tasks_kind_${kind}_hint`)}
            onPress={() => {
              setKindSheetOpen(false)
              navigation.navigate("TaskEditor", { kind })
            }}
          />
        ))}
      </Sheet>
    </Screen>
  )
}

export default StaffTasksScreen
