import { isManaged, type ManagedBloodRequest, newBloodRequestSchema } from "@meydan/contracts"
import EditorScreen from "components/EditorScreen/EditorScreen"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import { useAppForm } from "hooks/useAppForm"
import { useFormat } from "hooks/useFormat"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useBloodRequestQuery, useChangeBloodRequestMutation } from "services/api/blood"
import NeedFields from "../components/NeedFields/NeedFields"

const Editor = ({ request }: { request: ManagedBloodRequest }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const [change] = useChangeBloodRequestMutation()
  const { id, bloodGroup, units, hospital, deadline } = request
  const contactPhone = format.phone(request.contactPhone ?? "")
  const form = useAppForm(newBloodRequestSchema, {
    bloodGroup,
    units,
    hospital,
    deadline,
    contactPhone,
  })

  return (
    <EditorScreen
      title={t("blood_edit")}
      form={form}
      onSave={(values) => change({ id, ...values }).unwrap()}
    >
      <Notice text={t("blood_edit_hint")} />
      <NeedFields control={form.control} />
    </EditorScreen>
  )
}

const EditBloodRequestScreen = ({ route }: ScreenProps<"EditBloodRequest">): ReactElement => {
  const { t } = useTranslation()
  const query = useBloodRequestQuery(route.params.id)
  const request = query.currentData
  if (request && isManaged(request)) return <Editor request={request} />
  return (
    <Screen title={t("blood_edit")}>
      <QueryView query={query} skeleton="detail">
        {() => null}
      </QueryView>
    </Screen>
  )
}

export default EditBloodRequestScreen
