import type { Feature } from "../../core/feature.ts"
import { endpoints } from "./endpoints.ts"
import { postEndpoints } from "./posts/endpoints.ts"
import { storyEndpoints } from "./stories/endpoints.ts"
import { clearExpiredStories } from "./stories/expiry.ts"

export { listFeed } from "./list.ts"
export { comingEvents } from "./posts/read.ts"

export const feed: Feature = {
  endpoints: [...endpoints, ...postEndpoints, ...storyEndpoints],
  schedules: [{ name: "clear-expired-stories", every: "hour", run: clearExpiredStories }],
}
