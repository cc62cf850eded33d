import { getLongitudeScale, METRES_PER_DEGREE, type Point } from "@meydan/contracts"
import Flatbush from "flatbush"
import { eachInSlices } from "../../core/slices.ts"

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
