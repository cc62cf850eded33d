import { metresBetween, type PlaceContent } from "@meydan/contracts"
import Fact from "components/Fact/Fact"
import { useFormat } from "hooks/useFormat"
import { useAppSelector } from "hooks/useStore"
import MapPin from "lucide-react-native/icons/map-pin"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { PLACE_LOOKS } from "screens/guide/categories"

/** A place's category and, if the user's position is known, how far it is. */
const PlaceFacts = ({ place }: { place: PlaceContent }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const here = useAppSelector((state) => state.position.point)
  return (
    <View className="max-w-full flex-row flex-wrap gap-x-3">
      <Fact icon={PLACE_LOOKS[place.category].icon} text={t(`guide_category_${place.category}`)} />
      {here && <Fact icon={MapPin} text={format.distance(metresBetween(here, place))} />}
    </View>
  )
}

export default PlaceFacts
