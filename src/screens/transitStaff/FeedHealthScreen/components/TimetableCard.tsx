import { type BusFeedHealth, TIMETABLE_WARNING_DAYS } from "@meydan/contracts"
import GroupedCard from "components/GroupedCard/GroupedCard"
import Notice from "components/Notice/Notice"
import { useFormat } from "hooks/useFormat"
import type { TextKey } from "locales/i18n"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import MetricRow from "./MetricRow"

type Props = Pick<BusFeedHealth, "timetable">

const getWarningKey = (timetable: Props["timetable"]): TextKey | undefined => {
  if (!timetable) return "feed_health_no_timetable"
  if (timetable.daysLeft === null) return "feed_health_no_trips"
  if (timetable.daysLeft < 0) return "feed_health_expired"
  return timetable.daysLeft <= TIMETABLE_WARNING_DAYS ? "feed_health_expiring" : undefined
}

const TimetableCard = ({ timetable }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const warningKey = getWarningKey(timetable)
  return (
    <GroupedCard label={t("feed_health_timetable")}>
      {warningKey ? <Notice tone="warning" text={t(warningKey)} /> : null}
      {timetable?.lastDay ? (
        <>
          <MetricRow
            label={t("feed_health_days_left")}
            value={Math.max(0, timetable.daysLeft ?? 0)}
          />
          <MetricRow label={t("feed_health_last_day")} value={format.day(timetable.lastDay)} />
        </>
      ) : null}
      {timetable && (
        <>
          <MetricRow label={t("feed_health_lines")} value={timetable.lines} />
          <MetricRow label={t("feed_health_stops")} value={timetable.stops} />
        </>
      )}
    </GroupedCard>
  )
}

export default TimetableCard
