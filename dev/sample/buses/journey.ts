import { type AvenueName, avenues } from "../town/avenues.ts"
import { distance, pairs, type Spot } from "../town/plane.ts"
import { type Kerb, kerbsOf } from "./stops.ts"

export type Journey = { path: Spot[]; calls: (Kerb & { metres: number })[] }

const placeOn = (avenue: AvenueName, matches: Spot[], what: string): number => {
  const wanted = new Set(matches.map(String))
  const place = avenues[avenue].findIndex((spot) => wanted.has(String(spot)))
  if (place < 0) throw new Error(`${avenue} does not reach ${what}`)
  return place
}

const placeOfStop = (avenue: AvenueName, stop: string, way: number): number => {
  const kerbs = kerbsOf(avenue, way).filter(({ name }) => name === stop)
  return placeOn(
    avenue,
    kerbs.map(({ onRoad }) => onRoad),
    stop,
  )
}

/** The drive from one stop to another along the named avenues, and the stops on the way. */
export const journeyAlong = (via: AvenueName[], from: string, to: string): Journey => {
  const legs = via.map((avenue, index) => {
    const endAt = (other: AvenueName | undefined, stop: string, way = 1): number =>
      other ? placeOn(avenue, avenues[other], other) : placeOfStop(avenue, stop, way)
    const way = Math.sign(endAt(via[index + 1], to) - endAt(via[index - 1], from))
    const [start, end] = [endAt(via[index - 1], from, way), endAt(via[index + 1], to, way)]
    const road = avenues[avenue].slice(Math.min(start, end), Math.max(start, end) + 1)
    return { road: way > 0 ? road : road.reverse(), kerbs: kerbsOf(avenue, way) }
  })

  const path = legs.flatMap(({ road }, index) => (index === 0 ? road : road.slice(1)))
  const kerbs = legs.flatMap((leg) => leg.kerbs)
  const metresTo = (place: number): number =>
    pairs(path.slice(0, place + 1)).reduce((sum, [a, b]) => sum + distance(a, b), 0)
  const calls = path.flatMap((spot, place) =>
    kerbs
      .filter(({ onRoad }) => onRoad === spot)
      .map((kerb) => ({ ...kerb, metres: metresTo(place) })),
  )
  return { path, calls }
}
