import { type RequestCategory, RESOLVED_IN_MEDIAN } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import BarChart from "components/BarChart/BarChart"
import GroupedCard from "components/GroupedCard/GroupedCard"
import QueryView from "components/QueryView/QueryView"
import { useFormat } from "hooks/useFormat"
import { usePullToRefresh } from "hooks/usePullToRefresh"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, View } from "react-native"
import { useQueueSummaryQuery } from "services/api/requestQueue"

const Figure = ({ label, value }: { label: string; value: string }): ReactElement => (
  <View accessible className="max-w-full grow gap-0.5 rounded-card bg-fill p-3.5">
    <AppText variant="large">{value}</AppText>
    <AppText variant="caption" tone="muted">
      {label}
    </AppText>
  </View>
)

const QueueChart = ({
  onChoose,
}: {
  onChoose: (category: RequestCategory) => void
}): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const query = useQueueSummaryQuery(undefined, { refetchOnMountOrArgChange: true })
  const refreshControl = usePullToRefresh(query.refetch)

  return (
    <QueryView query={query} skeleton="detail">
      {({ open, medianSecondsToResolve: median, categories }) => (
        <ScrollView
          tabIndex={0}
          refreshControl={refreshControl}
          contentContainerClassName="gap-5 p-4"
        >
          <View className="flex-row flex-wrap gap-2.5">
            <Figure label={t("queue_open_count")} value={format.number(open)} />
            {median !== null && (
              <Figure label={t("queue_median")} value={format.duration(median)} />
            )}
          </View>
          <GroupedCard label={t("queue_by_category")}>
            <BarChart
              label={t("queue_by_category")}
              bars={categories.map(
                ({ category, open: value, medianSecondsToResolve: seconds }) => ({
                  label: t(`request_category_${category}`),
                  value,
                  note:
                    seconds === null
                      ? undefined
                      : `${t("queue_median")}: ${format.duration(seconds)}`,
                  onPress: () => onChoose(category),
                }),
              )}
            />
          </GroupedCard>
          {median !== null && (
            <AppText variant="caption" tone="muted">
              {t("queue_median_hint", { number: RESOLVED_IN_MEDIAN })}
            </AppText>
          )}
        </ScrollView>
      )}
    </QueryView>
  )
}

export default QueueChart
