import { newBloodRequestSchema } from "@meydan/contracts"
import Button from "components/Button/Button"
import FailureNotice from "components/FailureNotice/FailureNotice"
import FormText from "components/FormText/FormText"
import LeaveGuard from "components/LeaveGuard/LeaveGuard"
import Notice from "components/Notice/Notice"
import Screen from "components/Screen/Screen"
import { useAppForm } from "hooks/useAppForm"
import { useFormat } from "hooks/useFormat"
import { useUser } from "hooks/useUser"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { usePostBloodRequestMutation } from "services/api/blood"
import NeedFields from "../components/NeedFields/NeedFields"

const NewBloodRequestScreen = ({ navigation }: ScreenProps<"NewBloodRequest">): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const user = useUser()
  const [createRequest, { data: createdRequest }] = usePostBloodRequestMutation()
  const form = useAppForm(newBloodRequestSchema, {
    bloodGroup: "",
    units: 1,
    hospital: "",
    deadline: "",
    contactPhone: format.phone(user?.phone ?? ""),
    note: "",
  })
  const { errors, isDirty } = form.formState

  // Navigates in an effect, so that LeaveGuard is disabled by the preceding render.
  useEffect(() => {
    if (createdRequest) navigation.replace("BloodRequest", { id: createdRequest.id })
  }, [createdRequest, navigation])

  return (
    <Screen
      layout="form"
      title={t("blood_new_title")}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <FailureNotice error={form.failure ?? t("editor_check_fields")} />
          )}
          <Button
            large
            writes
            label={t("blood_send")}
            busy={form.busy}
            onPress={form.submit((values) => createRequest(values).unwrap())}
          />
        </>
      }
    >
      <Notice tone="warning" text={t("blood_official_channels")} />
      <NeedFields control={form.control} />
      <FormText
        control={form.control}
        name="note"
        optional
        multiline
        label={t("blood_note")}
        hint={t("blood_note_hint")}
      />
      <LeaveGuard when={isDirty && !createdRequest} />
    </Screen>
  )
}

export default NewBloodRequestScreen
