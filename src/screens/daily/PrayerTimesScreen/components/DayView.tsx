import type { PrayerDay } from "@meydan/contracts"
import MonthCalendar from "components/MonthCalendar/MonthCalendar"
import QueryView, { type QueryState } from "components/QueryView/QueryView"
import { usePullToRefresh } from "hooks/usePullToRefresh"
import type { ReactElement } from "react"
import { ScrollView } from "react-native"
import type { DaySelection } from "screens/daily/useSelectedDay"
import DayCard from "./DayCard"

type Props = { query: QueryState<PrayerDay[]>; selection: DaySelection }

const DayView = ({ query, selection }: Props): ReactElement => {
  const refreshControl = usePullToRefresh(query.refetch)
  const { today, selectedDay, selectDay, selectMonth } = selection

  return (
    <ScrollView contentContainerClassName="pb-6" refreshControl={refreshControl}>
      <QueryView query={query}>
        {(days) => {
          const day = days.find(({ date }) => date === selectedDay)
          return day && <DayCard day={day} isToday={selectedDay === today} />
        }}
      </QueryView>
      <MonthCalendar
        key={today}
        selected={selectedDay}
        onSelect={selectDay}
        onMonthChange={selectMonth}
      />
    </ScrollView>
  )
}

export default DayView
