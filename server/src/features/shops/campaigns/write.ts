import { after, type Campaign, type CampaignDraft, DAY, type Language } from "@meydan/contracts"
import { eq } from "drizzle-orm"
import type { Deps } from "../../../core/deps.ts"
import { AppError, found } from "../../../core/errors.ts"
import { requireQuota } from "../../../core/quota.ts"
import type { Transaction } from "../../../db/connect.ts"
import { type CampaignRow, campaigns } from "../../../db/schema/shops.ts"
import type { Caller } from "../../../http/endpoint.ts"
import { invalidFields } from "../../../http/input.ts"
import { attachPictures, replacePictures } from "../../media/index.ts"
import { enterShop } from "../business/page.ts"
import { holdCampaign } from "./stock.ts"
import { readCampaign } from "./read.ts"

/** Per merchant. Campaigns appear in the public feed and are never deleted. */
const MAX_CAMPAIGNS_PER_DAY = 120

/** The draft as columns, once it is known to fit the time and the vouchers already taken. */
const checkedDraft = (
  draft: CampaignDraft,
  { now, taken, language }: { now: Date; taken: number; language: Language },
): Omit<CampaignDraft, "validUntil"> & { validUntil: Date } => {
  const validUntil = new Date(draft.validUntil)
  if (validUntil <= now) {
    const problem = { tr: "İleri bir tarih seçin.", en: "Choose a time in the future." }
    throw invalidFields({ validUntil: problem[language] })
  }
  if (draft.stock !== null && draft.stock < taken) {
    const problem = {
      tr: `Stok, verilmiş kupon sayısından (${taken}) az olamaz.`,
      en: `The stock cannot be less than the vouchers already taken (${taken}).`,
    }
    throw invalidFields({ stock: problem[language] })
  }
  return { ...draft, validUntil }
}

const holdOwnCampaign = async (
  tx: Transaction,
  now: Date,
  merchant: Caller,
  id: string,
): Promise<CampaignRow> => {
  const shop = await enterShop(tx, merchant)
  const campaign = await holdCampaign(tx, now, id)
  if (campaign.shopId !== shop.id) throw new AppError("not_found")
  if (campaign.takeDownReason !== null) throw new AppError("campaign_taken_down")
  return campaign
}

export const publishCampaign = (
  { db, clock }: Deps,
  merchant: Caller,
  draft: CampaignDraft,
  language: Language,
): Promise<Campaign> =>
  db.transaction(async (tx) => {
    const now = clock.now()
    const columns = checkedDraft(draft, { now, taken: 0, language })
    const shop = await enterShop(tx, merchant)
    await requireQuota(tx, now, {
      key: `campaigns:${merchant.id}`,
      limit: MAX_CAMPAIGNS_PER_DAY,
      resetsAt: after(now, DAY),
    })
    await attachPictures(tx, merchant, [draft.pictureId], { isPublic: true })
    const { id } = found(
      await tx
        .insert(campaigns)
        .values({ ...columns, shopId: shop.id, createdAt: now })
        .returning({ id: campaigns.id }),
    )
    return readCampaign(tx, now, id)
  })

export const editCampaign = (
  { db, clock }: Deps,
  merchant: Caller,
  id: string,
  draft: CampaignDraft,
  language: Language,
): Promise<Campaign> =>
  db.transaction(async (tx) => {
    const now = clock.now()
    const { taken, pictureId } = await holdOwnCampaign(tx, now, merchant, id)
    const columns = checkedDraft(draft, { now, taken, language })
    const pictures = { before: [pictureId], after: [draft.pictureId] }
    await replacePictures(tx, merchant, pictures, { isPublic: true })
    await tx.update(campaigns).set(columns).where(eq(campaigns.id, id))
    return readCampaign(tx, now, id)
  })

/** Pauses a campaign, or resumes it. */
export const switchCampaign = (
  { db, clock }: Deps,
  merchant: Caller,
  id: string,
  active: boolean,
): Promise<Campaign> =>
  db.transaction(async (tx) => {
    const now = clock.now()
    await holdOwnCampaign(tx, now, merchant, id)
    await tx.update(campaigns).set({ active }).where(eq(campaigns.id, id))
    return readCampaign(tx, now, id)
  })
