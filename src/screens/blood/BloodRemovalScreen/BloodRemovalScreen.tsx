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
import { useRemoveBloodRequestMutation } from "services/api/blood"

const USUAL_REASONS = ["duplicate", "unreachable", "unconfirmed", "met"] as const

const BloodRemovalScreen = ({ route }: ScreenProps<"BloodRemoval">): ReactElement => {
  const { t } = useTranslation()
  const [remove] = useRemoveBloodRequestMutation()
  const form = useAppForm(bloodRemovalSchema, { reason: "" })
  const typed = form.watch("reason")

  return (
    <EditorScreen
      title={t("blood_remove_title")}
      saveLabel={t("blood_remove_title")}
      form={form}
      onSave={(values) => remove({ id: route.params.id, ...values }).unwrap()}
    >
      <Field label={t("blood_reason_usual")}>
        <View role="radiogroup" aria-label={t("blood_reason_usual")}>
          {USUAL_REASONS.map((name) => t(`blood_reason_${name}`)).map((reason) => (
            <ChoiceRow
              key={reason}
              role="radio"
              label={reason}
              checked={typed === reason}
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
