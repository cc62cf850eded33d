import { codeRequestSchema } from "@meydan/contracts"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import FormText from "components/FormText/FormText"
import { useAppForm } from "hooks/useAppForm"
import { useToast } from "hooks/useToast"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useGrantMerchantMutation } from "services/api/staff"

const GrantForm = (): ReactElement => {
  const { t } = useTranslation()
  const toast = useToast()
  const form = useAppForm(codeRequestSchema, { address: "" })
  const [grantMerchant] = useGrantMerchantMutation()

  const grant = form.submit(async (values) => {
    await grantMerchant(values).unwrap()
    form.reset()
    toast(t("staff_merchants_granted"))
  })

  return (
    <View className="gap-4 border-b border-hairline p-4">
      <FormText
        control={form.control}
        name="address"
        label={t("staff_merchants_address")}
        hint={t("staff_merchants_hint")}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={grant}
      />
      <FailureNotice error={form.failure} />
      <Button writes label={t("staff_merchants_grant")} busy={form.busy} onPress={grant} />
    </View>
  )
}

export default GrantForm
