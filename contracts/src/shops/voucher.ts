import { z } from "zod"
import { epochOf, HOUR, idSchema, type Instant, instantSchema, saying } from "../core/index.ts"
import { termsSchema } from "./campaign.ts"
import { shopSchema } from "./shop.ts"

export const VOUCHER_CODE_LENGTH = 8
export const VOUCHER_HOURS = 48

/** How long before a voucher expires its holder is warned. */
export const VOUCHER_LAST_CALL = 6 * HOUR

const voucherStatusSchema = z.enum(["issued", "redeemed", "expired", "refunded"])
export type VoucherStatus = z.infer<typeof voucherStatusSchema>

export const voucherSchema = termsSchema.extend({
  id: idSchema,
  campaignId: idSchema,
  shop: shopSchema,
  code: z.string(),
  status: voucherStatusSchema,
  issuedAt: instantSchema,
  expiresAt: instantSchema,
  redeemedAt: instantSchema.nullable(),
})
export type Voucher = z.infer<typeof voucherSchema>

/** A voucher expires by the clock, without waiting for a job or a connection. */
export const voucherStatusAt = (
  { status, expiresAt }: { status: VoucherStatus; expiresAt: Instant },
  now: Instant,
): VoucherStatus => (status === "issued" && epochOf(expiresAt) <= epochOf(now) ? "expired" : status)

export const redemptionSchema = z.object({
  code: z
    .string()
    .max(40)
    .overwrite((typed) => typed.replace(/[\s\-–—]/g, ""))
    .refine(
      (code) => /^\d+$/.test(code) && code.length === VOUCHER_CODE_LENGTH,
      saying({ tr: "Kupon kodu sekiz rakamdan oluşur.", en: "A voucher code has eight digits." }),
    ),
})
