import { type Day, MAX_TRANSIT_ID_LENGTH, type Point } from "@meydan/contracts"
import { z } from "zod"

export const isUsableId = (id: string): boolean => id !== "" && id.length <= MAX_TRANSIT_ID_LENGTH

/** NaN for a blank, which `Number` would read as 0. */
export const numberIn = (cell: string): number => (cell ? Number(cell) : NaN)

export const pointIn = (latCell: string, lngCell: string): Point | undefined => {
  const [lat, lng] = [numberIn(latCell), numberIn(lngCell)]
  const onEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180
  return onEarth && (lat !== 0 || lng !== 0) ? { lat, lng } : undefined
}

/** `25:10:00` or `7:05` as seconds. */
export const timeIn = (cell: string): number | undefined => {
  const parts = /^(\d{1,2}):([0-5]\d)(?::([0-5]\d))?$/.exec(cell)
  if (!parts) return undefined
  return Number(parts[1]) * 3600 + Number(parts[2]) * 60 + Number(parts[3] ?? 0)
}

const isoDaySchema = z.iso.date()

export const dayIn = (cell: string): Day | undefined =>
  isoDaySchema.safeParse(cell.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3")).data
