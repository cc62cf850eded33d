import type { PharmacyDuty } from "@meydan/contracts"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import IconButton from "components/IconButton/IconButton"
import RecordRow from "components/RecordRow/RecordRow"
import { useFormat } from "hooks/useFormat"
import Trash from "lucide-react-native/icons/trash"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useDeleteDutyMutation } from "services/api/pharmacies"
import MissingLocationPill from "./MissingLocationPill"

const DutyRow = ({ duty }: { duty: PharmacyDuty }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const [isConfirming, setIsConfirming] = useState(false)
  const [deleteDuty, deletion] = useDeleteDutyMutation()
  const period = `${format.moment(duty.dutyStart)} – ${format.moment(duty.dutyEnd)}`

  const closeDialog = (): void => {
    setIsConfirming(false)
    deletion.reset()
  }
  const handleConfirm = async (): Promise<void> => {
    const { error } = await deleteDuty(duty.id)
    if (!error) closeDialog()
  }

  return (
    <>
      <RecordRow
        title={duty.pharmacyName}
        lines={[period]}
        trailing={
          <IconButton
            icon={Trash}
            tone="muted"
            label={`${t("pharmacy_duty_delete")}: ${duty.pharmacyName}`}
            onPress={() => setIsConfirming(true)}
          />
        }
      >
        {duty.lat === null && <MissingLocationPill />}
      </RecordRow>
      <ConfirmDialog
        writes
        open={isConfirming}
        onClose={closeDialog}
        icon={Trash}
        title={t("pharmacy_duty_delete_title")}
        text={`${duty.pharmacyName}\n${period}`}
        confirmLabel={t("pharmacy_duty_delete")}
        busy={deletion.isLoading}
        error={deletion.error}
        onConfirm={() => void handleConfirm()}
      />
    </>
  )
}

export default DutyRow
