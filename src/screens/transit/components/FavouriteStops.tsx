import { DAY, SECOND, shiftDay, type Stop } from "@meydan/contracts"
import GroupedCard from "components/GroupedCard/GroupedCard"
import { useBusStops } from "hooks/useBusNetwork"
import { usePosition } from "hooks/usePosition"
import { useTown } from "hooks/useTown"
import { type ReactElement, useEffect, useMemo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { transitApi } from "services/api/transit"
import { nearestTo } from "utils/transit/geography"
import { boardingStops, subjectsOf } from "utils/transit/stops"
import { useToday } from "../hooks/useBusClock"
import { useBusStatus } from "../hooks/useBusStatus"
import { useFavouriteStops } from "../hooks/useFavouriteStops"
import { useOpenBusMap } from "../hooks/useOpenBusMap"
import ServiceNotices from "./ServiceNotices"
import StopSummaries from "./StopSummaries"

/** Caches each stop's timetables for today and tomorrow: the fallback for its arrivals when offline. */
const usePrefetchTimetables = (stops: Stop[]): void => {
  const day = useToday()
  const prefetchTimetable = transitApi.usePrefetch("stopTimetable", { ifOlderThan: DAY / SECOND })
  useEffect(() => {
    for (const stop of stops) {
      void prefetchTimetable({ stopId: stop.id, day })
      void prefetchTimetable({ stopId: stop.id, day: shiftDay(day, 1) })
    }
  }, [stops, day, prefetchTimetable])
}

/** Home's next buses: at the saved stops, or else the nearest, or else the one in the town centre. */
const FavouriteStops = (): ReactElement | null => {
  const { t } = useTranslation()
  const openMap = useOpenBusMap()
  const { centre } = useTown()
  const { point, permission } = usePosition()
  const favourites = useFavouriteStops()
  const allStops = useBusStops().currentData
  // Polls the status even while this renders null, so that the first timetable import is detected.
  useBusStatus()
  usePrefetchTimetables(favourites)

  const { stops, title } = useMemo(() => {
    if (favourites.length > 0) return { stops: favourites, title: "bus_favourites" as const }
    const candidates = permission === null ? [] : boardingStops(allStops ?? [])
    const nearest = point ? nearestTo(point, candidates, 1) : []
    return nearest.length > 0
      ? { stops: nearest, title: "bus_nearest_stop" as const }
      : { stops: nearestTo(centre, candidates, 1), title: "bus_central_stop" as const }
  }, [favourites, allStops, point, permission, centre])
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
