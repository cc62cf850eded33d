import { codeRequestSchema, idParamsSchema, merchantAccountSchema } from "@meydan/contracts"
import { endpoint } from "../../http/endpoint.ts"
import { grantMerchant, listMerchants, revokeMerchant } from "./merchants.ts"

export const endpoints = [
  endpoint(
    {
      method: "get",
      path: "/staff/merchants",
      summary: "The accounts that have the merchant role",
      access: "staff",
      reply: merchantAccountSchema.array(),
    },
    ({ deps }) => listMerchants(deps),
  ),
  endpoint(
    {
      method: "post",
      path: "/staff/merchants",
      summary: "Give an address the merchant role, creating the account if needed",
      access: "staff",
      body: codeRequestSchema,
      reply: merchantAccountSchema,
      status: 201,
    },
    ({ deps, caller, body }) => grantMerchant(deps, caller, body.address),
  ),
  endpoint(
    {
      method: "delete",
      path: "/staff/merchants/{id}",
      summary: "Revoke the merchant role, ending its campaigns and refunding unused vouchers",
      access: "staff",
      params: idParamsSchema,
    },
    ({ deps, caller, params }) => revokeMerchant(deps, caller, params.id),
  ),
]
