import { type Place, placeSchema } from "@meydan/contracts"
import type { PlaceRow } from "../../db/schema/places.ts"

/** Keeps only the fields that the contract names. */
export const presentPlace = (row: PlaceRow): Place => placeSchema.parse(row satisfies Place)
