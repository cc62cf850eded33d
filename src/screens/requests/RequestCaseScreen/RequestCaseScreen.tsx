import { isOpenStatus } from "@meydan/contracts"
import Button from "components/Button/Button"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useRequestCaseQuery } from "services/api/requestQueue"
import CaseFile from "./components/CaseFile"

/** A request as staff see it. */
const RequestCaseScreen = ({ navigation, route }: ScreenProps<"RequestCase">): ReactElement => {
  const { t } = useTranslation()
  const query = useRequestCaseQuery(route.params.id, { refetchOnMountOrArgChange: true })
  const shown = query.currentData

  return (
    <Screen
      canvas
      layout="page"
      title={shown ? t("request_numbered", { number: shown.number }) : t("request")}
      updatedAt={query.fulfilledTimeStamp}
      onRefresh={query.refetch}
      footer={
        shown && (
          <Button
            large
            writes
            label={t(isOpenStatus(shown.status) ? "answer_open" : "answer_title")}
            onPress={() => navigation.navigate("AnswerRequest", route.params)}
          />
        )
      }
    >
      <QueryView query={query} skeleton="detail">
        {(request) => (
          <CaseFile
            request={request}
            onOpenOther={(id) => navigation.push("RequestCase", { id })}
          />
        )}
      </QueryView>
    </Screen>
  )
}

export default RequestCaseScreen
