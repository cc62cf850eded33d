import EmptyState from "components/EmptyState/EmptyState"
import ItemList from "components/ItemList/ItemList"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import SearchPill from "components/SearchPill/SearchPill"
import LocateFixed from "lucide-react-native/icons/locate-fixed"
import MapPinned from "lucide-react-native/icons/map-pinned"
import SearchX from "lucide-react-native/icons/search-x"
import type { ScreenProps } from "navigation/types"
import { type ReactElement, useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"
import WaypointRow from "../components/WaypointRow"
import { useWaypointSearch } from "../useWaypointSearch"
import { toWaypointParams, type WaypointParams } from "../waypoints"

const WaypointSearchScreen = ({
  navigation,
  route,
}: ScreenProps<"WaypointSearch">): ReactElement => {
  const { t } = useTranslation()
  const { role } = route.params
  const [input, setInput] = useState("")
  const searchText = useDeferredValue(input.trim())
  const { query, results } = useWaypointSearch(searchText)

  const returnToPlanner = (params: WaypointParams): void =>
    navigation.popTo("RoutePlanner", params, { merge: true })

  const shortcuts = (
    <>
      {role === "start" && (
        <WaypointRow
          icon={LocateFixed}
          name={t("my_position")}
          onPress={() => returnToPlanner(toWaypointParams(role))}
        />
      )}
      <WaypointRow
        icon={MapPinned}
        name={t("route_choose_on_map")}
        onPress={() => returnToPlanner({ pick: role })}
      />
    </>
  )

  const empty = (
    <QueryView query={query}>
      {() => (
        <EmptyState
          icon={SearchX}
          title={t("route_no_results")}
          text={t("route_no_results_hint")}
        />
      )}
    </QueryView>
  )

  return (
    <Screen
      layout="fixed"
      updatedAt={query.fulfilledTimeStamp}
      centre={
        <SearchPill autoFocus hint={t(`route_search_${role}`)} value={input} onChange={setInput} />
      }
    >
      <ItemList
        // The key scrolls each new search back to its first result.
        key={searchText}
        items={results}
        header={searchText && results.length > 0 ? undefined : shortcuts}
        empty={empty}
        renderItem={({ point, name, icon, caption }) => (
          <WaypointRow
            icon={icon}
            name={name}
            caption={caption}
            onPress={() => returnToPlanner(toWaypointParams(role, point, name))}
          />
        )}
      />
    </Screen>
  )
}

export default WaypointSearchScreen
