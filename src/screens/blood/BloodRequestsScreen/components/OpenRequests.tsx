import { SECOND } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import ItemList from "components/ItemList/ItemList"
import Notice from "components/Notice/Notice"
import QueryView from "components/QueryView/QueryView"
import { useUser } from "hooks/useUser"
import BellRing from "lucide-react-native/icons/bell-ring"
import Droplet from "lucide-react-native/icons/droplet"
import HeartHandshake from "lucide-react-native/icons/heart-handshake"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { matchesUser } from "screens/blood/groups"
import { useOpenRequests } from "screens/blood/useOpenRequests"
import OpenRequestCard from "./OpenRequestCard"
import OwnPendingRequests from "./OwnPendingRequests"

const OpenRequests = ({ onlyMatching }: { onlyMatching: boolean }): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const user = useUser()
  const query = useOpenRequests(20 * SECOND)
  const optInAction = {
    label: t("blood_join"),
    onPress: () => navigation.navigate("DonorSettings"),
  }
  const hasAlertsEnabled = Boolean(user?.bloodGroup && user.bloodAlerts)

  const empty =
    onlyMatching && !user?.bloodGroup ? (
      <EmptyState icon={Droplet} title={t("blood_no_group")} text={t("blood_no_group_hint")}>
        <Button {...optInAction} />
      </EmptyState>
    ) : (
      <EmptyState
        icon={HeartHandshake}
        title={t(onlyMatching ? "blood_none_matching" : "blood_none")}
        text={t(hasAlertsEnabled ? "blood_none_hint" : "blood_join_hint")}
      >
        {!hasAlertsEnabled && <Button {...optInAction} />}
      </EmptyState>
    )

  return (
    <QueryView query={query} skeleton="cards">
      {(requests) => (
        <ItemList
          cards
          items={onlyMatching ? requests.filter((request) => matchesUser(request, user)) : requests}
          renderItem={(request) => <OpenRequestCard request={request} />}
          header={user && !onlyMatching ? <OwnPendingRequests /> : undefined}
          empty={empty}
          footer={
            hasAlertsEnabled ? undefined : (
              <Notice
                icon={BellRing}
                text={t("blood_join_hint")}
                action={optInAction}
                className="mx-4 my-2"
              />
            )
          }
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  )
}

export default OpenRequests
