import {
  type Itinerary,
  type Language,
  type Point,
  type RouteStep,
  SECOND,
  type TravelMode,
} from "@meydan/contracts"
import { encodePolyline } from "./geometry.ts"
import { INSTRUCTIONS } from "./instructions.ts"
import type { SnappedPoint } from "./walk/snap.ts"

/** `startTime` is in epoch seconds, as are all times inside the planner. */
export type RouteRequest = {
  from: SnappedPoint
  to: SnappedPoint
  startTime: number
  language: Language
}

/** One walk or one ride. */
export type Leg = Pick<Itinerary, "steps" | "attribution"> & { points: Point[] }

type ItineraryParts = { mode: TravelMode; legs: Leg[]; departureTime: number; arrivalTime: number }

export const formatEpochSeconds = (time: number): string => new Date(time * SECOND).toISOString()

export const buildItinerary = (
  { to, startTime, language }: RouteRequest,
  { mode, legs, departureTime, arrivalTime }: ItineraryParts,
): Itinerary => {
  const steps = legs.flatMap((leg) => leg.steps)
  const arrivalStep: RouteStep = {
    kind: "arrive",
    instruction: INSTRUCTIONS[language].arrival,
    distanceMetres: 0,
    durationSeconds: 0,
    polyline: encodePolyline([to.point]),
  }
  return {
    mode,
    durationSeconds: arrivalTime - startTime,
    departsAt: formatEpochSeconds(departureTime),
    arrivesAt: formatEpochSeconds(arrivalTime),
    distanceMetres: steps.reduce((sum, { distanceMetres }) => sum + distanceMetres, 0),
    polyline: encodePolyline(legs.flatMap(({ points }) => points)),
    steps: [...steps, arrivalStep],
    estimated: steps.some((step) => step.kind === "walk" && step.estimated),
    attribution: legs.find(({ attribution }) => attribution)?.attribution ?? null,
  }
}
