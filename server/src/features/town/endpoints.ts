import { townSchema } from "@meydan/contracts"
import { endpoint } from "../../http/endpoint.ts"
import { describeTown } from "./describe.ts"

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/town",
      summary: "The town, its clock, and what this server has set up",
      access: "public",
      reply: townSchema,
    },
    ({ deps }) => describeTown(deps),
  ),
]
