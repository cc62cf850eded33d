import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import PagedList from "components/PagedList/PagedList"
import Screen from "components/Screen/Screen"
import Ticket from "lucide-react-native/icons/ticket"
import TicketCheck from "lucide-react-native/icons/ticket-check"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useOwnCampaignsInfiniteQuery } from "services/api/merchant"
import BusinessMenu from "./components/BusinessMenu"
import OwnCampaignRow from "./components/OwnCampaignRow"

const MerchantConsoleScreen = ({ navigation }: ScreenProps<"MerchantConsole">): ReactElement => {
  const { t } = useTranslation()
  const query = useOwnCampaignsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true })

  return (
    <Screen
      layout="fixed"
      title={t("merchant_title")}
      updatedAt={query.fulfilledTimeStamp}
      footer={
        <Button
          large
          icon={TicketCheck}
          label={t("merchant_counter")}
          onPress={() => navigation.navigate("Counter")}
        />
      }
    >
      <PagedList
        query={query}
        header={<BusinessMenu />}
        renderItem={(campaign) => <OwnCampaignRow campaign={campaign} />}
        empty={
          <EmptyState icon={Ticket} title={t("merchant_empty")} text={t("merchant_empty_hint")} />
        }
      />
    </Screen>
  )
}

export default MerchantConsoleScreen
