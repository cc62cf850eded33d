import { fold } from "@meydan/contracts"
import type { Pattern } from "../model.ts"

/** A hyphen before a digit is part of a name, as in "Ç-3" or "Kuzeykent-2". */
const PLACE_SEPARATOR = /\s*[-–](?!\d)\s*/

const splitPlaces = (headsign: string): string[] => headsign.split(PLACE_SEPARATOR).filter(Boolean)

/**
 * Many feeds put the whole route in trip_headsign: "Ç-3 ÜNİVERSİTE-ESENLER". Returns its last place
 * if the opposite direction's headsign starts at that place, and otherwise the headsign unchanged.
 */
export const getDestination = (pattern: Pattern, allPatterns: readonly Pattern[]): string => {
  const destination = splitPlaces(pattern.headsign).at(-1) ?? ""
  const isReturnPattern = (other: Pattern): boolean => {
    if (other.line !== pattern.line || other.direction === pattern.direction) return false
    const [origin = "", ...laterPlaces] = splitPlaces(other.headsign)
    return laterPlaces.length > 0 && ` ${fold(origin)}`.endsWith(` ${fold(destination)}`)
  }
  return allPatterns.some(isReturnPattern) ? destination : pattern.headsign
}
