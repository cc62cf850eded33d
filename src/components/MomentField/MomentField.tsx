import { HOUR, type Instant } from "@meydan/contracts"
import Button from "components/Button/Button"
import type { FieldProps } from "components/Field/Field"
import MonthCalendar from "components/MonthCalendar/MonthCalendar"
import PickerField from "components/PickerField/PickerField"
import Sheet from "components/Sheet/Sheet"
import Stepper from "components/Stepper/Stepper"
import { useFormat } from "hooks/useFormat"
import { useTown } from "hooks/useTown"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { serverNow } from "services/serverClock"

type Props = FieldProps & {
  /** ISO 8601. */
  value: string | null | undefined
  onChange: (value: string) => void
  /** Offers to empty the field. */
  onClear?: () => void
  earliest?: Instant
  latest?: Instant
}

const twoDigits = (value: number): string => String(value).padStart(2, "0")

const MomentPicker = ({ value, onChange, onClear, earliest, latest }: Props): ReactElement => {
  const { t } = useTranslation()
  const { time } = useTown()
  const [start] = useState(() => value || Math.ceil(serverNow() / HOUR) * HOUR)
  const [day, setDay] = useState(time.dayOf(start))
  const [hour, setHour] = useState(Number(time.clockOf(start).slice(0, 2)))
  const [minute, setMinute] = useState(Number(time.clockOf(start).slice(3)))
  const clock = `${twoDigits(hour)}:${twoDigits(minute)}`

  return (
    <>
      <MonthCalendar
        selected={day}
        onSelect={setDay}
        earliest={earliest === undefined ? undefined : time.dayOf(earliest)}
        latest={latest === undefined ? undefined : time.dayOf(latest)}
      />
      <View className="gap-4 px-4 pt-2">
        <View className="flex-row flex-wrap justify-center gap-4">
          <Stepper
            label={t("hour")}
            value={hour}
            text={twoDigits(hour)}
            onChange={(next) => setHour((next + 24) % 24)}
          />
          <Stepper
            label={t("minute")}
            value={minute - (minute % 5)}
            step={5}
            text={twoDigits(minute)}
            onChange={(next) => setMinute((next + 60) % 60)}
          />
        </View>
        <Button
          label={t("done")}
          onPress={() => onChange(time.instantOf(day, clock).toISOString())}
        />
        {onClear && <Button kind="link" label={t("clear")} onPress={onClear} />}
      </View>
    </>
  )
}

/** A day and a time, by the town's clock. */
const MomentField = (props: Props): ReactElement => {
  const { value, onChange, onClear, label, optional, hint, error } = props
  const format = useFormat()
  const [open, setOpen] = useState(false)

  const choose = (moment: string): void => {
    onChange(moment)
    setOpen(false)
  }
  const clear = (): void => {
    onClear?.()
    setOpen(false)
  }

  return (
    <View>
      <PickerField
        {...{ label, optional, hint, error }}
        text={value ? format.moment(value) : undefined}
        onPress={() => setOpen(true)}
      />
      <Sheet title={label} open={open} onClose={() => setOpen(false)}>
        <MomentPicker {...props} onChange={choose} onClear={onClear && clear} />
      </Sheet>
    </View>
  )
}

export default MomentField
