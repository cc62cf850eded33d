import type { Feature } from "../../core/feature.ts"
import { commands } from "./commands.ts"
import { watchFeed, watchTimetable } from "./health/alerts.ts"
import { healthEndpoints } from "./health/endpoints.ts"
import { clearOldAccuracy } from "./learning/accuracy.ts"
import { deleteExpiredModelRecords } from "./learning/model-records.ts"
import { liveEndpoints } from "./live/endpoints.ts"
import { networkEndpoints } from "./network/endpoints.ts"
import { noticeEndpoints } from "./notices/endpoints.ts"
import { clearOldNotices } from "./notices/write.ts"
import { publishingEndpoints } from "./publishing/endpoints.ts"
import { start } from "./start.ts"

export { pollBuses } from "./intake/poller.ts"
export { findStopBoards } from "./live/boards.ts"
export { createNotice } from "./notices/write.ts"

export const buses: Feature = {
  start,
  commands,
  endpoints: [
    ...networkEndpoints,
    ...liveEndpoints,
    ...noticeEndpoints,
    ...healthEndpoints,
    ...publishingEndpoints,
  ],
  schedules: [
    { name: "watch-bus-feed", every: "minute", run: watchFeed },
    { name: "watch-timetable", every: "hour", run: watchTimetable },
    { name: "clear-old-bus-notices", every: "hour", run: clearOldNotices },
    { name: "clear-old-bus-model-records", every: "hour", run: deleteExpiredModelRecords },
    { name: "clear-old-bus-accuracy", every: "hour", run: clearOldAccuracy },
  ],
}
