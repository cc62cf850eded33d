import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { METRES_PER_DEGREE } from "@meydan/contracts"
import { onTestFinished } from "vitest"
import { buildStreetNetwork } from "../../server/src/features/routing/index.ts"

const ORIGIN = { lat: 40.14, lng: 26.4 }

/** Converts metres east and north of a point in the town to coordinates. */
export const toPoint = ([east, north]) => ({
  lat: ORIGIN.lat + north / METRES_PER_DEGREE,
  lng: ORIGIN.lng + east / METRES_PER_DEGREE / Math.cos((ORIGIN.lat * Math.PI) / 180),
})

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

/** Writes a file that is removed when the current test finishes, and returns its path. */
export const writeTemporaryFile = (name, content) => {
  const directory = mkdtempSync(join(tmpdir(), "meydan-streets-"))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  const path = join(directory, name)
  writeFileSync(path, content)
  return path
}
