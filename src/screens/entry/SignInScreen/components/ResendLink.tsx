import { SECOND } from "@meydan/contracts"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import { useNow } from "hooks/useNow"
import { useToast } from "hooks/useToast"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useSendCodeMutation } from "services/api/account"

const WAIT = 30 * SECOND

const ResendLink = ({ address }: { address: string }): ReactElement => {
  const { t } = useTranslation()
  const toast = useToast()
  const now = useNow(SECOND)
  const [sentAt, setSentAt] = useState(now)
  const [sendCode, { isLoading, error }] = useSendCodeMutation()
  const seconds = Math.ceil((sentAt + WAIT - now) / SECOND)

  const resend = async (): Promise<void> => {
    if ((await sendCode({ address })).error) return
    setSentAt(now)
    toast(t("sign_in_resent"))
  }

  return (
    <>
      <Button
        kind="link"
        label={seconds > 0 ? t("sign_in_resend_in", { seconds }) : t("sign_in_resend")}
        disabled={seconds > 0}
        busy={isLoading}
        onPress={() => void resend()}
      />
      <FailureNotice error={error} />
    </>
  )
}

export default ResendLink
