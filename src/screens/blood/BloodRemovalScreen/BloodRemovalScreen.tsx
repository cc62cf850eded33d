import { bloodRemovalSchema } from "@meydan/contracts"
import ChoiceRow from "components/ChoiceRow/ChoiceRow"
import EditorScreen from "components/EditorScreen/EditorScreen"
import Field from "components/Field/Field"
import FormText from "components/FormText/FormText"
import { useAppForm } from "hooks/useAppForm"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import RequestHeading from "screens/blood/components/RequestHeading"
import { useBloodRequestQuery, useRemoveBloodRequestMutation } from "services/api/blood"

const PRESET_REASONS = ["duplicate", "unreachable", "unconfirmed", "met"] as const

const BloodRemovalScreen = ({ route }: ScreenProps<"BloodRemoval">): ReactElement => {
  const { t } = useTranslation()
  const [removeRequest] = useRemoveBloodRequestMutation()
  const { currentData: request } = useBloodRequestQuery(route.params.id)
  const form = useAppForm(bloodRemovalSchema, { reason: "" })
  const currentReason = form.watch("reason")

  return (
    <EditorScreen
      title={t("blood_remove_title")}
      saveLabel={t("blood_remove_title")}
      form={form}
      onSave={(values) => removeRequest({ id: route.params.id, ...values }).unwrap()}
    >
      {request && <RequestHeading request={request} />}
      <Field label={t("blood_reason_usual")}>
        <View role="radiogroup" aria-label={t("blood_reason_usual")}>
          {PRESET_REASONS.map((name) => t(`blood_reason_${name}`)).map((reason) => (
            <ChoiceRow
              key={reason}
              role="radio"
              label={reason}
              checked={currentReason === reason}
              onChange={() => form.setValue("reason", reason, { shouldValidate: true })}
            />
          ))}
        </View>
      </Field>
      <FormText
        control={form.control}
        name="reason"
        multiline
        label={t("blood_reason")}
        hint={t("blood_reason_hint")}
      />
    </EditorScreen>
  )
}

export default BloodRemovalScreen
