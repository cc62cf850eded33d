import type { Campaign, TakeDown } from "@meydan/contracts"
import { and, eq, isNull } from "drizzle-orm"
import type { Deps } from "../../../core/deps.ts"
import { campaigns } from "../../../db/schema/shops.ts"
import type { Caller } from "../../../http/endpoint.ts"
import { recordStaffAction } from "../../audit/index.ts"
import { notify } from "../../notifications/index.ts"
import { readCampaign } from "./read.ts"

/** Vouchers already bought stay valid. Taking it down again changes nothing. */
export const takeDownCampaign = (
  deps: Deps,
  staff: Caller,
  id: string,
  { reason }: TakeDown,
): Promise<Campaign> =>
  deps.db.transaction(async (tx) => {
    const changed = await tx
      .update(campaigns)
      .set({ active: false, takeDownReason: reason })
      .where(and(eq(campaigns.id, id), isNull(campaigns.takeDownReason)))
      .returning({ id: campaigns.id })
    const campaign = await readCampaign(tx, deps.clock.now(), id)
    if (changed.length === 0) return campaign

    const title = {
      tr: `Kampanya yayından kaldırıldı: ${campaign.title}`,
      en: `Campaign taken down: ${campaign.titleEn ?? campaign.title}`,
    }
    await recordStaffAction(deps, tx, staff, {
      action: "campaign.taken_down",
      subjectId: id,
      summary: title,
    })
    await notify(deps, tx, {
      to: campaign.merchantId ?? [],
      kind: "reward",
      title,
      body: { tr: reason, en: reason },
      link: "merchant",
    })
    return campaign
  })
