import {
  idempotencyHeadersSchema,
  idParamsSchema,
  pageQuerySchema,
  pageSchema,
  purchaseSchema,
  redemptionSchema,
  voucherSchema,
} from "@meydan/contracts"
import { endpoint } from "../../../http/endpoint.ts"
import { buyVoucher } from "./buy.ts"
import { listWallet } from "./read.ts"
import { redeemVoucher } from "./redeem.ts"

export const voucherEndpoints = [
  endpoint(
    {
      method: "post",
      path: "/campaigns/{id}/vouchers",
      summary: "Buy a voucher with points. The same key returns the same voucher",
      access: "signedIn",
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      body: purchaseSchema,
      reply: voucherSchema,
      status: 201,
    },
    ({ deps, caller, params, headers, body }) =>
      buyVoucher(deps, caller, {
        campaignId: params.id,
        key: headers["idempotency-key"],
        agreedCost: body.pointsCost ?? null,
      }),
  ),
  endpoint(
    {
      method: "get",
      path: "/vouchers",
      summary: "The caller's vouchers, newest first",
      access: "signedIn",
      query: pageQuerySchema,
      reply: pageSchema(voucherSchema),
    },
    ({ deps, caller, query }) => listWallet(deps, caller, query),
  ),
  endpoint(
    {
      method: "post",
      path: "/vouchers/redeem",
      summary: "Accept a voucher at the counter, once. The same key shows success again",
      access: "merchant",
      headers: idempotencyHeadersSchema,
      body: redemptionSchema,
      reply: voucherSchema,
    },
    ({ deps, caller, headers, body }) =>
      redeemVoucher(deps, caller, body.code, headers["idempotency-key"]),
  ),
]
