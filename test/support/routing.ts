import { buildStreetNetwork } from "../../server/src/features/routing/index.ts"
import { spot } from "./bus-town.ts"

/** Converts metres east and north of a point in the town to coordinates. */
export const toPoint = ([east, north]) => spot(east, north)

/** Builds a street network from `{ name, kind, path }`. Ways that list the same position meet. */
export const buildStreets = async (ways, attribution = null) => {
  const streetWays = ways.map(({ name = "", kind = "street", path }) => ({
    name,
    kind,
    nodes: path.map((position) => ({ id: String(position), ...toPoint(position) })),
  }))
  return (await buildStreetNetwork(streetWays, attribution)).network
}

/** Parses positions written as `east,north east,north`. */
export const parsePath = (text) => text.split(" ").map((pair) => pair.split(",").map(Number))
