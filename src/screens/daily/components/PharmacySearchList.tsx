import { matchesSearch, type Pharmacy } from "@meydan/contracts"
import { useNavigation } from "@react-navigation/native"
import Button from "components/Button/Button"
import EmptyState from "components/EmptyState/EmptyState"
import ItemList from "components/ItemList/ItemList"
import QueryView from "components/QueryView/QueryView"
import SearchPill from "components/SearchPill/SearchPill"
import Pill from "lucide-react-native/icons/pill"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useGetPharmaciesQuery } from "services/api/pharmacies"

type Props = {
  renderItem: (pharmacy: Pharmacy) => ReactElement
  /** Adds "New pharmacy" to the empty state, for a screen whose footer lacks it. */
  showCreateButton?: boolean
}

/** Every pharmacy, under a search field. Staff only. */
const PharmacySearchList = ({ renderItem, showCreateButton = false }: Props): ReactElement => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const query = useGetPharmaciesQuery()
  const [searchText, setSearchText] = useState("")
  const emptyReason = searchText.trim() === "" ? "directory_empty" : "search_empty"

  return (
    <>
      <View className="px-4 pb-2 pt-3">
        <SearchPill hint={t("pharmacy_search")} value={searchText} onChange={setSearchText} />
      </View>
      <QueryView query={query}>
        {(pharmacies) => (
          <ItemList
            items={pharmacies.filter(({ name, address }) =>
              matchesSearch(`${name} ${address ?? ""}`, searchText),
            )}
            renderItem={renderItem}
            empty={
              <EmptyState
                icon={Pill}
                title={t(`pharmacy_${emptyReason}_title`)}
                text={t(`pharmacy_${emptyReason}_hint`)}
              >
                {showCreateButton && (
                  <Button
                    writes
                    kind="secondary"
                    label={t("pharmacy_new")}
                    onPress={() => navigation.navigate("PharmacyEditor")}
                  />
                )}
              </EmptyState>
            }
            onRefresh={query.refetch}
          />
        )}
      </QueryView>
    </>
  )
}

export default PharmacySearchList
