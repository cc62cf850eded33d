import { getMonth } from "@meydan/contracts"
import MonthHeader from "components/MonthCalendar/MonthHeader"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import Segments from "components/Segments/Segments"
import { useTown } from "hooks/useTown"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSelectedDay } from "screens/daily/useSelectedDay"
import { useGetPrayerMonthQuery } from "services/api/prayer"
import DayView from "./components/DayView"
import MonthTable from "./components/MonthTable"

const VIEWS = ["day", "month"] as const

const PrayerTimesScreen = (): ReactElement => {
  const { t } = useTranslation()
  const town = useTown()
  const [view, setView] = useState<(typeof VIEWS)[number]>("day")
  const selection = useSelectedDay()
  const month = getMonth(selection.selectedDay)
  const query = useGetPrayerMonthQuery(month)

  return (
    <Screen
      layout="fixed"
      title={t("prayer_title")}
      subtitle={town.name}
      updatedAt={query.fulfilledTimeStamp}
    >
      <View className="px-4 pb-1 pt-3">
        <Segments
          label={t("daily_view")}
          options={VIEWS.map((value) => ({ value, label: t(`prayer_view_${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === "day" ? (
        <DayView query={query} selection={selection} />
      ) : (
        <>
          <MonthHeader month={month} onChange={selection.selectMonth} />
          <QueryView query={query}>
            {(days) => <MonthTable key={month} days={days} today={selection.today} />}
          </QueryView>
        </>
      )}
    </Screen>
  )
}

export default PrayerTimesScreen
