import {
  epochOf,
  type Language,
  metresBetween,
  type RoutePlan,
  type RouteQuery,
  SECOND,
} from "@meydan/contracts"
import type { BaseDeps } from "../../core/deps.ts"
import { AppError } from "../../core/errors.ts"
import { currentTimetable } from "../timetable/index.ts"
import { getTransitNetwork } from "./bus/network.ts"
import { planBusRoute } from "./bus/plan.ts"
import type { RouteRequest } from "./itinerary.ts"
import { MAX_STOP_WALK_METRES, TOWN_RADIUS_METRES } from "./rules.ts"
import type { StreetNetwork } from "./streets/model.ts"
import { streetStore } from "./streets/store.ts"
import { planWalkRoute } from "./walk/plan.ts"
import { type SnappedPoint, snapPoint } from "./walk/snap.ts"

const isInTown = (deps: BaseDeps, { point, snap }: SnappedPoint): boolean => {
  if (snap || metresBetween(point, deps.town.centre) <= TOWN_RADIUS_METRES) return true
  const stops = [...currentTimetable(deps).stops.values()]
  return stops.some((stop) => metresBetween(point, stop) <= MAX_STOP_WALK_METRES)
}

export const planRoute = async (
  deps: BaseDeps,
  query: RouteQuery,
  language: Language,
): Promise<RoutePlan> => {
  const buildRequest = (streets: StreetNetwork): RouteRequest => {
    const from = snapPoint(streets, query.from)
    const to = snapPoint(streets, query.to)
    const details = { town: deps.town.name }
    if (!isInTown(deps, from)) throw new AppError("start_outside_town", details)
    if (!isInTown(deps, to)) throw new AppError("destination_outside_town", details)
    const startTime = Math.floor(epochOf(query.at ?? deps.clock.now()) / SECOND)
    return { from, to, startTime, language }
  }

  if (query.mode === "walk") {
    const streets = streetStore.getCurrent(deps)
    return planWalkRoute(streets, buildRequest(streets))
  }
  const network = await getTransitNetwork(deps)
  return planBusRoute(network, deps.town.time, buildRequest(network.streets))
}
