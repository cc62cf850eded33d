import {
  areaOf,
  distance,
  dot,
  leastBy,
  moved,
  rightOf,
  sidesOf,
  type Spot,
  towards,
} from "./plane.ts"

/** A street that would end this near a junction ends at it, which makes a crossroads. */
const SNAP_METRES = 26
const ON_THE_LINE = 1e-6

export const liesOn = (spot: Spot, [from, to]: [Spot, Spot]): boolean =>
  distance(from, spot) + distance(spot, to) - distance(from, to) < ON_THE_LINE

/** A number from 0 to 1 that depends only on the spot, so the town is the same at every start. */
const chanceAt = (spot: Spot): number =>
  Math.abs(Math.sin(Math.round(spot[0]) * 12.9 + Math.round(spot[1]) * 78.2) * 4375) % 1

const extentAlong = (ring: Spot[], axis: Spot): { start: number; length: number } => {
  const reaches = ring.map((spot) => dot(spot, axis))
  const start = Math.min(...reaches)
  return { start, length: Math.max(...reaches) - start }
}

/** The direction of the longer side of the smallest rectangle around the ring. */
const longAxisOf = (ring: Spot[]): Spot => {
  const lengthAlong = (axis: Spot): number => extentAlong(ring, axis).length
  const axis = leastBy(
    sidesOf(ring).map(([from, to]) => towards(from, to)),
    (side) => lengthAlong(side) * lengthAlong(rightOf(side)),
  )
  return leastBy([axis, rightOf(axis)], (side) => -lengthAlong(side))
}

type Crossing = { side: number; spot: Spot }

/** Where a street across the middle of the ring meets its edge, in order along that street. */
const crossingsOf = (ring: Spot[]): Crossing[] => {
  const axis = longAxisOf(ring)
  const { start, length } = extentAlong(ring, axis)
  const middle = start + length * (0.4 + 0.2 * chanceAt([start, length]))
  return sidesOf(ring)
    .flatMap(([from, to], side) => {
      const [before, beyond] = [dot(from, axis) - middle, dot(to, axis) - middle]
      if (before > 0 === beyond > 0) return []
      const metres = (distance(from, to) * before) / (before - beyond)
      return { side, spot: moved(from, towards(from, to), metres) }
    })
    .sort((a, b) => dot(a.spot, rightOf(axis)) - dot(b.spot, rightOf(axis)))
}

const withoutRepeats = (ring: Spot[]): Spot[] =>
  sidesOf(ring).flatMap(([spot, next]) => (distance(spot, next) > ON_THE_LINE ? [spot] : []))

export type Layout = { streets: [Spot, Spot][]; blocks: Spot[][] }

/** Halves each quarter with a street, and each half again, until the pieces are city blocks. */
export const layOutStreets = (
  quarters: Spot[][],
  avenueJunctions: Spot[],
  blockSizeAt: (spot: Spot) => number,
): Layout => {
  const layout: Layout = { streets: [], blocks: [] }
  const junctions = [...avenueJunctions]

  const snapped = (ring: Spot[], crossing: Crossing): Crossing =>
    junctions
      .filter((spot) => Math.abs(spot[1] - crossing.spot[1]) < SNAP_METRES)
      .filter((spot) => distance(spot, crossing.spot) < SNAP_METRES)
      .map((spot) => ({ spot, side: sidesOf(ring).findIndex((side) => liesOn(spot, side)) }))
      .find(({ side }) => side >= 0) ?? crossing

  const divide = (ring: Spot[]): void => {
    const [a, b] = crossingsOf(ring)
      .slice(0, 2)
      .map((crossing) => snapped(ring, crossing))
      .sort((first, second) => first.side - second.side)
    if (!a || !b || areaOf(ring) < blockSizeAt(a.spot)) return void layout.blocks.push(ring)

    const halves = [
      [a.spot, ...ring.slice(a.side + 1, b.side + 1), b.spot],
      [b.spot, ...ring.slice(b.side + 1), ...ring.slice(0, a.side + 1), a.spot],
    ].map(withoutRepeats)
    if (halves.some((half) => areaOf(half) < SNAP_METRES ** 2)) return void layout.blocks.push(ring)

    layout.streets.push([a.spot, b.spot])
    junctions.push(a.spot, b.spot)
    halves.forEach(divide)
  }

  quarters.forEach(divide)
  return layout
}
