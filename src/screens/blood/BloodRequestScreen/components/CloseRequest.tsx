import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Undo2 from "lucide-react-native/icons/undo-2"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useCloseBloodRequestMutation } from "services/api/blood"

const ICONS = { fulfil: CircleCheck, withdraw: Undo2 }

type Props = { id: string; how: keyof typeof ICONS; onClose: () => void }

const CloseRequest = ({ id, how, onClose }: Props): ReactElement => {
  const { t } = useTranslation()
  const [closeRequest, { isLoading, error }] = useCloseBloodRequestMutation()

  const confirm = async (): Promise<void> => {
    if ((await closeRequest({ id, how })).data) onClose()
  }

  return (
    <ConfirmDialog
      open
      writes
      onClose={onClose}
      icon={ICONS[how]}
      title={t(`blood_${how}_question`)}
      text={t("blood_close_hint")}
      confirmLabel={t("blood_close_confirm")}
      busy={isLoading}
      error={error}
      onConfirm={() => void confirm()}
    />
  )
}

export default CloseRequest
