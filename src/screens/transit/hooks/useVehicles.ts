import { BUS_REFRESH_INTERVAL, freshnessOf, type Vehicle } from "@meydan/contracts"
import { useIsFocused } from "@react-navigation/native"
import { usePolling } from "hooks/usePolling"
import { useRefetchOnReturn } from "hooks/useRefetchOnReturn"
import { useTown } from "hooks/useTown"
import { useEffect, useMemo } from "react"
import { transitApi, useVehiclesQuery } from "services/api/transit"
import { useBusClock } from "./useBusClock"

const NONE: Vehicle[] = []

export type Bus = Vehicle & { stale: boolean }

type Vehicles = { buses: Bus[]; answeredAt?: number }

/** The buses to draw, polled while the screen shows. With the feed down, they grey and then go. */
export const useVehicles = (): Vehicles => {
  const now = useBusClock()
  const query = useVehiclesQuery(undefined, {
    ...usePolling(BUS_REFRESH_INTERVAL),
    skip: !useTown().busFeed,
    selectFromResult: ({ data = NONE, fulfilledTimeStamp, isUninitialized }) => ({
      vehicles: data,
      answeredAt: fulfilledTimeStamp,
      isUninitialized,
    }),
  })
  useRefetchOnReturn(query)
  const { vehicles, answeredAt } = query

  // As one string, so that the list is rebuilt when a bus changes state, and not at every tick.
  const states = vehicles.map(({ timestamp }) => freshnessOf(timestamp, now)).join()
  const buses = useMemo(() => {
    const state = states.split(",")
    return vehicles
      .map((vehicle, index) => ({ ...vehicle, stale: state[index] === "stale" }))
      .filter((_, index) => state[index] !== "gone")
  }, [vehicles, states])

  return { buses, answeredAt }
}

/** A bus can glide only once it has two positions, so a new map does not wait long for the second. */
export const useEarlySecondPoll = (): void => {
  const { busFeed } = useTown()
  const wanted = useIsFocused() && busFeed
  const poll = transitApi.usePrefetch("vehicles", { force: true })
  useEffect(() => {
    if (!wanted) return
    const timer = setTimeout(() => void poll(), BUS_REFRESH_INTERVAL / 3)
    return () => clearTimeout(timer)
  }, [wanted, poll])
}

/** How the last poll for buses went. It does not re-render its component as they move. */
export const useLastPoll = (): { failed: boolean; empty: boolean } =>
  transitApi.endpoints.vehicles.useQueryState(undefined, {
    selectFromResult: ({ data, error }) => ({
      failed: error !== undefined,
      empty: data?.length === 0,
    }),
  })
