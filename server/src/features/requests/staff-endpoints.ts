import {
  civicRequestSchema,
  idParamsSchema,
  pageSchema,
  queuedRequestSchema,
  queueQuerySchema,
  queueSummarySchema,
  requestAnswerSchema,
  requestCaseSchema,
} from "@meydan/contracts"
import { endpoint } from "../../http/endpoint.ts"
import { answerRequest } from "./answer.ts"
import { listQueue } from "./queue.ts"
import { readCase } from "./read.ts"
import { summariseQueue } from "./summary.ts"

export const staffEndpoints = [
  endpoint(
    {
      method: "post",
      path: "/requests/{id}/updates",
      summary: "Reply to a request, with or without changing its status",
      access: "staff",
      params: idParamsSchema,
      body: requestAnswerSchema,
      reply: civicRequestSchema,
      status: 201,
    },
    ({ deps, caller, params, body }) => answerRequest(deps, caller, params.id, body),
  ),
  endpoint(
    {
      method: "get",
      path: "/staff/requests",
      summary: "Everyone's requests, newest first, filtered and searched",
      access: "staff",
      query: queueQuerySchema,
      reply: pageSchema(queuedRequestSchema),
    },
    ({ deps, query }) => listQueue(deps, query),
  ),
  endpoint(
    {
      method: "get",
      path: "/staff/requests/summary",
      summary: "Open requests and the median time to resolve, by category",
      access: "staff",
      reply: queueSummarySchema,
    },
    ({ deps }) => summariseQueue(deps.db),
  ),
  endpoint(
    {
      method: "get",
      path: "/staff/requests/{id}",
      summary: "A request with who sent it, who answered and its likely duplicates",
      access: "staff",
      params: idParamsSchema,
      reply: requestCaseSchema,
    },
    ({ deps, params }) => readCase(deps.db, params.id),
  ),
]
