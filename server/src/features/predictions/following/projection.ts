import { bearingBetween, METRES_PER_DEGREE, type Point } from "@meydan/contracts"
import type { Pattern } from "../../timetable/index.ts"
import { firstWhere } from "../numbers.ts"

/** A bus further than this from a shape is not on it. */
const OFF_LINE_METRES = 300
/** Where the shape is only a straight line between stops, the road may bow out by this share. */
const BOW = 0.4

/** A spot `along` a shape that is `away` metres from a bus, and the way the shape runs there. */
export type Place = { along: number; away: number; bearing: number }

export const hasDrawnShape = ({ shape, stops }: Pattern): boolean => shape.length > stops.length

/** Each place where the pattern comes closest to the point: one for every time that it passes. */
export const placesNear = (pattern: Pattern, point: Point): Place[] => {
  const { shape } = pattern
  const isDrawn = hasDrawnShape(pattern)
  const eastScale = METRES_PER_DEGREE * Math.cos((point.lat * Math.PI) / 180)
  const places: Place[] = []
  let wasClosing = true

  for (let index = 1; index < shape.length; index++) {
    const from = shape[index - 1]
    const to = shape[index]
    if (!from || !to || to.along === from.along) continue
    const east = (to.lng - from.lng) * eastScale
    const north = (to.lat - from.lat) * METRES_PER_DEGREE
    const x = (point.lng - from.lng) * eastScale
    const y = (point.lat - from.lat) * METRES_PER_DEGREE
    const share = Math.min(1, Math.max(0, (x * east + y * north) / (east ** 2 + north ** 2)))
    const away = Math.sqrt((x - share * east) ** 2 + (y - share * north) ** 2)
    const length = to.along - from.along
    const along = from.along + share * length
    const reach = isDrawn ? OFF_LINE_METRES : Math.max(OFF_LINE_METRES, BOW * length)

    const isClosing = share === 1 && to.along !== shape.at(-1)?.along
    if (away <= reach && !isClosing && (share > 0 || wasClosing)) {
      places.push({ along, away, bearing: bearingBetween(from, to) })
    }
    wasClosing = isClosing
    if (isDrawn && away - reach > length) {
      // The shape cannot come within reach in fewer metres than it is out of reach.
      const inReach = along + away - reach
      index = Math.max(index, firstWhere(shape, (next) => next.along >= inReach) - 1)
    }
  }
  return places
}
