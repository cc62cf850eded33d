import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import MenuRow from "components/MenuRow/MenuRow"
import Notice from "components/Notice/Notice"
import Store from "lucide-react-native/icons/store"
import TicketPlus from "lucide-react-native/icons/ticket-plus"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useOwnShopQuery } from "services/api/merchant"

const BusinessMenu = (): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: shop } = useOwnShopQuery()

  return (
    <View>
      <AppText role="heading" variant="large" className="px-4 pb-2 pt-5">
        {shop?.name ?? t("merchant_your_business")}
      </AppText>
      {shop?.name === null && (
        <Notice tone="warning" text={t("merchant_page_missing")} className="mx-4 mb-2" />
      )}
      <MenuRow
        icon={Store}
        label={t("merchant_page")}
        onPress={() => navigation.navigate("ShopEditor")}
      />
      <MenuRow
        icon={TicketPlus}
        label={t("merchant_new")}
        onPress={() => navigation.navigate("CampaignEditor")}
      />
      <AppText role="heading" variant="header" className="px-4 pt-6">
        {t("merchant_campaigns")}
      </AppText>
    </View>
  )
}

export default BusinessMenu
