import { HOUR, type Itinerary, type RoutePlan, SECOND, type TownTime } from "@meydan/contracts"
import { AppError } from "../../../core/errors.ts"
import { serviceDaysBetween } from "../../timetable/index.ts"
import { buildItinerary, type Leg, type RouteRequest } from "../itinerary.ts"
import { MAX_STOP_WALK_METRES, MIN_BUS_JOURNEY_METRES, SEARCH_WINDOW_HOURS } from "../rules.ts"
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

/** Throws `too_close_for_bus` when the direct walk is shorter than `MIN_BUS_JOURNEY_METRES`. */
export const buildJourneyQuery = (
  { timetable, streets, transfers, findStopWalks }: TransitNetwork,
  townTime: TownTime,
  { from, to, startTime }: RouteRequest,
): JourneyQuery => {
  const [directWalk] = measureWalks(streets.graph, from, [to], 2 * MAX_STOP_WALK_METRES)
  if (directWalk && directWalk.metres < MIN_BUS_JOURNEY_METRES) {
    throw new AppError("too_close_for_bus")
  }
  // The walks to and from the bus must not add up to more than the direct walk.
  const maxWalkMetres = directWalk ? directWalk.metres / 2 : MAX_STOP_WALK_METRES
  const deadline = startTime + (SEARCH_WINDOW_HOURS * HOUR) / SECOND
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

const explainNoJourney = (query: JourneyQuery, townTime: TownTime): AppError => {
  const { timetable, accessWalks, egressWalks, startTime } = query
  const { lastDay } = timetable
  if (!lastDay || lastDay < townTime.dayOf(startTime * SECOND)) return new AppError("no_timetable")
  if (accessWalks.length === 0 || egressWalks.length === 0) return new AppError("no_stop_nearby")
  return new AppError("no_bus_route", { hours: SEARCH_WINDOW_HOURS })
}

export const planBusRoute = (
  network: TransitNetwork,
  townTime: TownTime,
  request: RouteRequest,
): RoutePlan => {
  const query = buildJourneyQuery(network, townTime, request)
  const [earliest, ...alternatives] = findJourneys(query).map((journey) =>
    toItinerary(network.streets, request, journey),
  )
  if (!earliest) throw explainNoJourney(query, townTime)
  return { ...earliest, alternatives }
}
