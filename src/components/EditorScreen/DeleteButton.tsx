import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import IconButton from "components/IconButton/IconButton"
import Trash from "lucide-react-native/icons/trash"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

export type Deletion = { question: string; consequence: string; onDelete: () => Promise<unknown> }

type Props = Deletion & { onDeleted: () => void }

const DeleteButton = ({ question, consequence, onDelete, onDeleted }: Props): ReactElement => {
  const { t } = useTranslation()
  const [asking, setAsking] = useState<{ busy?: boolean; error?: unknown } | null>(null)

  const confirm = async (): Promise<void> => {
    setAsking({ busy: true })
    try {
      await onDelete()
      setAsking(null)
      onDeleted()
    } catch (error) {
      setAsking({ error })
    }
  }

  return (
    <>
      <IconButton icon={Trash} tone="accent" label={t("delete")} onPress={() => setAsking({})} />
      <ConfirmDialog
        writes
        {...asking}
        open={asking !== null}
        onClose={() => setAsking(null)}
        icon={Trash}
        title={question}
        text={consequence}
        confirmLabel={t("delete")}
        onConfirm={() => void confirm()}
      />
    </>
  )
}

export default DeleteButton
