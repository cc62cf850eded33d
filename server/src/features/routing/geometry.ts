import polyline from "@googlemaps/polyline-codec"
import type { Point } from "@meydan/contracts"
import { pointAlong, type ShapePoint } from "../timetable/index.ts"

export const encodePolyline = (points: Point[]): string => polyline.encode(points)

export const getShapeLength = (shape: readonly ShapePoint[]): number => shape.at(-1)?.along ?? 0

/** The part of `shape` between two distances along it, reversed when `startMetres > endMetres`. */
export const sliceShape = (
  shape: readonly ShapePoint[],
  startMetres: number,
  endMetres: number,
): Point[] => {
  if (startMetres > endMetres) return sliceShape(shape, endMetres, startMetres).reverse()
  return [
    pointAlong(shape, startMetres),
    ...shape.filter(({ along }) => along > startMetres && along < endMetres),
    pointAlong(shape, endMetres),
  ]
}
