import { metresBetween, type Point, pointSchema } from "@meydan/contracts"
import { CellError } from "../../../tables/read-table.ts"
import type { RotaRow } from "./columns.ts"

const MAP_LINK_PATTERN = /(?:^|[=@])(?<lat>-?\d{1,2}\.\d+)(?:,|%2C) ?(?<lng>-?\d{1,3}\.\d+)/i
const PROVINCE_RADIUS_METRES = 200_000

const parseDegrees = (row: RotaRow, column: "lat" | "lng"): number => {
  const text = row[column].replace(",", ".").replace(/°$/, "")
  const degrees = text === "" ? NaN : Number(text)
  if (pointSchema.shape[column].safeParse(degrees).success) return degrees
  throw new CellError(column, "expected decimal degrees, such as 40,1467, in both coordinates")
}

/** Returns `null` if the row has no coordinates. */
export const parseLocation = (row: RotaRow, townCentre: Point): Point | null => {
  if (row.lat === "" && row.lng === "") {
    const link = MAP_LINK_PATTERN.exec(row.mapLink)?.groups
    return pointSchema.safeParse({ lat: Number(link?.lat), lng: Number(link?.lng) }).data ?? null
  }

  const lat = parseDegrees(row, "lat")
  const lng = parseDegrees(row, "lng")
  // Databases export an unknown location as 0, 0.
  if (lat === 0 && lng === 0) return null

  const isNearTown = (point: Point): boolean =>
    metresBetween(point, townCentre) <= PROVINCE_RADIUS_METRES
  if (!isNearTown({ lat, lng }) && isNearTown({ lat: lng, lng: lat })) {
    throw new CellError("lat", "latitude and longitude appear to be swapped")
  }
  return { lat, lng }
}
