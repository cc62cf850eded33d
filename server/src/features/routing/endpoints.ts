import { setImmediate as yieldToEventLoop } from "node:timers/promises"
import { routePlanSchema, routeQuerySchema } from "@meydan/contracts"
import pLimit from "p-limit"
import { perServer } from "../../core/deps.ts"
import { AppError } from "../../core/errors.ts"
import { endpoint } from "../../http/endpoint.ts"
import { planRoute } from "./plan.ts"
import { MAX_QUEUED_SEARCHES } from "./rules.ts"

/** Searches are CPU-bound. They run one per event-loop turn, so a burst cannot block other calls. */
const getSearchQueue = perServer(() => pLimit(1))

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/route",
      summary: "A walking or bus route between two points, with its steps",
      access: "public",
      query: routeQuerySchema,
      reply: routePlanSchema,
    },
    ({ deps, query, language }) => {
      const queue = getSearchQueue(deps)
      if (queue.pendingCount >= MAX_QUEUED_SEARCHES) {
        throw new AppError("rate_limited", { retryAfterSeconds: 5 })
      }
      return queue(async () => {
        await yieldToEventLoop()
        return planRoute(deps, query, language)
      })
    },
  ),
]
