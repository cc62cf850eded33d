import GroupedCard from "components/GroupedCard/GroupedCard"
import { useBusStops } from "hooks/useBusNetwork"
import { usePosition } from "hooks/usePosition"
import { useTown } from "hooks/useTown"
import { type ReactElement, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { boardingStops, subjectsOf } from "utils/transit/stops"
import { nearestTo } from "utils/transit/geography"
import { useBusStatus } from "../hooks/useBusStatus"
import { useFavouriteStops } from "../hooks/useFavouriteStops"
import { useOpenBusMap } from "../hooks/useOpenBusMap"
import ServiceNotices from "./ServiceNotices"
import StopSummaries from "./StopSummaries"

/** Home's next buses: at the saved stops, or else the nearest, or else the one in the town centre. */
const FavouriteStops = (): ReactElement | null => {
  const { t } = useTranslation()
  const openMap = useOpenBusMap()
  const { centre } = useTown()
  const { point, permission } = usePosition()
  const favourites = useFavouriteStops()
  const all = useBusStops().currentData
  // The status tells of a town's first import, which must be heard while there is nothing to show.
  useBusStatus()

  const { stops, title } = useMemo(() => {
    if (favourites.length > 0) return { stops: favourites, title: "bus_favourites" as const }
    const choices = permission === null ? [] : boardingStops(all ?? [])
    const nearest = point ? nearestTo(point, choices, 1) : []
    return nearest.length > 0
      ? { stops: nearest, title: "bus_nearest_stop" as const }
      : { stops: nearestTo(centre, choices, 1), title: "bus_central_stop" as const }
  }, [favourites, all, point, permission, centre])
  if (stops.length === 0) return null

  return (
    <View className="gap-2 px-4">
      <GroupedCard flush label={t(title)} action={{ label: t("map"), onPress: () => openMap({}) }}>
        <StopSummaries stops={stops} onOpen={(stopId) => openMap({ stopId })} />
      </GroupedCard>
      <ServiceNotices {...subjectsOf(stops)} />
    </View>
  )
}

export default FavouriteStops
