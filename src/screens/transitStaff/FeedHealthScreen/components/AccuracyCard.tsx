import type { BusFeedHealth } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import GroupedCard from "components/GroupedCard/GroupedCard"
import Notice from "components/Notice/Notice"
import ProgressBar from "components/ProgressBar/ProgressBar"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import MetricRow from "./MetricRow"

const AccuracyMetrics = ({
  score,
  horizons,
  meanErrorSeconds,
  checked,
}: NonNullable<BusFeedHealth["accuracy"]>): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const formatPercent = (share: number): string =>
    t("feed_health_percent", { share: format.number(share) })
  return (
    <>
      <View accessible>
        <AppText variant="figure">{formatPercent(score)}</AppText>
        <AppText variant="secondary" tone="muted">
          {t("feed_health_score_hint")}
        </AppText>
      </View>
      {horizons.map(({ fromMinutes, toMinutes, share }) => {
        const label = t("feed_health_horizon", { from: fromMinutes, to: toMinutes })
        return (
          <View key={fromMinutes} className="gap-1">
            <MetricRow
              label={label}
              value={share === null ? t("feed_health_no_value") : formatPercent(share)}
            />
            <ProgressBar label={label} value={share ?? 0} max={100} />
          </View>
        )
      })}
      <View className="mt-1 gap-3 border-t border-hairline pt-3">
        <MetricRow
          label={t("feed_health_mean_error")}
          value={t("feed_health_seconds", { seconds: Math.round(meanErrorSeconds) })}
        />
        <MetricRow label={t("feed_health_checked")} value={checked} />
      </View>
    </>
  )
}

const AccuracyCard = ({ accuracy }: Pick<BusFeedHealth, "accuracy">): ReactElement => {
  const { t } = useTranslation()
  return (
    <GroupedCard label={t("feed_health_accuracy")}>
      {accuracy ? (
        <AccuracyMetrics {...accuracy} />
      ) : (
        <Notice text={t("feed_health_no_accuracy")} />
      )}
    </GroupedCard>
  )
}

export default AccuracyCard
