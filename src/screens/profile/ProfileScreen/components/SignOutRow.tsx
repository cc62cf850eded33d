import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import MenuRow from "components/MenuRow/MenuRow"
import Notice from "components/Notice/Notice"
import { useAppDispatch, useAppSelector } from "hooks/useStore"
import LogOut from "lucide-react-native/icons/log-out"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { selectOwnDrafts } from "store/drafts/selectors"
import { signedOut } from "store/session/slice"

const SignOutRow = (): ReactElement => {
  const { t } = useTranslation()
  const dispatch = useAppDispatch()
  const hasDrafts = useAppSelector((state) => selectOwnDrafts(state).length > 0)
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
      >
        {hasDrafts && <Notice tone="warning" text={t("sign_out_drafts")} />}
      </ConfirmDialog>
    </>
  )
}

export default SignOutRow
