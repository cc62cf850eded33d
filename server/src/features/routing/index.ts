import { SECOND } from "@meydan/contracts"
import type { Feature } from "../../core/feature.ts"
import { repeat } from "../../core/repeat.ts"
import { getTransitNetwork } from "./bus/network.ts"
import { commands } from "./commands.ts"
import { endpoints } from "./endpoints.ts"
import { streetStore } from "./streets/store.ts"

export { buildStreetNetwork } from "./streets/build.ts"
export { streetStore }

export const routing: Feature = {
  commands,
  endpoints,
  start: async (deps) => {
    const stopPolling = await streetStore.startPolling(deps)
    // Builds the transfers after each import, so that the first rider does not wait for them.
    const stopWarming = repeat(deps.log, "building transfers", SECOND, () =>
      getTransitNetwork(deps),
    )
    return async () => {
      await Promise.all([stopPolling(), stopWarming()])
    }
  },
}
