import QueryScreen from "components/QueryScreen/QueryScreen"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useRequestCaseQuery } from "services/api/requestQueue"
import AnswerForm from "./components/AnswerForm"

const AnswerRequestScreen = ({ route }: ScreenProps<"AnswerRequest">): ReactElement => {
  const { t } = useTranslation()
  const query = useRequestCaseQuery(route.params.id)
  return (
    <QueryScreen title={t("answer_title")} query={query}>
      {(request) => <AnswerForm request={request} />}
    </QueryScreen>
  )
}

export default AnswerRequestScreen
