import { busFeedHealthSchema } from "@meydan/contracts"
import { endpoint } from "../../../http/endpoint.ts"
import { reportFeedHealth } from "./report.ts"

export const healthEndpoints = [
  endpoint(
    {
      method: "get",
      path: "/buses/health",
      summary: "The state of the feed and the timetable, and the last week's accuracy",
      access: "staff",
      reply: busFeedHealthSchema,
    },
    ({ deps }) => reportFeedHealth(deps),
  ),
]
