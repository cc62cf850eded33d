import type { CivicRequest } from "@meydan/contracts"
import EditorScreen from "components/EditorScreen/EditorScreen"
import PictureField from "components/PictureField/PictureField"
import QueryScreen from "components/QueryScreen/QueryScreen"
import { useAppForm } from "hooks/useAppForm"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import RequestFields from "screens/requests/components/RequestFields"
import { useCivicRequestQuery, useEditCivicRequestMutation } from "services/api/requests"
import { requestFormSchema, requestOf } from "store/drafts/draft"

const Editor = ({ request }: { request: CivicRequest }): ReactElement => {
  const { t } = useTranslation()
  const { id, kind, category, title, description, lat, lng, photoIds: photos } = request
  const point = { lat, lng }
  const form = useAppForm(requestFormSchema, { kind, category, title, description, point, photos })
  const [edit] = useEditCivicRequestMutation()
  const [uploading, setUploading] = useState(false)

  return (
    <EditorScreen
      title={t("request_edit")}
      form={form}
      uploading={uploading}
      onSave={(values) => edit({ id, ...requestOf(values) }).unwrap()}
    >
      <RequestFields
        control={form.control}
        renderPhotos={(field) => <PictureField {...field} onBusyChange={setUploading} />}
      />
    </EditorScreen>
  )
}

const EditCivicRequestScreen = ({ route }: ScreenProps<"EditCivicRequest">): ReactElement => {
  const { t } = useTranslation()
  const query = useCivicRequestQuery(route.params.id)
  return (
    <QueryScreen title={t("request_edit")} query={query}>
      {(request) => <Editor request={request} />}
    </QueryScreen>
  )
}

export default EditCivicRequestScreen
