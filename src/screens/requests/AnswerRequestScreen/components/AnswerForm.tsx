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
  const words = useRequestWords()
  const [answer] = useAnswerCivicRequestMutation()
  const legal = NEXT_REQUEST_STATUSES[request.status]
  const form = useAppForm(requestAnswerSchema, { toStatus: legal[0] ?? null, message: "" })
  const status = useController({ control: form.control, name: "toStatus" }).field
  const [photoIds, setPhotoIds] = useState<string[]>([])
  const [uploading, setUploading] = useState(false)
  const [openedAt] = useState(request.revision)
  // It moves on only with a refusal, so a change that arrives in the background is never passed over.
  const [revision, setRevision] = useState(openedAt)
  const toStatus = legal.find((option) => option === status.value) ?? null

  const send = async ({ message }: RequestAnswer): Promise<void> => {
    const photoId = toStatus === "resolved" ? photoIds[0] : undefined
    try {
      await answer({ id: request.id, toStatus, message, photoId, revision }).unwrap()
    } catch (error) {
      const newer = failureOf(error).details?.revision
      if (typeof newer === "number") setRevision(newer)
      throw error
    }
  }

  return (
    <EditorScreen
      title={t("answer_title")}
      form={form}
      uploading={uploading}
      saveLabel={t("answer_send")}
      onSave={send}
    >
      {request.revision === openedAt ? (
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
      {legal.length > 0 && (
        <OptionChips
          label={t("answer_status")}
          options={[
            ...legal.map((value) => ({ value, label: words.status(value) })),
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
