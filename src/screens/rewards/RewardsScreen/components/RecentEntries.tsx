import { useNavigation } from "@react-navigation/native"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import Section from "components/Section/Section"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import EntryRow from "screens/rewards/components/EntryRow"
import { usePointsHistoryInfiniteQuery } from "services/api/points"

const SHOWN = 5

const RecentEntries = (): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = usePointsHistoryInfiniteQuery()
  const entries = query.currentData?.pages[0]?.items ?? []
  return (
    <Section
      title={t("rewards_history")}
      onSeeAll={entries.length > SHOWN ? () => navigation.navigate("PointsHistory") : undefined}
    >
      <QueryView query={query}>
        {() => (
          <View>
            {entries.slice(0, SHOWN).map((entry) => (
              <EntryRow key={entry.id} entry={entry} />
            ))}
            {entries.length === 0 && (
              <Notice title={t("rewards_history_empty")} text={t("rewards_how")} className="mx-4" />
            )}
          </View>
        )}
      </QueryView>
    </Section>
  )
}

export default RecentEntries
