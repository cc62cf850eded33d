import {
  type Itinerary,
  type Language,
  type RoutePlan,
  routingErrors,
  type TravelMode,
} from "@meydan/contracts"
import { api } from "./base"

/** `from` and `to` are `lat,lng`. `language` keys the cache, since the steps are written in it. */
type RouteOptionsRequest = { from: string; to: string; language: Language }

export type RouteOptions = {
  /** Quickest first. */
  itineraries: Itinerary[]
  /** The server's explanation, when it found no bus. */
  noBusMessage?: string
}

const toItineraries = (plans: RoutePlan[]): Itinerary[] =>
  plans
    .flatMap(({ alternatives, ...itinerary }) => [itinerary, ...alternatives])
    .sort((a, b) => a.durationSeconds - b.durationSeconds)

const routingApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRouteOptions: build.query<RouteOptions, RouteOptionsRequest>({
      queryFn: async ({ from, to }, _api, _options, baseQuery) => {
        const fetchPlan = async (
          mode: TravelMode,
        ): Promise<Awaited<ReturnType<typeof baseQuery>>> =>
          baseQuery({ url: "/route", params: { from, to, mode } })

        const [walk, bus] = await Promise.all([fetchPlan("walk"), fetchPlan("bus")])
        if (walk.error) return { error: walk.error }
        if (bus.error && !(bus.error.code in routingErrors)) return { error: bus.error }
        const plans = (bus.error ? [walk.data] : [walk.data, bus.data]) as RoutePlan[]
        return { data: { itineraries: toItineraries(plans), noBusMessage: bus.error?.message } }
      },
    }),
  }),
})

export const { useGetRouteOptionsQuery } = routingApi
