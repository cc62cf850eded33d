import { type Day, getFirstDay, getMonth, type Month, SECOND } from "@meydan/contracts"
import { useNow } from "hooks/useNow"
import { useTown } from "hooks/useTown"
import { useState } from "react"

const TICK_INTERVAL_MS = 15 * SECOND

export type DaySelection = {
  today: Day
  selectedDay: Day
  selectDay: (day: Day) => void
  /** Selects today in the current month, and the first day in any other. */
  selectMonth: (month: Month) => void
}

/** A calendar's selection. While it is today, it advances at the town's midnight. */
export const useSelectedDay = (): DaySelection => {
  const today = useTown().time.dayOf(useNow(TICK_INTERVAL_MS))
  const [otherDay, setOtherDay] = useState<Day | null>(null)
  const selectDay = (day: Day): void => setOtherDay(day === today ? null : day)
  return {
    today,
    selectedDay: otherDay ?? today,
    selectDay,
    selectMonth: (month) => selectDay(month === getMonth(today) ? today : getFirstDay(month)),
  }
}
