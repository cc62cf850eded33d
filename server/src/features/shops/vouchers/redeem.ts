import { after, MINUTE, type Voucher } from "@meydan/contracts"
import { and, eq } from "drizzle-orm"
import type { Deps } from "../../../core/deps.ts"
import { AppError, found } from "../../../core/errors.ts"
import { refundQuota, requireQuota } from "../../../core/quota.ts"
import { shops, vouchers } from "../../../db/schema/shops.ts"
import type { Caller } from "../../../http/endpoint.ts"
import { usable } from "../conditions.ts"
import { presentVoucher } from "../present.ts"
import { findVouchers } from "./read.ts"

const WRONG_CODES_ALLOWED = 15
const WRONG_CODES_WINDOW = 10 * MINUTE

/** The id of the merchant's own voucher with this code. Any other code counts as a wrong guess. */
const recogniseCode = async (
  { db, clock }: Deps,
  merchant: Caller,
  code: string,
): Promise<string> => {
  const now = clock.now()
  const key = `voucher-guesses:${merchant.id}`
  const resetsAt = after(now, WRONG_CODES_WINDOW)
  // A wrong guess must be committed, so it is refused outside the transaction.
  const voucher = await db.transaction(async (tx) => {
    await requireQuota(tx, now, { key, limit: WRONG_CODES_ALLOWED, resetsAt })
    const [own] = await findVouchers(
      tx,
      and(eq(vouchers.code, code), eq(shops.merchantId, merchant.id)),
    )
    if (own) await refundQuota(tx, key)
    return own
  })
  if (!voucher) throw new AppError("voucher_not_found")
  return voucher.id
}

/** A repeat with the same key is a retry, and succeeds again. With another it is a second entry. */
export const redeemVoucher = async (
  deps: Deps,
  merchant: Caller,
  code: string,
  key: string,
): Promise<Voucher> => {
  const byId = eq(vouchers.id, await recogniseCode(deps, merchant, code))
  const now = deps.clock.now()
  await deps.db
    .update(vouchers)
    .set({ status: "redeemed", redeemedAt: now, redeemKey: key })
    .where(and(byId, usable(now)))

  const record = found(await findVouchers(deps.db, byId))
  const voucher = presentVoucher(record, now)
  if (record.voucher.redeemKey === key) return voucher
  if (voucher.status === "refunded") throw new AppError("voucher_not_found")
  throw voucher.redeemedAt
    ? new AppError("voucher_used", { at: voucher.redeemedAt })
    : new AppError("voucher_expired", { at: voucher.expiresAt })
}
