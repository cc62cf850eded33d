import { type BloodRequest, epochOf, HOUR, LONGEST_BLOOD_DEADLINE, MINUTE } from "@meydan/contracts"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import OptionChips from "components/OptionChips/OptionChips"
import { useFormat } from "hooks/useFormat"
import { useNow } from "hooks/useNow"
import ClockPlus from "lucide-react-native/icons/clock-plus"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useChangeBloodRequestMutation } from "services/api/blood"

const EXTRA_HOURS = [6, 24, 72] as const

type Props = { request: BloodRequest; onClose: () => void }

const ExtendDeadline = ({ request, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const [change, { isLoading, error }] = useChangeBloodRequestMutation()
  const [hours, setHours] = useState<(typeof EXTRA_HOURS)[number]>(EXTRA_HOURS[0])
  const maxDeadlineMs = useNow(MINUTE) + LONGEST_BLOOD_DEADLINE - MINUTE
  const deadline = new Date(
    Math.min(epochOf(request.deadline) + hours * HOUR, maxDeadlineMs),
  ).toISOString()

  const saveDeadline = async (): Promise<void> => {
    if ((await change({ id: request.id, deadline })).data) onClose()
  }

  return (
    <ConfirmDialog
      open
      writes
      onClose={onClose}
      icon={ClockPlus}
      title={t("blood_extend")}
      text={t("blood_new_deadline", { when: format.moment(deadline) })}
      confirmLabel={t("save")}
      busy={isLoading}
      error={error}
      onConfirm={() => void saveDeadline()}
    >
      <OptionChips
        equalWidth
        label={t("blood_extend_by")}
        options={EXTRA_HOURS.map((value) => ({ value, label: t(`blood_hours_${value}`) }))}
        value={hours}
        onChange={setHours}
      />
    </ConfirmDialog>
  )
}

export default ExtendDeadline
