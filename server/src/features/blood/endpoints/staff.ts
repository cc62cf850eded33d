import {
  bloodQueueSchema,
  bloodRemovalSchema,
  bloodVerificationSchema,
  idParamsSchema,
  managedBloodRequestSchema,
} from "@meydan/contracts"
import { endpoint } from "../../../http/endpoint.ts"
import { removeRequest } from "../close.ts"
import { toManagedRequest } from "../present.ts"
import { readQueue } from "../queue.ts"
import { verifyRequest } from "../verify.ts"

export const staffEndpoints = [
  endpoint(
    {
      method: "get",
      path: "/staff/blood-requests",
      summary: "Pending and open blood requests, and the number of donors in each group",
      access: "staff",
      reply: bloodQueueSchema,
    },
    ({ deps, caller }) => readQueue(deps, caller),
  ),
  endpoint(
    {
      method: "post",
      path: "/blood-requests/{id}/verify",
      summary: "Open someone else's request, and alert compatible donors",
      access: "staff",
      params: idParamsSchema,
      body: bloodVerificationSchema,
      reply: managedBloodRequestSchema,
    },
    async ({ deps, caller, params, body }) =>
      toManagedRequest(deps, caller, await verifyRequest(deps, caller, params.id, body)),
  ),
  endpoint(
    {
      method: "post",
      path: "/blood-requests/{id}/remove",
      summary: "Remove a request, with a reason that its owner sees",
      access: "staff",
      params: idParamsSchema,
      body: bloodRemovalSchema,
      reply: managedBloodRequestSchema,
    },
    async ({ deps, caller, params, body }) =>
      toManagedRequest(deps, caller, await removeRequest(deps, caller, params.id, body.reason)),
  ),
]
