import { type Day, PRAYER_NAMES, type PrayerDay } from "@meydan/contracts"
import { useFormat } from "hooks/useFormat"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, useWindowDimensions, View } from "react-native"
import MonthTableRow from "./MonthTableRow"
import SourceNote, { type PrayerSource } from "./SourceNote"

/** Seven columns at the default text size. Larger text scrolls horizontally. */
const MIN_TABLE_WIDTH = 320
const STICKY_HEADER_INDICES = [1]

const getMonthSource = (days: PrayerDay[]): PrayerSource => {
  if (days.every(({ source }) => source === "official")) return "official"
  return days.every(({ source }) => source === "computed") ? "computed" : "mixed"
}

type Props = { days: PrayerDay[]; today: Day }

const MonthTable = ({ days, today }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { width, fontScale } = useWindowDimensions()
  const source = getMonthSource(days)

  const renderRow = (day: PrayerDay): ReactElement => {
    const marker = source === "mixed" && day.source === "computed" ? "*" : ""
    const spokenTimes = PRAYER_NAMES.map((name) => `${t(`prayer_${name}`)} ${day[name]}`)
    return (
      <MonthTableRow
        key={day.date}
        variant={day.date === today ? "today" : "day"}
        label={format.day(day.date, "d") + marker}
        weekday={format.day(day.date, "EEE")}
        cells={PRAYER_NAMES.map((name) => day[name])}
        spokenLabel={[format.day(day.date) + marker, ...spokenTimes].join(", ")}
      />
    )
  }

  return (
    <ScrollView horizontal contentContainerClassName="grow">
      <ScrollView
        tabIndex={0}
        stickyHeaderIndices={STICKY_HEADER_INDICES}
        style={{ minWidth: MIN_TABLE_WIDTH * fontScale }}
      >
        <View className="px-4 pb-3" style={{ width }}>
          <SourceNote source={source} />
        </View>
        <View aria-hidden>
          <MonthTableRow
            variant="header"
            label={t("prayer_column_day")}
            cells={PRAYER_NAMES.map((name) => t(`prayer_column_${name}`))}
          />
        </View>
        <View role="list" className="pb-6">
          {days.map(renderRow)}
        </View>
      </ScrollView>
    </ScrollView>
  )
}

export default MonthTable
