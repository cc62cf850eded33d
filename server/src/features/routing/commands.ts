import { metresBetween } from "@meydan/contracts"
import type { BaseDeps } from "../../core/deps.ts"
import type { Feature } from "../../core/feature.ts"
import { OSM_ATTRIBUTION, readOsmStreets } from "./osm/read.ts"
import { TOWN_RADIUS_METRES } from "./rules.ts"
import { buildStreetNetwork } from "./streets/build.ts"
import { streetStore } from "./streets/store.ts"

const formatKilometres = (metres: number): string => `${(metres / 1000).toFixed(1)} km`

const importStreets = async (deps: BaseDeps, file: string): Promise<void> => {
  console.log(`Reading ${file}`)
  const ways = await readOsmStreets(file)
  const { network, connectedMetres, skippedMetres } = await buildStreetNetwork(
    ways,
    OSM_ATTRIBUTION,
  )
  await streetStore.replace(deps, network)

  if (skippedMetres > 0) {
    console.log(`Skipped ${formatKilometres(skippedMetres)} not connected to the main network.`)
  }
  console.log(
    `Imported ${formatKilometres(connectedMetres)} of streets in ${network.edges.length} segments.`,
  )
  const { name, centre } = deps.town
  const coversTown = network.edges.some(({ shape }) =>
    shape.some((point) => metresBetween(point, centre) <= TOWN_RADIUS_METRES),
  )
  if (!coversTown) {
    console.warn(
      `Warning: no street is within ${formatKilometres(TOWN_RADIUS_METRES)} of the centre of ${name}. Check the file and TOWN_DIR.`,
    )
  }
}

export const commands: Feature["commands"] = (admin, withDeps) => {
  admin
    .command("import-streets <file>")
    .description("replace the streets with an OpenStreetMap extract (.osm.pbf or .osm)")
    .action((file: string) => withDeps((deps) => importStreets(deps, file)))
}
