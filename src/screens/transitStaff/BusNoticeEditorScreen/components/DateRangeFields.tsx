import type { Day } from "@meydan/contracts"
import MonthCalendar from "components/MonthCalendar/MonthCalendar"
import PickerField from "components/PickerField/PickerField"
import Sheet from "components/Sheet/Sheet"
import { useFormat } from "hooks/useFormat"
import { type ReactElement, useState } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import type { NoticeFormControl } from "../types"

type DateFieldProps = {
  label: string
  value: Day
  onChange: (day: Day) => void
  minDay?: Day
  error?: string
}

const DateField = ({ label, value, onChange, minDay, error }: DateFieldProps): ReactElement => {
  const format = useFormat()
  const [isOpen, setIsOpen] = useState(false)
  const handleSelect = (day: Day): void => {
    onChange(day)
    setIsOpen(false)
  }
  return (
    <View className="min-w-[8rem] flex-1">
      <PickerField
        label={label}
        error={error}
        text={format.day(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} open={isOpen} onClose={() => setIsOpen(false)}>
        <MonthCalendar selected={value} earliest={minDay} onSelect={handleSelect} />
      </Sheet>
    </View>
  )
}

const DateRangeFields = ({ control }: { control: NoticeFormControl }): ReactElement => {
  const { t } = useTranslation()
  const { field: firstDay } = useController({ control, name: "firstDay" })
  const { field: lastDay, fieldState } = useController({ control, name: "lastDay" })
  const handleFirstDayChange = (day: Day): void => {
    firstDay.onChange(day)
    if (lastDay.value < day) lastDay.onChange(day)
  }

  return (
    <View className="flex-row flex-wrap gap-5">
      <DateField
        label={t("service_notice_first_day")}
        value={firstDay.value}
        onChange={handleFirstDayChange}
      />
      <DateField
        label={t("service_notice_last_day")}
        value={lastDay.value}
        onChange={lastDay.onChange}
        minDay={firstDay.value}
        error={fieldState.error?.message}
      />
    </View>
  )
}

export default DateRangeFields
