import { bearingBetween, type Language, type Point, type RouteStep } from "@meydan/contracts"
import { pointAlong } from "../../timetable/index.ts"
import { encodePolyline } from "../geometry.ts"
import { INSTRUCTIONS } from "../instructions.ts"
import type { Leg } from "../itinerary.ts"
import { getFerrySeconds, getWalkingSeconds } from "../rules.ts"
import type { StreetNetwork } from "../streets/model.ts"
import { estimateWalkMetres, getStreetEnds } from "./distances.ts"
import { findStreetPath } from "./path.ts"
import { type Section, splitIntoSections } from "./sections.ts"
import { isOffStreet, type Snap, type SnappedPoint } from "./snap.ts"

const buildStreetStep = (section: Section, language: Language): RouteStep => {
  const { name, kind, turn, bearing, points, metres } = section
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
    estimated: false,
    instruction: turn
      ? instructions.formatTurn(turn, street)
      : instructions.formatDeparture(bearing, street),
    durationSeconds: getWalkingSeconds(metres),
    ...geometry,
  }
}

const buildEstimateStep = (
  from: Point,
  to: Point,
  metres: number,
  language: Language,
): RouteStep => ({
  kind: "walk",
  turn: null,
  streetName: null,
  estimated: true,
  instruction: INSTRUCTIONS[language].formatEstimate(bearingBetween(from, to)),
  distanceMetres: Math.round(metres),
  durationSeconds: getWalkingSeconds(metres),
  polyline: encodePolyline([from, to]),
})

const getStreetPoint = ({ edge, alongMetres }: Snap): Point => pointAlong(edge.shape, alongMetres)

/** Walks along the streets as far as they reach, and in a straight line elsewhere. */
export const buildWalkLeg = (
  streets: StreetNetwork,
  from: SnappedPoint,
  to: SnappedPoint,
  language: Language,
): Leg => {
  const ends = getStreetEnds(from, to)
  if (!ends) {
    const step = buildEstimateStep(from.point, to.point, estimateWalkMetres(from, to), language)
    return { steps: [step], points: [from.point, to.point], attribution: null }
  }

  const { entry, exit } = ends
  const sections = splitIntoSections(findStreetPath(streets.graph, entry, exit))
  const points = [from.point, ...sections.flatMap((section) => section.points), to.point]

  // A short gap between an end and its street belongs to that street's step.
  const [first, last] = [sections[0], sections.at(-1)]
  if (first && !isOffStreet(entry)) {
    first.points.unshift(from.point)
    first.metres += entry.offsetMetres
  }
  if (last && !isOffStreet(exit)) {
    last.points.push(to.point)
    last.metres += exit.offsetMetres
  }

  const steps = sections.map((section) => buildStreetStep(section, language))
  if (isOffStreet(entry)) {
    steps.unshift(
      buildEstimateStep(from.point, getStreetPoint(entry), entry.offsetMetres, language),
    )
  }
  if (isOffStreet(exit)) {
    steps.push(buildEstimateStep(getStreetPoint(exit), to.point, exit.offsetMetres, language))
  }
  return { steps, points, attribution: streets.attribution }
}
