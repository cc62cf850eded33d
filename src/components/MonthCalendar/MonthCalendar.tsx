import { getFirstDay, getMonth, type Month, shiftDay } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import { useFormat } from "hooks/useFormat"
import { type ReactElement, useState } from "react"
import { View } from "react-native"
import { Calendar } from "react-native-calendars"
import DayCell, { DayContext, type Days } from "./DayCell"
import MonthHeader from "./MonthHeader"

const A_MONDAY = "2024-01-01"
const FLUSH = { paddingLeft: 0, paddingRight: 0 }
const THEME = { weekVerticalMargin: 0, calendarBackground: "transparent" }

// The library's header has no names for its arrows, and keeps its language in a global.
const NoHeader = (): null => null

type Props = Days & {
  onMonthChange?: (month: Month) => void
}

/** Seven 44-point columns need 308 points, so give it the screen's full width. */
const MonthCalendar = ({ onMonthChange, ...days }: Props): ReactElement => {
  const format = useFormat()
  const [month, setMonth] = useState(getMonth(days.selected))

  const handleMonthChange = (nextMonth: Month): void => {
    setMonth(nextMonth)
    onMonthChange?.(nextMonth)
  }

  return (
    <View className="px-1">
      <MonthHeader month={month} onChange={handleMonthChange} />
      <View aria-hidden className="flex-row py-1">
        {Array.from({ length: 7 }, (_, column) => (
          <AppText key={column} variant="caption" tone="muted" className="flex-1 text-center">
            {format.day(shiftDay(A_MONDAY, column), "EEEEEE")}
          </AppText>
        ))}
      </View>
      <DayContext value={days}>
        <Calendar
          key={month}
          current={getFirstDay(month)}
          firstDay={1}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={DayCell}
          style={FLUSH}
          theme={THEME}
        />
      </DayContext>
    </View>
  )
}

export default MonthCalendar
