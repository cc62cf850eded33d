import { bearingBetween, type Point, type Turn } from "@meydan/contracts"
import { measureShape, pointAlong } from "../../timetable/index.ts"
import { sliceShape } from "../geometry.ts"
import type { EdgeSpan, StreetKind } from "../streets/model.ts"

/** Anything shorter, such as a crossing or a staggered junction, gets no step of its own. */
const MIN_SECTION_METRES = 15

/** Bearings are taken over this distance, so that the shape of a kerb is not read as a turn. */
const BEARING_METRES = 20

type Segment = { name: string; kind: StreetKind; points: Point[]; metres: number }

/** The part of a walk that one step describes. `turn` is null on the first. */
export type Section = Segment & { turn: Turn | null; bearing: number }

const getInitialBearing = (points: Point[]): number => {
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

const getTurn = (incoming: Segment, outgoing: Segment): Turn => {
  const reverseBearing = getInitialBearing(incoming.points.toReversed())
  return classifyTurn(((getInitialBearing(outgoing.points) - reverseBearing + 360) % 360) - 180)
}

const isSameStreet = (a: Segment, b: Segment): boolean => {
  if (a.name !== b.name) return false
  return a.name === "" ? a.kind === b.kind : (a.kind === "ferry") === (b.kind === "ferry")
}

const isContinuation = (previous: Segment, next: Segment): boolean =>
  isSameStreet(previous, next) &&
  ["straight", "slight_left", "slight_right"].includes(getTurn(previous, next))

const isShort = ({ kind, metres }: Segment): boolean =>
  kind !== "ferry" && metres < MIN_SECTION_METRES

const extendSegment = (segment: Segment, { points, metres }: Segment): void => {
  segment.points.push(...points.slice(1))
  segment.metres += metres
}

const toSegment = ({ edge, startMetres, endMetres }: EdgeSpan): Segment => ({
  name: edge.name,
  kind: edge.kind,
  points: sliceShape(edge.shape, startMetres, endMetres),
  metres: Math.abs(endMetres - startMetres),
})

const joinContinuations = (segments: Segment[]): Segment[] => {
  const joined: Segment[] = []
  for (const segment of segments) {
    const previous = joined.at(-1)
    if (previous && isContinuation(previous, segment)) extendSegment(previous, segment)
    else joined.push(segment)
  }
  return joined
}

/** Adds each short segment to the one before it. A short first segment takes the next one's name. */
const joinShortSegments = (segments: Segment[]): Segment[] => {
  const joined: Segment[] = []
  for (const segment of segments) {
    const previous = joined.at(-1)
    if (previous && isShort(previous)) {
      extendSegment(previous, segment)
      previous.name = segment.name
      previous.kind = segment.kind
    } else if (previous && isShort(segment)) {
      extendSegment(previous, segment)
    } else {
      joined.push(segment)
    }
  }
  return joined
}

/** Groups a path into sections: a new one starts at each turn and each change of street. */
export const splitIntoSections = (path: EdgeSpan[]): Section[] => {
  const streets = joinContinuations(path.map(toSegment))
  // Removing a crossing can make the segments on either side of it one street.
  const segments = joinContinuations(joinShortSegments(streets))
  return segments.map((segment, index) => {
    const previous = segments[index - 1]
    const turn = previous ? getTurn(previous, segment) : null
    return { ...segment, turn, bearing: getInitialBearing(segment.points) }
  })
}
