import type { ManagedTask } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import IconTile from "components/IconTile/IconTile"
import RecordRow from "components/RecordRow/RecordRow"
import StatusPill from "components/StatusPill/StatusPill"
import { useFormat } from "hooks/useFormat"
import Pause from "lucide-react-native/icons/pause"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { TASK_KIND_ASSETS } from "screens/tasks/kinds"

const ManagedTaskRow = ({ task }: { task: ManagedTask }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  const { id, kind } = task
  return (
    <RecordRow
      title={format.content(task.title, task.titleEn)}
      lines={[
        `${t(`tasks_kind_${kind}`)} · ${t("tasks_points", { count: task.reward })}`,
        !task.titleEn && t("editor_no_english"),
      ]}
      leading={<IconTile small icon={TASK_KIND_ASSETS[kind].icon} />}
      onPress={() => navigation.navigate("TaskEditor", { id, kind })}
    >
      {!task.active && <StatusPill icon={Pause} label={t("tasks_paused")} />}
      {kind === "checkin" && task.placeIds.length === 0 && (
        <StatusPill tone="warning" label={t("tasks_no_places")} />
      )}
    </RecordRow>
  )
}

export default ManagedTaskRow
