import type { RoutePlan } from "@meydan/contracts"
import { buildItinerary, type RouteRequest } from "../itinerary.ts"
import type { StreetNetwork } from "../streets/model.ts"
import { buildWalkLeg } from "./leg.ts"

export const planWalkRoute = (streets: StreetNetwork, request: RouteRequest): RoutePlan => {
  const { from, to, startTime, language } = request
  const leg = buildWalkLeg(streets, from, to, language)
  const seconds = leg.steps.reduce((sum, { durationSeconds }) => sum + durationSeconds, 0)
  const itinerary = buildItinerary(request, {
    mode: "walk",
    legs: [leg],
    departureTime: startTime,
    arrivalTime: startTime + seconds,
  })
  return { ...itinerary, alternatives: [] }
}
