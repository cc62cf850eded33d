import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import RecordRow from "components/RecordRow/RecordRow"
import Screen from "components/Screen/Screen"
import { useFormat } from "hooks/useFormat"
import ScrollText from "lucide-react-native/icons/scroll-text"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useStaffActionsInfiniteQuery } from "services/api/staff"

const ActionLogScreen = (): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const query = useStaffActionsInfiniteQuery()
  return (
    <Screen layout="fixed" title={t("staff_menu_log")} updatedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={query}
        renderItem={({ summary, staffName, createdAt }) => (
          <RecordRow
            title={format.content(summary.tr, summary.en)}
            lines={[`${staffName || t("staff_log_unknown")} · ${format.moment(createdAt)}`]}
          />
        )}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t("staff_log_empty_title")}
            text={t("staff_log_empty")}
          />
        }
      />
    </Screen>
  )
}

export default ActionLogScreen
