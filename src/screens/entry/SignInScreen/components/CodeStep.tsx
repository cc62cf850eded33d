import { SIGN_IN_CODE_LENGTH, verificationSchema } from "@meydan/contracts"
import Button from "components/Button/Button"
import CodeInput from "components/CodeInput/CodeInput"
import FailureNotice from "components/FailureNotice/FailureNotice"
import FormText from "components/FormText/FormText"
import { useAppForm } from "hooks/useAppForm"
import type { ReactElement } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { useVerifyCodeMutation } from "services/api/account"
import ResendLink from "./ResendLink"
import StepTitle from "./StepTitle"

type Props = { address: string; inviteCode?: string }

const CodeStep = ({ address, inviteCode = "" }: Props): ReactElement => {
  const { t } = useTranslation()
  const form = useAppForm(verificationSchema, { address, code: "", inviteCode })
  const code = useController({ control: form.control, name: "code" })
  const [verifyCode] = useVerifyCodeMutation()
  const verify = form.submit((values) => verifyCode(values).unwrap())

  return (
    <>
      <StepTitle title={t("sign_in_code_title")} hint={t("sign_in_code_hint", { address })} />
      <CodeInput
        autoFocus
        autoComplete="one-time-code"
        label={t("sign_in_code_label")}
        length={SIGN_IN_CODE_LENGTH}
        value={code.field.value}
        onChange={code.field.onChange}
        error={code.fieldState.error?.message}
        onSubmitEditing={verify}
      />
      <FormText
        control={form.control}
        name="inviteCode"
        optional
        label={t("sign_in_invite_label")}
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmitEditing={verify}
      />
      <FailureNotice error={form.failure} />
      <Button large writes label={t("sign_in")} busy={form.busy} onPress={verify} />
      <ResendLink address={address} />
    </>
  )
}

export default CodeStep
