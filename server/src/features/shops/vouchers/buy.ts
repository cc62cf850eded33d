import { purchaseObstacle, type Voucher, VOUCHER_CODE_LENGTH } from "@meydan/contracts"
import { and, eq } from "drizzle-orm"
import { type Deps, perServer } from "../../../core/deps.ts"
import { AppError, found, rootCause } from "../../../core/errors.ts"
import { randomDigits } from "../../../core/secrets.ts"
import type { Transaction } from "../../../db/connect.ts"
import { vouchers } from "../../../db/schema/shops.ts"
import type { Caller } from "../../../http/endpoint.ts"
import { holdBalances } from "../../points/index.ts"
import { countHeld, readCampaign } from "../campaigns/read.ts"
import { presentVoucher, type VoucherRecord } from "../present.ts"
import { holdCampaign } from "../campaigns/stock.ts"
import { type Order, preparePurchase } from "./purchase-statement.ts"
import { findVouchers } from "./read.ts"

/** The class of PostgreSQL's error codes for a broken constraint. */
const CONSTRAINT_VIOLATION = "23"

const purchase = perServer(({ db }) => preparePurchase(db))

/** Serves nearly every purchase. A refusal, a retry or a lost race gives nothing. */
const buyAtOnce = async (deps: Deps, order: Order): Promise<VoucherRecord | undefined> => {
  try {
    const code = randomDigits(VOUCHER_CODE_LENGTH)
    return (await purchase(deps).execute({ ...order, code }))[0]
  } catch (error) {
    if (rootCause(error).code?.startsWith(CONSTRAINT_VIOLATION)) return undefined
    throw error
  }
}

const unusedCode = async (tx: Transaction): Promise<string> => {
  const code = randomDigits(VOUCHER_CODE_LENGTH)
  return (await tx.$count(vouchers, eq(vouchers.code, code))) === 0 ? code : unusedCode(tx)
}

/** Holds the campaign and the balance still, so it can say exactly why not, or else buy. */
const buyInTurn = async (tx: Transaction, order: Order): Promise<VoucherRecord> => {
  const { userId, key, agreedCost, now } = order
  const { id, pointsCost } = await holdCampaign(tx, now, order.campaignId)
  const { points } = found(await holdBalances(tx, [userId]))

  const [earlier] = await findVouchers(
    tx,
    and(eq(vouchers.userId, userId), eq(vouchers.purchaseKey, key)),
  )
  if (earlier?.voucher.campaignId === id) return earlier
  if (earlier) throw new AppError("purchase_key_reused")

  const campaign = await readCampaign(tx, now, id)
  if (campaign.active && (agreedCost ?? pointsCost) !== pointsCost) {
    throw new AppError("campaign_price_changed", { pointsCost })
  }
  const held = await countHeld(tx, now, id, userId)
  const obstacle = purchaseObstacle({ ...campaign, held }, points)
  if (obstacle === "insufficient_points") {
    throw new AppError(obstacle, { missing: pointsCost - points })
  }
  if (obstacle) throw new AppError(obstacle)
  return found(await preparePurchase(tx).execute({ ...order, code: await unusedCode(tx) }))
}

export const buyVoucher = async (
  deps: Deps,
  buyer: Caller,
  wish: Pick<Order, "campaignId" | "key" | "agreedCost">,
): Promise<Voucher> => {
  const order = { ...wish, userId: buyer.id, now: deps.clock.now() }
  const bought =
    (await buyAtOnce(deps, order)) ?? (await deps.db.transaction((tx) => buyInTurn(tx, order)))
  return presentVoucher(bought, order.now)
}
