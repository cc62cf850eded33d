import type { Stop } from "@meydan/contracts"
import { useBusStops } from "hooks/useBusNetwork"
import { useAppSelector } from "hooks/useStore"
import { useMemo } from "react"

/** In the order saved, leaving out any that a new timetable has dropped. */
export const useFavouriteStops = (): Stop[] => {
  const ids = useAppSelector((state) => state.rider.favouriteStopIds)
  const stops = useBusStops().currentData
  return useMemo(
    () => ids.flatMap((id) => stops?.find((stop) => stop.id === id) ?? []),
    [ids, stops],
  )
}
