import { epochOf, MINUTE, type StopTimetable } from "@meydan/contracts"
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
import HourGrid from "../../components/HourGrid"

type Row = StopTimetable["rows"][number]

const ServiceDay = ({ row, alone }: { row: Row; alone: boolean }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const now = useNow(MINUTE)
  const [open, setOpen] = useState(alone)
  const Chevron = open ? ChevronUp : ChevronDown
  const times = row.departures.map((departure) => ({ time: format.clock(departure) }))
  const next = times[row.departures.findIndex((departure) => epochOf(departure) >= now)]

  return (
    <View className="ml-4 border-b border-hairline pr-4">
      <Tap
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        className="flex-row items-center gap-2.5 py-2.5"
      >
        <LineBadge line={row.line} />
        <View className="flex-1">
          <AppText variant="secondary" weight={600}>
            {row.headsign}
          </AppText>
          <AppText variant="caption" tone="muted">
            {t("bus_first_and_last", {
              first: times[0]?.time,
              last: times[times.length - 1]?.time,
            })}
          </AppText>
        </View>
        <Chevron size={20} color={colors.muted} />
      </Tap>
      {open && (
        <View className="pb-4">
          <HourGrid departures={times} next={next} />
        </View>
      )}
    </View>
  )
}

/** A stop's whole day, folded by line and destination. */
const StopDay = ({ rows }: { rows: Row[] }): ReactElement => {
  const { t } = useTranslation()
  if (rows.length === 0) return <Notice text={t("bus_no_trips_today")} className="m-4" />
  return (
    <>
      {rows.map((row) => (
        <ServiceDay key={`${row.lineId} ${row.headsign}`} row={row} alone={rows.length === 1} />
      ))}
    </>
  )
}

export default StopDay
