import { feedItemSchema, feedQuerySchema, pageSchema, weekTogetherSchema } from "@meydan/contracts"
import { endpoint } from "../../http/endpoint.ts"
import { listFeed } from "./list.ts"
import { weekTogether } from "./together.ts"

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/feed",
      summary: "News, events and campaigns, newest first",
      access: "public",
      query: feedQuerySchema,
      reply: pageSchema(feedItemSchema),
    },
    ({ deps, query }) => listFeed(deps, query),
  ),
  endpoint(
    {
      method: "get",
      path: "/together",
      summary: "What the town did in the last seven days",
      access: "public",
      reply: weekTogetherSchema,
    },
    ({ deps }) => weekTogether(deps),
  ),
]
