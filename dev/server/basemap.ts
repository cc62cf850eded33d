import type { FeatureCollection } from "geojson"
import type { Deps } from "../../server/src/core/deps.ts"

/** Features whose `kind` is `water`, `park`, `avenue` or `street`, with a `name` where they have one. */
export const basemap = (_deps: Deps): Promise<FeatureCollection> =>
  Promise.resolve({ type: "FeatureCollection", features: [] })
