import { after, HOUR, LONGEST_BLOOD_DEADLINE, MINUTE } from "@meydan/contracts"
import MomentField from "components/MomentField/MomentField"
import OptionChips from "components/OptionChips/OptionChips"
import { useNow } from "hooks/useNow"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { serverNow } from "services/serverClock"

const PRESET_HOURS = [3, 6, 24, 72] as const

type Props = { value: string; onChange: (deadline: string) => void; error?: string }

const DeadlineField = ({ value, onChange, error }: Props): ReactElement => {
  const { t } = useTranslation()
  const now = useNow(MINUTE)
  const [presetHours, setPresetHours] = useState<(typeof PRESET_HOURS)[number] | null>(null)

  return (
    <>
      <OptionChips
        equalWidth
        label={t("blood_how_soon")}
        options={PRESET_HOURS.map((hours) => ({ value: hours, label: t(`blood_hours_${hours}`) }))}
        value={presetHours}
        onChange={(hours) => {
          setPresetHours(hours)
          onChange(after(serverNow(), hours * HOUR).toISOString())
        }}
      />
      <MomentField
        label={t("blood_deadline")}
        value={value}
        earliest={now}
        latest={now + LONGEST_BLOOD_DEADLINE}
        error={error}
        onChange={(deadline) => {
          setPresetHours(null)
          onChange(deadline)
        }}
      />
    </>
  )
}

export default DeadlineField
