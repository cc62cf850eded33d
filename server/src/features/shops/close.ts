import { and, eq, inArray, sql } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import type { Transaction } from "../../db/connect.ts"
import { takeTurn } from "../../db/locks.ts"
import { campaigns, shops, vouchers } from "../../db/schema/shops.ts"
import { enterPoints } from "../points/index.ts"

/** Ends a merchant's campaigns and refunds unused vouchers. It does nothing for other users. */
export const closeMerchant = async (
  { clock }: BaseDeps,
  tx: Transaction,
  merchantId: string,
): Promise<void> => {
  await takeTurn(tx, `shop:${merchantId}`)
  const now = clock.now()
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
  const refunded = await tx
    .update(vouchers)
    .set({ status: "refunded" })
    .where(
      and(
        inArray(
          vouchers.campaignId,
          ended.map(({ id }) => id),
        ),
        eq(vouchers.status, "issued"),
        sql`${vouchers.expiresAt} > ${now}`,
      ),
    )
    .returning()
  for (const { id, userId, pointsCost, title, titleEn } of refunded) {
    if (!userId) continue
    const label = { tr: `İade: ${title}`, en: `Refund: ${titleEn ?? title}` }
    await enterPoints(tx, now, {
      userId,
      amount: pointsCost,
      reason: "redeem",
      cause: `refund:${id}`,
      label,
    })
  }
}
