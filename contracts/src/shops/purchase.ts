import { z } from "zod"
import { campaignDraftSchema, type CampaignOffer } from "./campaign.ts"

export const purchaseSchema = z.object({
  /** The price that the buyer agreed to. At any other, the purchase is refused. */
  pointsCost: campaignDraftSchema.shape.pointsCost.optional(),
})

export type PurchaseObstacle =
  "campaign_closed" | "campaign_limit_reached" | "campaign_sold_out" | "insufficient_points"

/** Why someone with this balance cannot buy a voucher now, if they cannot. */
export const purchaseObstacle = (
  offer: CampaignOffer,
  balance: number,
): PurchaseObstacle | undefined => {
  if (!offer.active) return "campaign_closed"
  if (offer.held >= offer.limitPerPerson) return "campaign_limit_reached"
  if (offer.remaining === 0) return "campaign_sold_out"
  return balance < offer.pointsCost ? "insufficient_points" : undefined
}
