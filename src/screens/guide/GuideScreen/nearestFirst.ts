import { metresBetween, type Place, type Point } from "@meydan/contracts"

export const nearestFirst = (places: readonly Place[], from: Point): Place[] =>
  places
    .map((place) => ({ place, metres: metresBetween(from, place) }))
    .sort((a, b) => a.metres - b.metres)
    .map(({ place }) => place)
