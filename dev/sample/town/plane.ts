import { METRES_PER_DEGREE, type Point } from "@meydan/contracts"

/** Metres east and north of the town hall. The whole sketch is drawn in these. */
export type Spot = readonly [east: number, north: number]

const ORIGIN: Point = { lat: 40.1467, lng: 26.4086 }
const METRES_PER_DEGREE_EAST = METRES_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180)

export const pointOf = ([east, north]: Spot): Point => ({
  lat: Number((ORIGIN.lat + north / METRES_PER_DEGREE).toFixed(6)),
  lng: Number((ORIGIN.lng + east / METRES_PER_DEGREE_EAST).toFixed(6)),
})

/** Reads `"east,north east,north"`, as in an SVG polyline. */
export const spots = (text: string): Spot[] =>
  [...text.matchAll(/(-?\d+),(-?\d+)/g)].map(([, east, north]) => [Number(east), Number(north)])

export const distance = (a: Spot, b: Spot): number => Math.hypot(b[0] - a[0], b[1] - a[1])

export const dot = (a: Spot, b: Spot): number => a[0] * b[0] + a[1] * b[1]

/** The unit vector from one spot to another. */
export const towards = (from: Spot, to: Spot): Spot => {
  const length = distance(from, to)
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length]
}

export const rightOf = ([east, north]: Spot): Spot => [north, -east]

export const moved = (from: Spot, direction: Spot, metres: number): Spot => [
  from[0] + direction[0] * metres,
  from[1] + direction[1] * metres,
]

/** Each item with the one after it. */
export const pairs = <Item>(items: readonly Item[]): [Item, Item][] =>
  items.slice(1).map((item, index) => [items[index] as Item, item])

export const sidesOf = (ring: Spot[]): [Spot, Spot][] => pairs([...ring, ...ring.slice(0, 1)])

export const leastBy = <Item>(items: readonly Item[], cost: (item: Item) => number): Item => {
  const costs = items.map(cost)
  return items[costs.indexOf(Math.min(...costs))] as Item
}

/** Positive for a ring that runs anticlockwise. */
export const areaOf = (ring: Spot[]): number =>
  sidesOf(ring).reduce((sum, [a, b]) => sum + dot(a, rightOf(b)), 0) / 2

export const encloses = (ring: Spot[], [east, north]: Spot): boolean =>
  sidesOf(ring).filter(
    ([a, b]) =>
      a[1] > north !== b[1] > north &&
      east < a[0] + ((north - a[1]) / (b[1] - a[1])) * (b[0] - a[0]),
  ).length %
    2 ===
  1

/** The cosine of the sharpest bend that is rounded. Sharper ones stay corners. */
const GENTLE_BEND = 0.55

/** A smooth line through every corner, with a spot about every `step` metres. */
export const curved = (corners: Spot[], step: number): Spot[] => {
  const legs = pairs(corners)
  const headings = legs.map(([from, to]) => towards(from, to))
  const blend = (own: Spot, other = own): Spot =>
    dot(own, other) < GENTLE_BEND ? own : towards([0, 0], moved(own, other, 1))

  const bends = legs.flatMap(([from, to], index) => {
    const [own, length] = [towards(from, to), distance(from, to)]
    const [leaving, arriving] = [blend(own, headings[index - 1]), blend(own, headings[index + 1])]
    const count = Math.ceil(length / step)
    return Array.from({ length: count }, (_, piece) => {
      // A cubic Hermite curve.
      const t = piece / count
      const onChord = moved(from, own, length * t * t * (3 - 2 * t))
      const bent = moved(onChord, leaving, length * t * (1 - t) ** 2)
      return moved(bent, arriving, length * t * t * (t - 1))
    })
  })
  return [...bends, ...corners.slice(-1)]
}
