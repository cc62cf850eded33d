import type { Language } from "@meydan/contracts"
import type { PatternStop } from "../../timetable/index.ts"
import { encodePolyline, sliceShape } from "../geometry.ts"
import { INSTRUCTIONS } from "../instructions.ts"
import { formatEpochSeconds, type Leg } from "../itinerary.ts"
import type { Ride } from "./search.ts"

export const getRideEnds = (ride: Ride): { board: PatternStop; alight: PatternStop } => {
  const { pattern, boardIndex, alightIndex } = ride
  const [board, alight] = [pattern.stops[boardIndex], pattern.stops[alightIndex]]
  if (board && alight) return { board, alight }
  throw new RangeError(
    `Pattern ${pattern.id} lacks boardIndex=${boardIndex} or alightIndex=${alightIndex}`,
  )
}

export const buildRideLeg = (ride: Ride, language: Language): Leg => {
  const { line, headsign, shape } = ride.pattern
  const { board, alight } = getRideEnds(ride)
  const instructions = INSTRUCTIONS[language]
  const points = [board.stop, ...sliceShape(shape, board.along, alight.along), alight.stop]
  return {
    points,
    attribution: null,
    steps: [
      {
        kind: "board",
        instruction: instructions.formatBoarding(board.stop.name, line.name, headsign),
        stopId: board.stop.id,
        stopName: board.stop.name,
        time: formatEpochSeconds(ride.boardTime),
        lineId: line.id,
        line,
        headsign,
        stopCount: ride.alightIndex - ride.boardIndex,
        distanceMetres: Math.round(alight.along - board.along),
        durationSeconds: ride.alightTime - ride.boardTime,
        polyline: encodePolyline(points),
      },
      {
        kind: "alight",
        instruction: instructions.formatAlighting(alight.stop.name),
        stopId: alight.stop.id,
        stopName: alight.stop.name,
        time: formatEpochSeconds(ride.alightTime),
        lineId: line.id,
        line,
        distanceMetres: 0,
        durationSeconds: 0,
        polyline: encodePolyline([alight.stop]),
      },
    ],
  }
}
