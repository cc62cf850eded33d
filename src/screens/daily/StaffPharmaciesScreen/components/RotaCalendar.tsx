import { getMonth, groupDutiesByDay } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import MonthCalendar from "components/MonthCalendar/MonthCalendar"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import { useFormat } from "hooks/useFormat"
import { usePullToRefresh } from "hooks/usePullToRefresh"
import { useTown } from "hooks/useTown"
import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView } from "react-native"
import type { DaySelection } from "screens/daily/useSelectedDay"
import { useGetMonthDutiesQuery } from "services/api/pharmacies"
import DutyRow from "./DutyRow"

const RotaCalendar = ({ selection }: { selection: DaySelection }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const { time } = useTown()
  const { today, selectedDay, selectDay, selectMonth } = selection
  const query = useGetMonthDutiesQuery(getMonth(selectedDay))
  const refreshControl = usePullToRefresh(query.refetch)

  const dutiesByDay = useMemo(
    () => groupDutiesByDay(query.currentData ?? [], time),
    [query.currentData, time],
  )
  const selectedDuties = dutiesByDay.get(selectedDay) ?? []
  const notes = Object.fromEntries(
    [...dutiesByDay].map(([day, duties]) => [
      day,
      t("pharmacy_day_note", { total: duties.length }),
    ]),
  )

  return (
    <QueryView query={query}>
      {() => (
        <ScrollView contentContainerClassName="pb-6" refreshControl={refreshControl}>
          <MonthCalendar
            key={today}
            selected={selectedDay}
            onSelect={selectDay}
            onMonthChange={selectMonth}
            notes={notes}
          />
          <AppText role="heading" variant="caption" weight={700} tone="muted" className="px-4 pt-4">
            {format.capitals(format.day(selectedDay, t("daily_date_pattern")))}
          </AppText>
          {selectedDuties.map((duty) => (
            <DutyRow key={duty.id} duty={duty} />
          ))}
          {selectedDuties.length === 0 && (
            <Notice tone="warning" text={t("pharmacy_day_empty")} className="mx-4 mt-2" />
          )}
        </ScrollView>
      )}
    </QueryView>
  )
}

export default RotaCalendar
