import QueryScreen from "components/QueryScreen/QueryScreen"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useOwnShopQuery } from "services/api/merchant"
import ShopForm from "./components/ShopForm"

const ShopEditorScreen = (): ReactElement => {
  const { t } = useTranslation()
  return (
    <QueryScreen title={t("merchant_page")} query={useOwnShopQuery()}>
      {(shop) => <ShopForm shop={shop} />}
    </QueryScreen>
  )
}

export default ShopEditorScreen
