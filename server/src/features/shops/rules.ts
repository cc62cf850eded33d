import type { CampaignState } from "@meydan/contracts"
import type { CampaignRow } from "../../db/schema/shops.ts"

export const campaignStateAt = (
  { takeDownReason, validUntil, active }: CampaignRow,
  remaining: number | null,
  now: Date,
): CampaignState => {
  if (takeDownReason !== null) return "takenDown"
  if (validUntil <= now) return "ended"
  if (!active) return "paused"
  return remaining === 0 ? "soldOut" : "running"
}
