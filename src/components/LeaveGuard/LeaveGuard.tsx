import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"

type Props = {
  /** Usually `form.formState.isDirty && !form.busy`. */
  when: boolean
}

/** Asks before a screen with unsaved typing is left, by any button or gesture. */
const LeaveGuard = ({ when }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [attempt, setAttempt] = useState<NavigationAction | null>(null)
  usePreventRemove(when, ({ data }) => setAttempt(data.action))

  return (
    <ConfirmDialog
      open={attempt !== null}
      onClose={() => setAttempt(null)}
      title={t("leave_title")}
      text={t("leave_hint")}
      confirmLabel={t("leave_confirm")}
      onConfirm={() => {
        setAttempt(null)
        if (attempt) navigation.dispatch(attempt)
      }}
    />
  )
}

export default LeaveGuard
