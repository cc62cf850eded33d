import type { Day } from "@meydan/contracts"
import clsx from "clsx"
import AppText from "components/AppText/AppText"
import Tap from "components/Tap/Tap"
import { useFormat } from "hooks/useFormat"
import { createContext, type ReactElement, use } from "react"
import { View } from "react-native"
import type { DateData } from "react-native-calendars"

export type Days = {
  selected: Day
  onSelect: (day: Day) => void
  earliest?: Day
  latest?: Day
  /** Days that carry a dot, each with what the dot means. */
  notes?: Record<Day, string>
}

export const DayContext = createContext<Days | null>(null)

const DayCell = ({ date }: { date?: DateData }): ReactElement | null => {
  const format = useFormat()
  const days = use(DayContext)
  if (!date || !days) return null

  const day = date.dateString
  const selected = day === days.selected
  const disabled = day < (days.earliest ?? day) || day > (days.latest ?? day)
  const note = days.notes?.[day]
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      aria-label={[format.day(day), note].filter(Boolean).join(", ")}
      disabled={disabled}
      onPress={() => days.onSelect(day)}
      className={clsx(
        "items-center justify-center rounded-full",
        selected ? "bg-accent" : "bg-transparent",
        disabled && "opacity-30",
      )}
    >
      <AppText weight={selected ? 700 : 500} tone={selected ? "surface" : "ink"}>
        {date.day}
      </AppText>
      {note ? (
        <View
          className={clsx(
            "absolute bottom-1 h-1.5 w-1.5 rounded-full",
            selected ? "bg-surface" : "bg-accent",
          )}
        />
      ) : null}
    </Tap>
  )
}

export default DayCell
