import type { Point, QueuedBloodRequest } from "@meydan/contracts"
import Button from "components/Button/Button"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import PinField from "components/PinField/PinField"
import { useFormat } from "hooks/useFormat"
import { useToast } from "hooks/useToast"
import BellRing from "lucide-react-native/icons/bell-ring"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useVerifyBloodRequestMutation } from "services/api/blood"
import { groupLabel } from "../groups"

type Props = { request: QueuedBloodRequest }

const VerifyButton = ({ request }: Props): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const toast = useToast()
  const [verify, { isLoading, error, reset }] = useVerifyBloodRequestMutation()
  // Held as it was when pressed, so that a poll cannot change what is being confirmed.
  const [checked, setChecked] = useState<QueuedBloodRequest | null>(null)
  const [pin, setPin] = useState<Point>()

  const close = (): void => {
    setChecked(null)
    setPin(undefined)
    reset()
  }
  const confirm = async ({ id, revision }: QueuedBloodRequest): Promise<void> => {
    if ((await verify({ id, revision, location: pin })).error) return
    toast(t("blood_verified"))
    close()
  }

  return (
    <>
      <Button writes label={t("blood_verify")} onPress={() => setChecked(request)} />
      {checked && (
        <ConfirmDialog
          open
          writes
          onClose={close}
          icon={BellRing}
          title={`${groupLabel(checked.bloodGroup)} · ${checked.hospital}`}
          text={t("blood_will_tell", {
            count: checked.donorsToTell,
            donors: format.number(checked.donorsToTell),
          })}
          confirmLabel={t("blood_verify_confirm")}
          busy={isLoading}
          error={error}
          onConfirm={() => void confirm(checked)}
        >
          {checked.canBePinned && (
            <PinField
              optional
              label={t("blood_pin")}
              hint={t("blood_pin_hint")}
              value={pin ?? checked.location}
              onChange={setPin}
            />
          )}
        </ConfirmDialog>
      )}
    </>
  )
}

export default VerifyButton
