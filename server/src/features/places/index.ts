import type { Feature } from "../../core/feature.ts"
import { loadStarterTasks } from "../tasks/index.ts"
import { endpoints } from "./endpoints.ts"
import { loadStarterPlaces } from "./load-starter.ts"

export { searchPlaces } from "./guide.ts"

export const places: Feature = {
  endpoints,
  start: async (deps) => {
    await loadStarterPlaces(deps)
    await loadStarterTasks(deps)
  },
}
