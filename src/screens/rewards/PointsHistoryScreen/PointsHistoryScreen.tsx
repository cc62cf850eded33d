import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import Coins from "lucide-react-native/icons/coins"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import EntryRow from "screens/rewards/components/EntryRow"
import { usePointsHistoryInfiniteQuery } from "services/api/points"

const PointsHistoryScreen = (): ReactElement => {
  const { t } = useTranslation()
  const query = usePointsHistoryInfiniteQuery()
  return (
    <Screen layout="fixed" title={t("rewards_history")} updatedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={query}
        renderItem={(entry) => <EntryRow entry={entry} />}
        empty={
          <EmptyState icon={Coins} title={t("rewards_history_empty")} text={t("rewards_how")} />
        }
      />
    </Screen>
  )
}

export default PointsHistoryScreen
