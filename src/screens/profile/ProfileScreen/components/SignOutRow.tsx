import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import MenuRow from "components/MenuRow/MenuRow"
import { useAppDispatch } from "hooks/useStore"
import LogOut from "lucide-react-native/icons/log-out"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { signedOut } from "store/session/slice"

const SignOutRow = (): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const [asking, setAsking] = useState(false)

  return (
    <>
      <MenuRow icon={LogOut} label={t("sign_out")} onPress={() => setAsking(true)} />
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        icon={LogOut}
        title={t("sign_out_question")}
        text={t("sign_out_hint")}
        confirmLabel={t("sign_out")}
        onConfirm={() => dispatch(signedOut())}
      />
    </>
  )
}

export default SignOutRow
