import Button from "components/Button/Button"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import { useToast } from "hooks/useToast"
import Eraser from "lucide-react-native/icons/eraser"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useChangeProfileMutation } from "services/api/account"

const WithdrawConsent = (): ReactElement => {
  const { t } = useTranslation()
  const toast = useToast()
  const [changeProfile, { isLoading, error }] = useChangeProfileMutation()
  const [asking, setAsking] = useState(false)

  const erase = async (): Promise<void> => {
    if ((await changeProfile({ bloodGroup: null })).data) toast(t("blood_erased"))
  }

  return (
    <>
      <Button kind="link" label={t("blood_withdraw_consent")} onPress={() => setAsking(true)} />
      <ConfirmDialog
        writes
        open={asking}
        onClose={() => setAsking(false)}
        icon={Eraser}
        title={t("blood_erase_question")}
        text={t("blood_erase_hint")}
        confirmLabel={t("delete")}
        busy={isLoading}
        error={error}
        onConfirm={() => void erase()}
      />
    </>
  )
}

export default WithdrawConsent
