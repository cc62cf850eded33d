import polyline from "@googlemaps/polyline-codec"
import { getLongitudeScale, METRES_PER_DEGREE, type Point } from "@meydan/contracts"
import Flatbush from "flatbush"
import { eachInSlices } from "../../core/slices.ts"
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

/** Both searches go by bounding boxes, so they return candidates that the caller must measure. */
export type SpatialIndex<Item> = {
  findWithin: (centre: Point, radiusMetres: number) => Item[]
  findNearest: (centre: Point, count: number) => Item[]
}

export const EMPTY_SPATIAL_INDEX: SpatialIndex<never> = {
  findWithin: () => [],
  findNearest: () => [],
}

export const buildSpatialIndex = async <Item>(
  items: readonly Item[],
  getPoints: (item: Item) => readonly Point[],
): Promise<SpatialIndex<Item>> => {
  if (items.length === 0) return EMPTY_SPATIAL_INDEX
  const tree = new Flatbush(items.length)
  await eachInSlices(items, (item) => {
    const lats = getPoints(item).map(({ lat }) => lat)
    const lngs = getPoints(item).map(({ lng }) => lng)
    tree.add(Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats))
  })
  tree.finish()

  const toItems = (indexes: number[]): Item[] =>
    indexes.map((index) => items[index]).filter((item) => item !== undefined)

  return {
    findWithin: ({ lat, lng }, radiusMetres) => {
      const latRadius = radiusMetres / METRES_PER_DEGREE
      const lngRadius = latRadius / getLongitudeScale(lat)
      return toItems(
        tree.search(lng - lngRadius, lat - latRadius, lng + lngRadius, lat + latRadius),
      )
    },
    findNearest: ({ lat, lng }, count) => toItems(tree.neighbors(lng, lat, count)),
  }
}
