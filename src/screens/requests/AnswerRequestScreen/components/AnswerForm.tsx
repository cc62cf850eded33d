import {
  isOpenStatus,
  NEXT_REQUEST_STATUSES,
  type RequestAnswer,
  requestAnswerSchema,
  type RequestCase,
} from "@meydan/contracts"
import AppText from "components/AppText/AppText"
import EditorScreen from "components/EditorScreen/EditorScreen"
import FormText from "components/FormText/FormText"
import OptionChips from "components/OptionChips/OptionChips"
import PictureField from "components/PictureField/PictureField"
import { useAppForm } from "hooks/useAppForm"
import { type ReactElement, useState } from "react"
import { useController } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import RequestOverview from "screens/requests/components/RequestOverview"
import RequestStatusPill from "screens/requests/components/RequestStatusPill"
import Timeline from "screens/requests/components/Timeline"
import { useRequestWords } from "screens/requests/useRequestWords"
import { useAnswerCivicRequestMutation } from "services/api/requestQueue"
import { failureOf } from "services/failure"

const AnswerForm = ({ request }: { request: RequestCase }): ReactElement => {
  const { t } = useTranslation()
  const labels = useRequestWords()
  const [answer] = useAnswerCivicRequestMutation()
  const nextStatuses = NEXT_REQUEST_STATUSES[request.status]
  // A closing status cannot be undone, so it is never preselected.
  const defaultStatus = nextStatuses.find(isOpenStatus) ?? null
  const form = useAppForm(requestAnswerSchema, { toStatus: defaultStatus, message: "" })
  const status = useController({ control: form.control, name: "toStatus" }).field
  const [photoIds, setPhotoIds] = useState<string[]>([])
  const [uploading, setUploading] = useState(false)
  const [initialRevision] = useState(request.revision)
  // Advances only after a 409, so a change loaded by a background refetch still causes a conflict.
  const [revision, setRevision] = useState(initialRevision)
  const toStatus = nextStatuses.find((option) => option === status.value) ?? null

  const sendAnswer = async ({ message }: RequestAnswer): Promise<void> => {
    const photoId = toStatus === "resolved" ? photoIds[0] : undefined
    try {
      await answer({ id: request.id, toStatus, message, photoId, revision }).unwrap()
    } catch (error) {
      const latestRevision = failureOf(error).details?.revision
      if (typeof latestRevision === "number") setRevision(latestRevision)
      throw error
    }
  }

  return (
    <EditorScreen
      title={t("answer_title")}
      form={form}
      uploading={uploading}
      saveLabel={t("answer_send")}
      onSave={sendAnswer}
    >
      {request.revision === initialRevision ? (
        <View className="gap-2">
          <AppText variant="row">{request.title}</AppText>
          <RequestStatusPill status={request.status} />
        </View>
      ) : (
        <>
          <RequestOverview request={request} />
          <Timeline request={request} />
        </>
      )}
      {nextStatuses.length > 0 && (
        <OptionChips
          label={t("answer_status")}
          options={[
            ...nextStatuses.map((value) => ({ value, label: labels.status(value) })),
            { value: null, label: t("answer_keep_status") },
          ]}
          value={toStatus}
          onChange={status.onChange}
          hint={toStatus && !isOpenStatus(toStatus) ? t("answer_final") : undefined}
        />
      )}
      <FormText
        control={form.control}
        name="message"
        multiline
        label={t("answer_message")}
        hint={request.userId ? t("answer_message_hint") : undefined}
      />
      {toStatus === "resolved" && (
        <PictureField
          optional
          label={t("request_after_photo")}
          value={photoIds}
          onChange={setPhotoIds}
          onBusyChange={setUploading}
        />
      )}
    </EditorScreen>
  )
}

export default AnswerForm
