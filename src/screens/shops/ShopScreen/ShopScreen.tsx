import ShopDrawing from "assets/images/shop.svg"
import Button from "components/Button/Button"
import LargePicture from "components/LargePicture/LargePicture"
import PhotoScreen from "components/PhotoScreen/PhotoScreen"
import QueryScreen from "components/QueryScreen/QueryScreen"
import Navigation from "lucide-react-native/icons/navigation"
import type { ScreenProps } from "navigation/types"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import ShopFacts from "screens/shops/components/ShopFacts"
import { useShopQuery } from "services/api/shops"
import ShopCampaigns from "./components/ShopCampaigns"

const ShopScreen = ({ navigation, route }: ScreenProps<"Shop">): ReactElement => {
  const { t } = useTranslation()
  const query = useShopQuery(route.params.id)
  const name = query.currentData?.name ?? t("shops_unnamed")
  const point = query.currentData?.point

  const directions = point && (
    <Button
      large
      icon={Navigation}
      label={t("directions")}
      onPress={() => navigation.navigate("RoutePlanner", { to: `${point.lat},${point.lng}`, name })}
    />
  )

  return (
    <QueryScreen title={name} query={query}>
      {(shop) => (
        <PhotoScreen
          title={name}
          picture={<LargePicture mediaId={shop.pictureId} fallback={ShopDrawing} />}
          updatedAt={query.fulfilledTimeStamp}
          footer={directions}
        >
          <ShopFacts shop={shop} />
          <ShopCampaigns shopId={shop.id} />
        </PhotoScreen>
      )}
    </QueryScreen>
  )
}

export default ShopScreen
