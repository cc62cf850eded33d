import {
  getPharmacyLocation,
  metresBetween,
  type PharmacyDuty,
  type Point,
} from "@meydan/contracts"

export type DutyWithDistance = PharmacyDuty & { distanceMetres: number | null }

/** Nearest first. Duties without a distance come last, in their original order. */
export const sortByDistance = (duties: PharmacyDuty[], origin: Point | null): DutyWithDistance[] =>
  duties
    .map((duty) => {
      const location = getPharmacyLocation(duty)
      return { ...duty, distanceMetres: origin && location && metresBetween(origin, location) }
    })
    .sort((a, b) => (a.distanceMetres ?? Number.MAX_VALUE) - (b.distanceMetres ?? Number.MAX_VALUE))
