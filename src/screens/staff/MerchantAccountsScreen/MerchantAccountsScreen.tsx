import EmptyState from "components/EmptyState/EmptyState"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import Store from "lucide-react-native/icons/store"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useMerchantAccountsQuery } from "services/api/staff"
import GrantForm from "./components/GrantForm"
import MerchantRow from "./components/MerchantRow"

const MerchantAccountsScreen = (): ReactElement => {
  const { t } = useTranslation()
  const query = useMerchantAccountsQuery()
  return (
    <Screen title={t("staff_menu_merchants")} updatedAt={query.fulfilledTimeStamp}>
      <GrantForm />
      <QueryView query={query}>
        {(merchants) =>
          merchants.length > 0 ? (
            merchants.map((merchant) => <MerchantRow key={merchant.id} merchant={merchant} />)
          ) : (
            <EmptyState
              icon={Store}
              title={t("staff_merchants_empty_title")}
              text={t("staff_merchants_empty")}
            />
          )
        }
      </QueryView>
    </Screen>
  )
}

export default MerchantAccountsScreen
