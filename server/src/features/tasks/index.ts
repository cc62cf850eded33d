import type { Feature } from "../../core/feature.ts"
import { payEarlierDeeds } from "./catch-up.ts"
import { endpoints } from "./endpoints.ts"

export { shortenTrails } from "./catch-up.ts"
export { loadStarterTasks } from "./load-starter.ts"
export { settleTasks } from "./settle.ts"

export const tasks: Feature = { endpoints, jobs: [payEarlierDeeds] }
