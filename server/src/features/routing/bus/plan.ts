import { HOUR, type Itinerary, type RoutePlan, SECOND, type TownTime } from "@meydan/contracts"
import { AppError } from "../../../core/errors.ts"
import { serviceDaysBetween } from "../../timetable/index.ts"
import { buildItinerary, type Leg, type RouteRequest } from "../itinerary.ts"
import {
  getWalkingSeconds,
  MAX_STOP_WALK_METRES,
  SEARCH_WINDOW_HOURS,
  SHORT_WALK_METRES,
  SHORT_WALK_TIME_FACTOR,
} from "../rules.ts"
import type { StreetNetwork } from "../streets/model.ts"
import { isAdjacent, measureWalks } from "../walk/distances.ts"
import { buildWalkLeg } from "../walk/leg.ts"
import { type SnappedPoint, snapPoint } from "../walk/snap.ts"
import { buildRideLeg, getRideEnds } from "./leg.ts"
import type { TransitNetwork } from "./network.ts"
import { findJourneys, type Journey, type JourneyQuery } from "./search.ts"

const toItinerary = (
  streets: StreetNetwork,
  request: RouteRequest,
  journey: Journey,
): Itinerary => {
  const { language } = request
  const buildWalk = (from: SnappedPoint, to: SnappedPoint): Leg[] =>
    isAdjacent(from, to) ? [] : [buildWalkLeg(streets, from, to, language)]

  const legs: Leg[] = []
  let position = request.from
  for (const ride of journey.rides) {
    const { board, alight } = getRideEnds(ride)
    legs.push(...buildWalk(position, snapPoint(streets, board.stop)), buildRideLeg(ride, language))
    position = snapPoint(streets, alight.stop)
  }
  legs.push(...buildWalk(position, request.to))

  const { departureTime, arrivalTime } = journey
  return buildItinerary(request, { mode: "bus", legs, departureTime, arrivalTime })
}

/** Returns `Infinity` for a walk too long to affect the bus search. */
const measureDirectWalk = (streets: StreetNetwork, { from, to }: RouteRequest): number =>
  measureWalks(streets.graph, from, [to], 2 * MAX_STOP_WALK_METRES)[0]?.metres ?? Infinity

export const buildJourneyQuery = (
  { timetable, streets, transfers, findStopWalks }: TransitNetwork,
  townTime: TownTime,
  request: RouteRequest,
): JourneyQuery => {
  const { from, to, startTime } = request
  const directMetres = measureDirectWalk(streets, request)
  // The walks to and from the bus must not add up to more than the direct walk.
  const maxWalkMetres = Math.min(MAX_STOP_WALK_METRES, directMetres / 2)
  const windowSeconds =
    directMetres <= SHORT_WALK_METRES
      ? getWalkingSeconds(directMetres) * SHORT_WALK_TIME_FACTOR
      : (SEARCH_WINDOW_HOURS * HOUR) / SECOND
  const deadline = startTime + windowSeconds
  return {
    timetable,
    serviceDays: serviceDaysBetween(timetable, townTime, startTime * SECOND, deadline * SECOND),
    accessWalks: findStopWalks(from, maxWalkMetres),
    egressWalks: findStopWalks(to, maxWalkMetres),
    transfers,
    startTime,
    deadline,
  }
}

const explainNoJourney = (
  { timetable, streets, findStopWalks }: TransitNetwork,
  townTime: TownTime,
  request: RouteRequest,
): AppError => {
  const { from, to, startTime } = request
  const { lastDay } = timetable
  if (!lastDay || lastDay < townTime.dayOf(startTime * SECOND)) return new AppError("no_timetable")
  if (measureDirectWalk(streets, request) <= SHORT_WALK_METRES) {
    return new AppError("too_close_for_bus")
  }
  if ([from, to].some((point) => findStopWalks(point, MAX_STOP_WALK_METRES).length === 0)) {
    return new AppError("no_stop_nearby")
  }
  return new AppError("no_bus_route", { hours: SEARCH_WINDOW_HOURS })
}

export const planBusRoute = (
  network: TransitNetwork,
  townTime: TownTime,
  request: RouteRequest,
): RoutePlan => {
  const journeys = findJourneys(buildJourneyQuery(network, townTime, request))
  const [earliest, ...alternatives] = journeys.map((journey) =>
    toItinerary(network.streets, request, journey),
  )
  if (!earliest) throw explainNoJourney(network, townTime, request)
  return { ...earliest, alternatives }
}
