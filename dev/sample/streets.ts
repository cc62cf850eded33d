import { buildStreetNetwork, streetStore } from "../../server/src/features/routing/index.ts"
import type { SamplePart } from "./part.ts"
import { sketchedTown } from "./town/index.ts"

export const streets: SamplePart = {
  seed: async (deps) => {
    const ways = sketchedTown().ways.map(({ name, kind, points }) => ({
      name,
      kind,
      nodes: points.map((point) => ({ id: `${point.lat},${point.lng}`, ...point })),
    }))
    // The sketch is not OpenStreetMap data, so it carries no attribution.
    const { network } = await buildStreetNetwork(ways, null)
    await streetStore.replace(deps, network)
  },
}
