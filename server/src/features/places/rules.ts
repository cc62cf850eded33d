import { CHECK_IN_METRES, metresBetween, type Point } from "@meydan/contracts"

/** Whole kilometres from here on, which read the same in both languages. */
const FAR_METRES = 3000

type TooFar = { distance: string; distanceMetres: number; limitMetres: number }

/** Null within reach. Otherwise the distance, never rounded down to one that would be allowed. */
export const tooFarToCheckIn = (visitor: Point, place: Point): TooFar | null => {
  const metres = metresBetween(visitor, place)
  if (metres <= CHECK_IN_METRES) return null
  const distanceMetres = Math.max(CHECK_IN_METRES + 1, Math.round(metres))
  const distance = metres < FAR_METRES ? `${distanceMetres} m` : `${Math.round(metres / 1000)} km`
  return { distance, distanceMetres, limitMetres: CHECK_IN_METRES }
}
