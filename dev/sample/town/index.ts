import type { Point } from "@meydan/contracts"
import { avenues, ferries } from "./avenues.ts"
import { neighbourhoods, parks, river, runway } from "./landscape.ts"
import { distance, encloses, leastBy, pairs, pointOf, type Spot } from "./plane.ts"
import { quartersBetween } from "./quarters.ts"
import { layOutStreets, liesOn } from "./side-streets.ts"
import { streetName } from "./street-names.ts"

/** Ways that meet have exactly the same point, and together they form one connected network. */
type SketchedWay = { name: string; kind: "avenue" | "street" | "ferry"; points: Point[] }

type Sketch = { ways: SketchedWay[]; builtUp: Spot[][]; greens: Spot[][] }

const BLOCKS_PER_GREEN = 37

const sharedSpots = (roads: Spot[][]): Spot[] => {
  const seen = new Set<string>()
  return roads.flat().filter((spot) => seen.has(String(spot)) || !seen.add(String(spot)))
}

/** Adds to a line each junction where another street ends on it. */
const withJunctions = (line: Spot[], junctions: Spot[]): Spot[] => [
  ...pairs(line).flatMap(([from, to]) => [
    from,
    ...junctions
      .filter((spot) => (spot[0] - from[0]) * (spot[0] - to[0]) < 1)
      .filter((spot) => distance(spot, from) * distance(spot, to) > 0 && liesOn(spot, [from, to]))
      .sort((a, b) => distance(from, a) - distance(from, b)),
  ]),
  ...line.slice(-1),
]

const draw = (): Sketch => {
  const roads = Object.values(avenues)
  const holdsAny = (ring: Spot[], marks: Spot[]): boolean => marks.some((at) => encloses(ring, at))
  const quarters = quartersBetween(roads).filter((ring) => !holdsAny(ring, runway))
  const open = quarters.filter((ring) => holdsAny(ring, [...Object.values(parks), ...river.line]))
  const builtUp = quarters.filter((ring) => !open.includes(ring))

  const { streets, blocks } = layOutStreets(
    builtUp,
    sharedSpots(roads),
    (spot) => leastBy(neighbourhoods, ({ at }) => distance(at, spot)).block,
  )
  streets.sort(([a], [b]) => Math.hypot(...a) - Math.hypot(...b))
  const junctions = [...new Set(streets.flat())]
  const way = (kind: SketchedWay["kind"], name: string, line: Spot[]): SketchedWay => ({
    kind,
    name,
    points: withJunctions(line, junctions).map(pointOf),
  })

  return {
    builtUp,
    greens: [...open, ...blocks.filter((_, index) => index % BLOCKS_PER_GREEN === 0)],
    ways: [
      ...Object.entries(avenues).map(([name, line]) => way("avenue", name, line)),
      ...Object.entries(ferries).map(([name, line]) => way("ferry", name, line)),
      ...streets.map((line, rank) => way("street", streetName(rank), line)),
    ],
  }
}

let sketch: Sketch | undefined

/** The sample town: Çanakkale's coast and avenues from memory, with made-up streets between them. */
export const sketchedTown = (): Sketch => (sketch ??= draw())
