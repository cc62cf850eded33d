import type { Shop } from "@meydan/contracts"
import Fact from "components/Fact/Fact"
import MapStrip from "components/MapStrip/MapStrip"
import Clock from "lucide-react-native/icons/clock"
import MapPin from "lucide-react-native/icons/map-pin"
import Store from "lucide-react-native/icons/store"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

const ShopFacts = ({ shop }: { shop: Shop }): ReactElement => {
  const { t } = useTranslation()
  const { category, address, openingHours, point } = shop
  return (
    <View className="gap-2">
      {category && <Fact icon={Store} text={t(`shops_category_${category}`)} />}
      <Fact icon={MapPin} text={address ?? t("shops_no_address")} />
      {openingHours ? <Fact icon={Clock} text={openingHours} /> : null}
      {point && <MapStrip point={point} label={shop.name ?? t("shops_unnamed")} />}
    </View>
  )
}

export default ShopFacts
