import type { PlaceCategory } from "@meydan/contracts"
import FilterChips from "components/FilterChips/FilterChips"
import QueryView from "components/QueryView/QueryView"
import Screen from "components/Screen/Screen"
import SearchPill from "components/SearchPill/SearchPill"
import Segments from "components/Segments/Segments"
import { usePosition } from "hooks/usePosition"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { placeCategoryOptions } from "screens/guide/categories"
import { usePlaceSearch } from "screens/guide/usePlaceSearch"
import GuideMap from "./components/GuideMap"
import PlaceList from "./components/PlaceList"
import { nearestFirst } from "./nearestFirst"

const VIEWS = ["list", "map"] as const

const GuideScreen = (): ReactElement => {
  const { t } = useTranslation()
  const { point: here } = usePosition()
  const [q, setQ] = useState("")
  const [category, setCategory] = useState<PlaceCategory>()
  const [view, setView] = useState<(typeof VIEWS)[number]>("list")
  const { query, found } = usePlaceSearch({ q, category })
  const searching = q.trim() !== ""
  const narrowed = searching || category !== undefined

  return (
    <Screen
      layout="fixed"
      centre={<SearchPill hint={t("guide_search")} value={q} onChange={setQ} />}
      updatedAt={query.fulfilledTimeStamp}
    >
      <FilterChips
        label={t("guide_category")}
        options={[{ value: undefined, label: t("all") }, ...placeCategoryOptions(t)]}
        value={category}
        onChange={setCategory}
      />
      <View className="px-4 pb-2">
        <Segments
          label={t("guide_view")}
          options={VIEWS.map((value) => ({ value, label: t(value) }))}
          value={view}
          onChange={setView}
        />
      </View>
      <QueryView query={query} skeleton="cards">
        {() =>
          view === "map" && found.length > 0 ? (
            <GuideMap places={found} narrowed={narrowed} here={here} />
          ) : (
            <PlaceList
              key={`${category} ${searching}`}
              places={here && !searching ? nearestFirst(found, here) : found}
              narrowed={narrowed}
              onRefresh={query.refetch}
            />
          )
        }
      </QueryView>
    </Screen>
  )
}

export default GuideScreen
