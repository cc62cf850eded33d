import { z } from "zod"

export const voucherStatusSchema = z.enum(["issued", "redeemed", "expired", "refunded"])
export type VoucherStatus = z.infer<typeof voucherStatusSchema>
