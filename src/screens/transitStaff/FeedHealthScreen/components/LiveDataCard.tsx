import { type BusFeedHealth, epochOf, MINUTE, SECOND } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import GroupedCard from "components/GroupedCard/GroupedCard"
import Notice from "components/Notice/Notice"
import { useFormat } from "hooks/useFormat"
import { useNow } from "hooks/useNow"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import MetricRow from "./MetricRow"

const TONES = { none: "muted", idle: "muted", live: "success", down: "accent" } as const

const AgeRow = ({
  label,
  timestamp,
}: {
  label: string
  timestamp: string | null
}): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow(SECOND)
  if (!timestamp) return <MetricRow label={label} value={t("feed_health_no_value")} />
  const ageMs = Math.max(0, now - epochOf(timestamp))
  const value =
    ageMs < MINUTE
      ? t("bus_seconds_ago", { seconds: Math.floor(ageMs / SECOND) })
      : format.ago(timestamp)
  return <MetricRow label={label} value={value} />
}

const LiveDataCard = ({ health }: { health: BusFeedHealth }): ReactElement => {
  const { t } = useTranslation()
  const { feed, problem, unknownLines } = health
  return (
    <GroupedCard label={t("feed_health_live_data")}>
      <Notice
        tone={TONES[feed]}
        title={t(`feed_health_${feed}`)}
        text={t(`feed_health_${problem ?? feed}_hint`)}
      />
      {feed !== "none" && (
        <>
          <AgeRow label={t("feed_health_last_read")} timestamp={health.lastReadAt} />
          <AgeRow label={t("feed_health_newest")} timestamp={health.newestPositionAt} />
          <MetricRow label={t("feed_health_seen")} value={health.busesSeen} />
          <MetricRow label={t("feed_health_unmatched")} value={health.busesUnmatched} />
          <MetricRow label={t("feed_health_dropped")} value={health.entriesDropped} />
        </>
      )}
      {health.busesUnmatched > 0 && (
        <AppText variant="caption" tone="muted">
          {t("feed_health_unmatched_hint")}
        </AppText>
      )}
      {unknownLines.length > 0 && (
        <Notice
          tone="warning"
          title={t("feed_health_unknown_lines")}
          text={unknownLines.join(", ")}
        />
      )}
    </GroupedCard>
  )
}

export default LiveDataCard
