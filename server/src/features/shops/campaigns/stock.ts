import { and, eq, type SQL, sql } from "drizzle-orm"
import type { Deps } from "../../../core/deps.ts"
import { found } from "../../../core/errors.ts"
import type { Transaction } from "../../../db/connect.ts"
import { type CampaignRow, campaigns, type VoucherRow, vouchers } from "../../../db/schema/shops.ts"
import { lapsed } from "../conditions.ts"

/** Ends some of a campaign's waiting vouchers. The caller must hold the campaign's row. */
export const returnToStock = async (
  tx: Transaction,
  campaignId: string,
  which: SQL,
  status: "expired" | "refunded",
): Promise<VoucherRow[]> => {
  const returned = await tx
    .update(vouchers)
    .set({ status })
    .where(and(eq(vouchers.campaignId, campaignId), which))
    .returning()
  if (returned.length > 0) {
    await tx
      .update(campaigns)
      .set({ taken: sql`${campaigns.taken} - ${returned.length}` })
      .where(eq(campaigns.id, campaignId))
  }
  return returned
}

/** Makes other changes to a campaign wait, and brings its stock up to date. */
export const holdCampaign = async (
  tx: Transaction,
  now: Date,
  id: string,
): Promise<CampaignRow> => {
  const campaign = found(
    await tx.select().from(campaigns).where(eq(campaigns.id, id)).for("no key update"),
  )
  const expired = await returnToStock(tx, id, lapsed(now), "expired")
  return { ...campaign, taken: campaign.taken - expired.length }
}

export const expireVouchers = async ({ db, clock }: Deps): Promise<void> => {
  const now = clock.now()
  const due = await db.selectDistinct({ id: vouchers.campaignId }).from(vouchers).where(lapsed(now))
  for (const { id } of due) await db.transaction((tx) => holdCampaign(tx, now, id))
}
