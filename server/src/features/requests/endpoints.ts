import {
  civicRequestSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  listedRequestSchema,
  newRequestSchema,
  pageQuerySchema,
  pageSchema,
  requestEditSchema,
  requestVerdictSchema,
} from "@meydan/contracts"
import { endpoint } from "../../http/endpoint.ts"
import { editRequest, withdrawRequest } from "./edit.ts"
import { listOwnRequests, readRequest } from "./read.ts"
import { submitRequest } from "./submit.ts"
import { giveVerdict } from "./verdict.ts"

export const endpoints = [
  endpoint(
    {
      method: "post",
      path: "/requests",
      summary: "Report a problem or make a suggestion, once for each key",
      access: "signedIn",
      headers: idempotencyHeadersSchema,
      body: newRequestSchema,
      reply: civicRequestSchema,
      status: 201,
    },
    ({ deps, caller, headers, body }) =>
      submitRequest(deps, caller, headers["idempotency-key"], body),
  ),
  endpoint(
    {
      method: "get",
      path: "/requests",
      summary: "The caller's requests, newest first",
      access: "signedIn",
      query: pageQuerySchema,
      reply: pageSchema(listedRequestSchema),
    },
    ({ deps, caller, query }) => listOwnRequests(deps.db, caller, query),
  ),
  endpoint(
    {
      method: "get",
      path: "/requests/{id}",
      summary: "A request and its timeline, for its owner and staff",
      access: "signedIn",
      params: idParamsSchema,
      reply: civicRequestSchema,
    },
    ({ deps, caller, params }) => readRequest(deps.db, caller, params.id),
  ),
  endpoint(
    {
      method: "patch",
      path: "/requests/{id}",
      summary: "Edit one's own request while it is submitted",
      access: "signedIn",
      params: idParamsSchema,
      body: requestEditSchema,
      reply: civicRequestSchema,
    },
    ({ deps, caller, params, body }) => editRequest(deps, caller, params.id, body),
  ),
  endpoint(
    {
      method: "delete",
      path: "/requests/{id}",
      summary: "Delete one's own request while it is submitted",
      access: "signedIn",
      params: idParamsSchema,
    },
    ({ deps, caller, params }) => withdrawRequest(deps, caller, params.id),
  ),
  endpoint(
    {
      method: "put",
      path: "/requests/{id}/verdict",
      summary: "Say whether one's own resolved request was really fixed",
      access: "signedIn",
      params: idParamsSchema,
      body: requestVerdictSchema,
      reply: civicRequestSchema,
    },
    ({ deps, caller, params, body }) => giveVerdict(deps, caller, params.id, body.fixed),
  ),
]
