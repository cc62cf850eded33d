import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import { useBusLines, useBusStops } from "hooks/useBusNetwork"
import Megaphone from "lucide-react-native/icons/megaphone"
import type { ScreenProps } from "navigation/types"
import Plus from "lucide-react-native/icons/plus"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useGetAllBusNoticesInfiniteQuery } from "services/api/transitStaff"
import NoticeRow from "./components/NoticeRow"

const BusNoticesScreen = ({ navigation }: ScreenProps<"BusNotices">): ReactElement => {
  const { t } = useTranslation()
  const query = useGetAllBusNoticesInfiniteQuery()
  const { currentData: lines = [] } = useBusLines()
  const { currentData: stops = [] } = useBusStops()

  return (
    <Screen
      layout="fixed"
      title={t("staff_menu_notices")}
      updatedAt={query.fulfilledTimeStamp}
      footer={
        <Button
          large
          writes
          icon={Plus}
          label={t("service_notice_new")}
          onPress={() => navigation.navigate("BusNoticeEditor")}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(notice) => (
          <NoticeRow
            notice={notice}
            lines={lines}
            stops={stops}
            onPress={() => navigation.navigate("BusNoticeEditor", { id: notice.id })}
          />
        )}
        empty={
          <EmptyState
            icon={Megaphone}
            title={t("service_notice_empty_title")}
            text={t("service_notice_empty")}
          />
        }
      />
    </Screen>
  )
}

export default BusNoticesScreen
