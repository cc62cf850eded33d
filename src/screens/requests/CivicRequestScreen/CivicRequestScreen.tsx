import { isRequestEditable, isOpenStatus } from "@meydan/contracts"
import Fact from "components/Fact/Fact"
import GroupedCard from "components/GroupedCard/GroupedCard"
import MapStrip from "components/MapStrip/MapStrip"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import { useUser } from "hooks/useUser"
import Lock from "lucide-react-native/icons/lock"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import RequestOverview from "screens/requests/components/RequestOverview"
import Timeline from "screens/requests/components/Timeline"
import { useCivicRequestQuery } from "services/api/requests"
import OwnerMenu from "./components/OwnerMenu"
import Verdict from "./components/Verdict"

const CivicRequestScreen = ({ route }: ScreenProps<"CivicRequest">): ReactElement => {
  const { t } = useTranslation()
  const query = useCivicRequestQuery(route.params.id, { refetchOnMountOrArgChange: true })
  const shown = query.currentData
  const own = useUser()?.id === shown?.userId

  return (
    <Screen
      canvas
      layout="page"
      title={shown ? t("request_numbered", { number: shown.number }) : t("request")}
      trailing={shown && own && <OwnerMenu request={shown} />}
      updatedAt={query.fulfilledTimeStamp}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton="detail">
        {(request) => (
          <>
            {own && request.status === "resolved" && <Verdict request={request} />}
            <RequestOverview request={request}>
              {isOpenStatus(request.status) && !isRequestEditable(request) && (
                <Fact icon={Lock} text={t("request_locked")} />
              )}
            </RequestOverview>
            <Timeline request={request} />
            <GroupedCard label={t("request_place")}>
              <MapStrip point={request} label={t("pin")} />
            </GroupedCard>
          </>
        )}
      </QueryView>
    </Screen>
  )
}

export default CivicRequestScreen
