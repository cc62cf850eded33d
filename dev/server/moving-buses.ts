import type { BaseDeps } from "../../server/src/core/deps.ts"
import type { VehicleFeed } from "../../server/src/ports/vehicle-feed.ts"

export const movingBuses = (_deps: BaseDeps): VehicleFeed => ({
  read: () => Promise.resolve({ vehicles: [] }),
})
