import { and, eq, inArray, sql } from "drizzle-orm"
import type { BaseDeps } from "../../../core/deps.ts"
import type { Transaction } from "../../../db/connect.ts"
import { campaigns, shops, type VoucherRow, vouchers } from "../../../db/schema/shops.ts"
import { notify } from "../../notifications/index.ts"
import { enterPoints, holdBalances } from "../../points/index.ts"
import { usable } from "../conditions.ts"
import { returnToStock } from "../campaigns/stock.ts"
import { holdShop } from "./page.ts"

const refund = async (deps: BaseDeps, tx: Transaction, voucher: VoucherRow): Promise<void> => {
  const { id, userId, pointsCost, title } = voucher
  if (!userId) return
  const titleEn = voucher.titleEn ?? title
  await enterPoints(tx, deps.clock.now(), {
    userId,
    amount: pointsCost,
    reason: "redeem",
    cause: `refund:${id}`,
    label: { tr: title, en: titleEn },
  })
  await notify(deps, tx, {
    to: userId,
    kind: "reward",
    title: { tr: "Puanlarınız iade edildi", en: "Your points were refunded" },
    body: {
      tr: `İşletme programdan ayrıldığı için şu kuponunuz iptal oldu: ${title}`,
      en: `The business has left the programme, so this voucher is cancelled: ${titleEn}`,
    },
    link: "wallet",
  })
}

/**
 * Ends a merchant's campaigns and refunds unused vouchers. It does nothing for other users.
 * Call it before changing the user's row.
 */
export const closeMerchant = async (
  deps: BaseDeps,
  tx: Transaction,
  merchantId: string,
): Promise<void> => {
  await holdShop(tx, merchantId)
  const now = deps.clock.now()
  const [shop] = await tx
    .update(shops)
    .set({ closedAt: now })
    .where(eq(shops.merchantId, merchantId))
    .returning()
  if (!shop) return

  const ended = await tx
    .update(campaigns)
    .set({ active: false, validUntil: sql`least(${campaigns.validUntil}, ${now})` })
    .where(eq(campaigns.shopId, shop.id))
    .returning({ id: campaigns.id })
  const campaignIds = ended.map(({ id }) => id)
  const holders = tx
    .select({ id: vouchers.userId })
    .from(vouchers)
    .where(and(inArray(vouchers.campaignId, campaignIds), usable(now)))
  await holdBalances(tx, holders)
  for (const campaignId of campaignIds) {
    for (const voucher of await returnToStock(tx, campaignId, usable(now), "refunded")) {
      await refund(deps, tx, voucher)
    }
  }
}
