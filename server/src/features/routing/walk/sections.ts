import { bearingBetween, type Point, type Turn } from "@meydan/contracts"
import { measureShape, pointAlong } from "../../timetable/index.ts"
import { sliceShape } from "../geometry.ts"
import type { EdgeSpan, StreetKind } from "../streets/model.ts"

/** Anything shorter, such as a crossing or a staggered junction, gets no step of its own. */
const MIN_SECTION_METRES = 15

/** Bearings are taken over this distance, so that the shape of a kerb is not read as a turn. */
const BEARING_METRES = 20

/** The part of a walk that one step describes. `turn` is null on the first. */
export type Section = {
  name: string
  kind: StreetKind
  turn: Turn | null
  points: Point[]
  metres: number
}

export const getInitialBearing = (points: Point[]): number => {
  const shape = measureShape(points)
  return bearingBetween(pointAlong(shape, 0), pointAlong(shape, BEARING_METRES))
}

/** `degrees` is the change of bearing, clockwise, from -180 to 180. */
const classifyTurn = (degrees: number): Turn => {
  const angle = Math.abs(degrees)
  if (angle < 25) return "straight"
  if (angle < 55) return degrees > 0 ? "slight_right" : "slight_left"
  if (angle < 160) return degrees > 0 ? "right" : "left"
  return "u_turn"
}

const getTurn = (incoming: Point[], outgoing: Point[]): Turn => {
  const reverseBearing = getInitialBearing(incoming.toReversed())
  return classifyTurn(((getInitialBearing(outgoing) - reverseBearing + 360) % 360) - 180)
}

const isSameStreet = (a: Section, b: Section): boolean => {
  if (a.name !== b.name) return false
  return a.name === "" ? a.kind === b.kind : (a.kind === "ferry") === (b.kind === "ferry")
}

const isGentleTurn = (turn: Turn | null): boolean =>
  turn === "straight" || turn === "slight_left" || turn === "slight_right"

const isShort = ({ kind, metres }: Section): boolean =>
  kind !== "ferry" && metres < MIN_SECTION_METRES

const extendSection = (section: Section, { points, metres }: Section): void => {
  section.points.push(...points.slice(1))
  section.metres += metres
}

const toSection = ({ edge, startMetres, endMetres }: EdgeSpan): Section => ({
  name: edge.name,
  kind: edge.kind,
  turn: null,
  points: sliceShape(edge.shape, startMetres, endMetres),
  metres: Math.abs(endMetres - startMetres),
})

/** Sets each section's turn, and joins the sections that carry on along one street. */
const joinContinuations = (sections: Section[]): Section[] => {
  const joined: Section[] = []
  for (const section of sections) {
    const previous = joined.at(-1)
    const turn = previous ? getTurn(previous.points, section.points) : null
    if (previous && isSameStreet(previous, section) && isGentleTurn(turn)) {
      extendSection(previous, section)
    } else {
      joined.push({ ...section, turn })
    }
  }
  return joined
}

/** Adds each short section to the one before it. A short first section takes the next one's name. */
const absorbShortSections = (sections: Section[]): Section[] => {
  const kept: Section[] = []
  for (const section of sections) {
    const previous = kept.at(-1)
    if (previous && isShort(previous)) {
      extendSection(previous, section)
      previous.name = section.name
      previous.kind = section.kind
    } else if (previous && isShort(section)) {
      extendSection(previous, section)
    } else {
      kept.push(section)
    }
  }
  return kept
}

/** Groups a path into sections: a new one starts at each turn and each change of street. */
export const splitIntoSections = (path: EdgeSpan[]): Section[] => {
  const streets = joinContinuations(path.map(toSection))
  return joinContinuations(absorbShortSections(streets))
}
