import { CHECK_IN_POINTS, type TrailPlace } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText/AppText"
import RecordRow from "components/RecordRow/RecordRow"
import RowPicture from "components/RowPicture/RowPicture"
import { useFormat } from "hooks/useFormat"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { PLACE_LOOKS } from "screens/guide/categories"
import VisitedPill from "screens/guide/components/VisitedPill"
import { colors } from "theme"

const TrailPlaces = ({ places }: { places: TrailPlace[] }): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const navigation = useNavigation()
  return (
    <View className="-mx-4">
      <AppText variant="secondary" tone="muted" className="px-4">
        {t("tasks_trail_hint", { points: CHECK_IN_POINTS })}
      </AppText>
      {places.map(({ id, name, nameEn, category, photoIds, visited }) => (
        <RecordRow
          key={id}
          title={format.content(name, nameEn)}
          lines={[!visited && t(`guide_category_${category}`)]}
          leading={<RowPicture mediaId={photoIds[0]} fallback={PLACE_LOOKS[category].drawing} />}
          trailing={<ChevronRight size={18} color={colors.muted} />}
          onPress={() => navigation.navigate("Place", { id })}
        >
          {visited && <VisitedPill />}
        </RecordRow>
      ))}
    </View>
  )
}

export default TrailPlaces
