import { codeRequestSchema } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import FormText from "components/FormText/FormText"
import Segments from "components/Segments/Segments"
import { useAppForm } from "hooks/useAppForm"
import { useTown } from "hooks/useTown"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { useSendCodeMutation } from "services/api/account"
import StepTitle from "./StepTitle"

const METHODS = ["phone", "email"] as const

type Props = { address: string; onSent: (address: string) => void }

const AddressStep = ({ address, onSent }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const town = useTown()
  const [chosen, setChosen] = useState<(typeof METHODS)[number]>(
    address.includes("@") ? "email" : "phone",
  )
  const method = town.sms ? chosen : "email"
  const form = useAppForm(codeRequestSchema, { address })
  const [sendCode] = useSendCodeMutation()

  const send = form.submit(async (values) => {
    await sendCode(values).unwrap()
    onSent(values.address)
  })

  return (
    <>
      <StepTitle title={t("sign_in_title")} hint={t("sign_in_hint")} />
      {town.sms && (
        <Segments
          label={t("sign_in_method")}
          options={METHODS.map((value) => ({ value, label: t(`sign_in_${value}`) }))}
          value={method}
          onChange={(value) => {
            setChosen(value)
            form.reset({ address: "" })
          }}
        />
      )}
      <FormText
        key={method}
        control={form.control}
        name="address"
        large
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        label={t(`sign_in_${method}_label`)}
        placeholder={t(`sign_in_${method}_example`)}
        prefix={method === "phone" ? `+${town.callingCode}` : undefined}
        inputMode={method === "phone" ? "tel" : "email"}
        autoComplete={method === "phone" ? "tel" : "email"}
        onSubmitEditing={send}
      />
      <FailureNotice error={form.failure} />
      <Button large writes label={t("sign_in_send")} busy={form.busy} onPress={send} />
      <Button
        kind="link"
        label={t("privacy_title")}
        onPress={() => navigation.navigate("Privacy")}
      />
    </>
  )
}

export default AddressStep
