import { idParamsSchema, shopDraftSchema, shopSchema } from "@meydan/contracts"
import { endpoint } from "../../../http/endpoint.ts"
import { readOwnShop, readShop, saveShop } from "./page.ts"

export const businessEndpoints = [
  endpoint(
    {
      method: "get",
      path: "/shops/{id}",
      summary: "A partner business's page",
      access: "public",
      params: idParamsSchema,
      reply: shopSchema,
    },
    ({ deps, params }) => readShop(deps, params.id),
  ),
  endpoint(
    {
      method: "get",
      path: "/merchant/shop",
      summary: "The caller's business page, which starts empty",
      access: "merchant",
      reply: shopSchema,
    },
    ({ deps, caller }) => readOwnShop(deps, caller),
  ),
  endpoint(
    {
      method: "put",
      path: "/merchant/shop",
      summary: "Save the caller's business page",
      access: "merchant",
      body: shopDraftSchema,
      reply: shopSchema,
    },
    ({ deps, caller, body }) => saveShop(deps, caller, body),
  ),
]
