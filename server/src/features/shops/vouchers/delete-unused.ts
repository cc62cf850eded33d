import { and, eq, sql } from "drizzle-orm"
import type { BaseDeps } from "../../../core/deps.ts"
import type { Transaction } from "../../../db/connect.ts"
import { campaigns, vouchers } from "../../../db/schema/shops.ts"
import { holdCampaign } from "../campaigns/stock.ts"
import { usable } from "../conditions.ts"

/**
 * Deletes the user's unused vouchers and returns them to stock. Call it before locking or deleting
 * the user's row: a purchase also locks the campaign first and the user second.
 */
export const deleteUnusedVouchers = async (
  { clock }: BaseDeps,
  tx: Transaction,
  userId: string,
): Promise<void> => {
  const now = clock.now()
  const isUnused = and(eq(vouchers.userId, userId), usable(now))
  const affectedCampaigns = await tx
    .selectDistinct({ id: vouchers.campaignId })
    .from(vouchers)
    .where(isUnused)
    .orderBy(vouchers.campaignId)

  for (const { id } of affectedCampaigns) {
    await holdCampaign(tx, now, id)
    const deletedRows = await tx
      .delete(vouchers)
      .where(and(eq(vouchers.campaignId, id), isUnused))
      .returning({ id: vouchers.id })
    await tx
      .update(campaigns)
      .set({ taken: sql`${campaigns.taken} - ${deletedRows.length}` })
      .where(eq(campaigns.id, id))
  }
}
