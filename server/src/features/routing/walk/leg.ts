import { bearingBetween, type Language, type RouteStep } from "@meydan/contracts"
import { encodePolyline } from "../geometry.ts"
import { INSTRUCTIONS } from "../instructions.ts"
import type { Leg } from "../itinerary.ts"
import { getFerrySeconds, getWalkingSeconds } from "../rules.ts"
import type { StreetNetwork } from "../streets/model.ts"
import { estimateWalkMetres, isAdjacent } from "./distances.ts"
import { findStreetPath } from "./path.ts"
import { getInitialBearing, type Section, splitIntoSections } from "./sections.ts"
import type { SnappedPoint } from "./snap.ts"

const toStep = (section: Section, language: Language): RouteStep => {
  const { name, kind, turn, points, metres } = section
  const instructions = INSTRUCTIONS[language]
  const geometry = { distanceMetres: Math.round(metres), polyline: encodePolyline(points) }
  if (kind === "ferry") {
    const instruction = instructions.formatFerry(name)
    return { kind, instruction, durationSeconds: getFerrySeconds(metres), ...geometry }
  }
  const street = name || instructions.unnamedStreets[kind]
  return {
    kind: "walk",
    turn,
    streetName: name || null,
    instruction: turn
      ? instructions.formatTurn(turn, street)
      : // The first point is off the street, so it does not count towards the bearing.
        instructions.formatDeparture(getInitialBearing(points.slice(1)), street),
    durationSeconds: getWalkingSeconds(metres),
    ...geometry,
  }
}

const buildStraightLeg = (from: SnappedPoint, to: SnappedPoint, language: Language): Leg => {
  const points = [from.point, to.point]
  const metres = estimateWalkMetres(from, to)
  const step: RouteStep = {
    kind: "walk",
    turn: null,
    streetName: null,
    instruction: INSTRUCTIONS[language].formatEstimate(bearingBetween(from.point, to.point)),
    distanceMetres: Math.round(metres),
    durationSeconds: getWalkingSeconds(metres),
    polyline: encodePolyline(points),
  }
  return { steps: [step], points, estimated: true, attribution: null }
}

/** Walks along the streets, or in a straight line when either end is far from them. */
export const buildWalkLeg = (
  streets: StreetNetwork,
  from: SnappedPoint,
  to: SnappedPoint,
  language: Language,
): Leg => {
  if (!from.snap || !to.snap || isAdjacent(from, to)) return buildStraightLeg(from, to, language)

  const sections = splitIntoSections(findStreetPath(streets.graph, from.snap, to.snap))
  const [first, last] = [sections[0], sections.at(-1)]
  if (!first || !last) throw new Error(`Street network ${streets.version} is not connected`)
  first.points.unshift(from.point)
  first.metres += from.snap.offsetMetres
  last.points.push(to.point)
  last.metres += to.snap.offsetMetres

  return {
    steps: sections.map((section) => toStep(section, language)),
    points: sections.flatMap(({ points }) => points),
    estimated: false,
    attribution: streets.attribution,
  }
}
