import type { QueryState } from "components/QueryView/QueryView"
import { useBusStops } from "hooks/useBusNetwork"
import { useFormat } from "hooks/useFormat"
import Signpost from "lucide-react-native/icons/signpost"
import { useMemo } from "react"
import { useTranslation } from "react-i18next"
import { PLACE_LOOKS } from "screens/guide/categories"
import { usePlaceSearch } from "screens/guide/usePlaceSearch"
import { useBusWords } from "screens/transit/hooks/useBusWords"
import type { Icon } from "types/icon"
import { searchOver } from "utils/transit/search"
import type { Waypoint } from "./waypoints"

type WaypointResult = Waypoint & { id: string; icon: Icon; caption: string }

type WaypointSearch = { query: QueryState<unknown>; results: WaypointResult[] }

/** Searches the cached guide places, then the stops. An empty `text` lists every place. */
export const useWaypointSearch = (text: string): WaypointSearch => {
  const { t } = useTranslation()
  const format = useFormat()
  const busWords = useBusWords()
  const { query, found: places } = usePlaceSearch({ q: text })
  const stops = useBusStops().currentData
  const searchStops = useMemo(() => searchOver(stops ?? [], ({ name }) => name), [stops])

  const placeResults = places.map((place) => ({
    id: `place ${place.id}`,
    point: place,
    name: format.content(place.name, place.nameEn),
    icon: PLACE_LOOKS[place.category].icon,
    caption: t(`guide_category_${place.category}`),
  }))
  const stopResults = (text ? searchStops(text) : []).map((stop) => ({
    id: `stop ${stop.id}`,
    point: stop,
    name: stop.name,
    icon: Signpost,
    caption: t("route_stop_caption", { side: busWords.side(stop) }),
  }))
  return { query, results: [...placeResults, ...stopResults] }
}
