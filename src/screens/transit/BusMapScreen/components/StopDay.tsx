import { type Day, epochOf, HOUR, MINUTE, type StopTimetable } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import LineBadge from "components/LineBadge/LineBadge"
import Notice from "components/Notice/Notice"
import Tap from "components/Tap/Tap"
import { useFormat } from "hooks/useFormat"
import { useNow } from "hooks/useNow"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import ChevronUp from "lucide-react-native/icons/chevron-up"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { colors } from "theme"
import { timetableOn } from "utils/transit/departures"
import HourGrid from "../../components/HourGrid"

type Row = StopTimetable["rows"][number]

const MAX_ALL_DAY_GAP_MS = HOUR

/** True if no gap between departures exceeds an hour, including the gap to the next day's first. */
const isAllDayService = ({ departures }: Row): boolean => {
  const times = departures.map(epochOf)
  const nextDayStart = (times[0] ?? 0) + 24 * HOUR
  return times.every(
    (time, index) => (times[index + 1] ?? nextDayStart) - time <= MAX_ALL_DAY_GAP_MS,
  )
}

const TimetableSection = ({
  row,
  isInitiallyExpanded,
}: {
  row: Row
  isInitiallyExpanded: boolean
}): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow(MINUTE)
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded)
  const Chevron = isExpanded ? ChevronUp : ChevronDown
  const times = row.departures.map((departure) => ({ time: format.clock(departure) }))
  const next = times[row.departures.findIndex((departure) => epochOf(departure) >= now)]

  return (
    <View className="ml-4 border-b border-hairline pr-4">
      <Tap
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="flex-row items-center gap-2.5 py-2.5"
      >
        <LineBadge line={row.line} />
        <View className="flex-1">
          <AppText variant="secondary" weight={600}>
            {row.headsign}
          </AppText>
          <AppText variant="caption" tone="muted">
            {isAllDayService(row)
              ? t("bus_all_day")
              : t("bus_first_and_last", {
                  first: times[0]?.time,
                  last: times[times.length - 1]?.time,
                })}
          </AppText>
        </View>
        <Chevron size={20} color={colors.muted} />
      </Tap>
      {isExpanded && (
        <View className="pb-4">
          <HourGrid departures={times} next={next} />
        </View>
      )}
    </View>
  )
}

/** A stop's departures on `day`, in one collapsible section for each line and headsign. */
const StopDay = ({ timetable, day }: { timetable: StopTimetable; day: Day }): ReactElement => {
  const { t } = useTranslation()
  const rows = timetableOn(day, timetable)
  if (rows.length === 0) return <Notice text={t("bus_no_trips_today")} className="m-4" />
  return (
    <>
      {rows.map((row) => (
        <TimetableSection
          key={`${row.lineId} ${row.headsign}`}
          row={row}
          isInitiallyExpanded={rows.length === 1}
        />
      ))}
    </>
  )
}

export default StopDay
