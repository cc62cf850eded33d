import Button from "components/Button/Button"
import Dialog, { type DialogProps } from "components/Dialog/Dialog"
import FailureNotice from "components/FailureNotice/FailureNotice"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

type Props = DialogProps & {
  confirmLabel: string
  onConfirm: () => void
  busy?: boolean
  writes?: boolean
  /** The `error` of the mutation that confirming starts. */
  error?: unknown
}

const ConfirmDialog = ({
  confirmLabel,
  onConfirm,
  busy,
  writes,
  error,
  children,
  ...dialog
}: Props): ReactElement => {
  const { t } = useTranslation()
  return (
    <Dialog {...dialog}>
      {children}
      <FailureNotice error={error} />
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          kind="secondary"
          label={t("cancel")}
          onPress={dialog.onClose}
          className="min-w-[45%] max-w-full grow"
        />
        <Button
          label={confirmLabel}
          onPress={onConfirm}
          busy={busy}
          writes={writes}
          className="min-w-[45%] max-w-full grow"
        />
      </View>
    </Dialog>
  )
}

export default ConfirmDialog
