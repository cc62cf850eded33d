import { skipToken } from "@reduxjs/toolkit/query"
import QueryScreen from "components/QueryScreen/QueryScreen"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetBusNoticeQuery } from "services/api/transitStaff"
import NoticeForm from "./components/NoticeForm"

const BusNoticeEditorScreen = ({
  route: { params },
}: ScreenProps<"BusNoticeEditor">): ReactElement => {
  const { t } = useTranslation()
  const query = useGetBusNoticeQuery(params?.id ?? skipToken)
  if (!params) return <NoticeForm />
  return (
    <QueryScreen title={t("service_notice_edit")} query={query}>
      {(notice) => <NoticeForm notice={notice} />}
    </QueryScreen>
  )
}

export default BusNoticeEditorScreen
