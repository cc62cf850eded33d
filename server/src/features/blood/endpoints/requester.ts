import {
  bloodRequestChangeSchema,
  bloodRequestSchema,
  hospitalSchema,
  idParamsSchema,
  managedBloodRequestSchema,
  newBloodRequestSchema,
  pageQuerySchema,
  pageSchema,
} from "@meydan/contracts"
import { z } from "zod"
import { type Endpoint, endpoint } from "../../../http/endpoint.ts"
import { changeRequest } from "../change.ts"
import { closeOwnRequest } from "../close.ts"
import { listedHospitals } from "../hospitals.ts"
import { postRequest } from "../post.ts"
import { toManagedRequest } from "../present.ts"
import { listOwnRequests } from "../read.ts"

const closing = (verb: string, status: "fulfilled" | "removed"): Endpoint =>
  endpoint(
    {
      method: "post",
      path: `/blood-requests/{id}/${verb}`,
      summary: `Close the caller's blood request as ${status}`,
      access: "signedIn",
      params: idParamsSchema,
      reply: managedBloodRequestSchema,
    },
    async ({ deps, caller, params }) =>
      toManagedRequest(deps, caller, await closeOwnRequest(deps, caller, params.id, status)),
  )

export const requesterEndpoints = [
  endpoint(
    {
      method: "get",
      path: "/hospitals",
      summary: "The hospitals in the town's folder",
      access: "public",
      reply: z.array(hospitalSchema),
    },
    ({ deps }) => listedHospitals(deps),
  ),
  endpoint(
    {
      method: "post",
      path: "/blood-requests",
      summary: "Ask for blood. Repeating the call gives the same request",
      access: "signedIn",
      body: newBloodRequestSchema,
      reply: managedBloodRequestSchema,
      status: 201,
    },
    async ({ deps, caller, body, language }) =>
      toManagedRequest(deps, caller, await postRequest(deps, caller, body, language)),
  ),
  endpoint(
    {
      method: "get",
      path: "/me/blood-requests",
      summary: "The caller's blood requests, newest first",
      access: "signedIn",
      query: pageQuerySchema,
      reply: pageSchema(bloodRequestSchema),
    },
    ({ deps, caller, query }) => listOwnRequests(deps, caller, query),
  ),
  endpoint(
    {
      method: "patch",
      path: "/blood-requests/{id}",
      summary: "Change the caller's request. A new group or hospital sends it back to staff",
      access: "signedIn",
      params: idParamsSchema,
      body: bloodRequestChangeSchema,
      reply: managedBloodRequestSchema,
    },
    async ({ deps, caller, params, body, language }) =>
      toManagedRequest(deps, caller, await changeRequest(deps, caller, params.id, body, language)),
  ),
  closing("fulfil", "fulfilled"),
  closing("withdraw", "removed"),
]
