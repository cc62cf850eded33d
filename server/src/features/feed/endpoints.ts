import { feedItemSchema, feedQuerySchema, pageSchema } from "@meydan/contracts"
import { endpoint } from "../../http/endpoint.ts"
import { listFeed } from "./list.ts"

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
]
