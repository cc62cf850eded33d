import { type Day, shiftDay } from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import IconButton from "components/IconButton/IconButton"
import { useFormat } from "hooks/useFormat"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Calendar } from "react-native-calendars"
import DayCell, { DayContext, type Days } from "./DayCell"

const A_MONDAY = "2024-01-01"
const FLUSH = { paddingLeft: 0, paddingRight: 0 }
const THEME = { weekVerticalMargin: 0, calendarBackground: "transparent" }

// The library's header has no names for its arrows, and keeps its language in a global.
const NoHeader = (): null => null

type Props = Days & {
  /** Receives `YYYY-MM`. */
  onMonthChange?: (month: string) => void
}

/** Seven 44-point columns need 308 points, so give it the screen's full width. */
const MonthCalendar = ({ onMonthChange, ...days }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const [month, setMonth] = useState(days.selected.slice(0, 7))
  const first = `${month}-01`

  const turnTo = (day: Day): void => {
    setMonth(day.slice(0, 7))
    onMonthChange?.(day.slice(0, 7))
  }

  return (
    <View className="px-1">
      <View className="flex-row items-center justify-between px-1">
        <IconButton
          icon={ChevronLeft}
          tone="accent"
          label={t("previous_month")}
          onPress={() => turnTo(shiftDay(first, -1))}
        />
        <AppText variant="header" aria-live="polite" className="shrink text-center">
          {format.day(first, "LLLL yyyy")}
        </AppText>
        <IconButton
          icon={ChevronRight}
          tone="accent"
          label={t("next_month")}
          onPress={() => turnTo(shiftDay(first, 31))}
        />
      </View>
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
          current={first}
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
