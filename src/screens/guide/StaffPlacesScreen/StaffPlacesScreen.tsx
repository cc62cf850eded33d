import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import ItemList from "components/ItemList/ItemList"
import QueryView from "components/QueryView/QueryView"
import RecordRow from "components/RecordRow/RecordRow"
import RowPicture from "components/RowPicture/RowPicture"
import Screen from "components/Screen/Screen"
import SearchPill from "components/SearchPill/SearchPill"
import { useFormat } from "hooks/useFormat"
import Landmark from "lucide-react-native/icons/landmark"
import Plus from "lucide-react-native/icons/plus"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { PLACE_LOOKS } from "screens/guide/categories"
import NoPlaceFound from "screens/guide/components/NoPlaceFound"
import { usePlaceSearch } from "screens/guide/usePlaceSearch"

const StaffPlacesScreen = ({ navigation }: ScreenProps<"StaffPlaces">): ReactElement => {
  const { t } = useTranslation()
  const format = useFormat()
  const [q, setQ] = useState("")
  const { query, found } = usePlaceSearch({ q })

  return (
    <Screen
      layout="fixed"
      centre={<SearchPill hint={t("guide_search")} value={q} onChange={setQ} />}
      updatedAt={query.fulfilledTimeStamp}
      footer={
        <Button
          large
          writes
          icon={Plus}
          label={t("guide_new")}
          onPress={() => navigation.navigate("PlaceEditor")}
        />
      }
    >
      <QueryView query={query}>
        {(all) => (
          <ItemList
            items={found}
            renderItem={({ id, name, nameEn, category, photoIds, descriptionEn }) => (
              <RecordRow
                title={format.content(name, nameEn)}
                lines={[t(`guide_category_${category}`), !descriptionEn && t("editor_no_english")]}
                leading={
                  <RowPicture mediaId={photoIds[0]} fallback={PLACE_LOOKS[category].drawing} />
                }
                onPress={() => navigation.navigate("PlaceEditor", { id })}
              />
            )}
            empty={
              all.length > 0 ? (
                <NoPlaceFound />
              ) : (
                <EmptyState
                  icon={Landmark}
                  title={t("guide_empty_title")}
                  text={t("guide_staff_empty_hint")}
                />
              )
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </Screen>
  )
}

export default StaffPlacesScreen
