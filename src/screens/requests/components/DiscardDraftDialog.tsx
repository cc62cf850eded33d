import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import Trash from "lucide-react-native/icons/trash"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"

type Props = { open: boolean; onClose: () => void; onDiscard: () => void }

const DiscardDraftDialog = ({ open, onClose, onDiscard }: Props): ReactElement => {
  const { t } = useTranslation()
  return (
    <ConfirmDialog
      open={open}
      onClose={onClose}
      icon={Trash}
      title={t("draft_discard_question")}
      text={t("draft_discard_hint")}
      confirmLabel={t("draft_discard")}
      onConfirm={() => {
        onClose()
        onDiscard()
      }}
    />
  )
}

export default DiscardDraftDialog
