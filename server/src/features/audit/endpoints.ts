import { pageQuerySchema, pageSchema, staffActionSchema } from "@meydan/contracts"
import { endpoint } from "../../http/endpoint.ts"
import { listStaffActions } from "./list.ts"

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/staff/actions",
      summary: "What staff have done, newest first",
      access: "staff",
      query: pageQuerySchema,
      reply: pageSchema(staffActionSchema),
    },
    ({ deps, query }) => listStaffActions(deps, query),
  ),
]
