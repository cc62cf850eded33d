import {
  type Campaign,
  type Shop,
  type Terms,
  type Voucher,
  voucherStatusAt,
} from "@meydan/contracts"
import type { CampaignRow, ShopRow, VoucherRow } from "../../db/schema/shops.ts"
import { campaignStateAt } from "./rules.ts"

export const presentShop = (shop: ShopRow): Shop => ({
  id: shop.id,
  name: shop.name,
  category: shop.category,
  address: shop.address,
  openingHours: shop.openingHours,
  point: shop.lat === null || shop.lng === null ? null : { lat: shop.lat, lng: shop.lng },
  pictureId: shop.pictureId,
})

const termsOf = (row: Terms): Terms => ({
  title: row.title,
  titleEn: row.titleEn,
  description: row.description,
  descriptionEn: row.descriptionEn,
  pointsCost: row.pointsCost,
})

/** `returning` counts the vouchers that have lapsed since the last sweep. */
export type CampaignRecord = { campaign: CampaignRow; shop: ShopRow; returning: number }

export const presentCampaign = (
  { campaign, shop, returning }: CampaignRecord,
  now: Date,
): Campaign => {
  const remaining = campaign.stock === null ? null : campaign.stock - campaign.taken + returning
  const state = campaignStateAt(campaign, remaining, now)
  return {
    ...termsOf(campaign),
    id: campaign.id,
    merchantId: shop.merchantId,
    shop: presentShop(shop),
    pictureId: campaign.pictureId,
    validUntil: campaign.validUntil.toISOString(),
    active: state === "running" || state === "soldOut",
    state,
    takeDownReason: campaign.takeDownReason,
    limitPerPerson: campaign.limitPerPerson,
    stock: campaign.stock,
    remaining,
  }
}

export type VoucherRecord = { voucher: VoucherRow; shop: ShopRow }

export const presentVoucher = ({ voucher, shop }: VoucherRecord, now: Date): Voucher => ({
  ...termsOf(voucher),
  id: voucher.id,
  campaignId: voucher.campaignId,
  shop: presentShop(shop),
  code: voucher.code,
  status: voucherStatusAt(voucher, now),
  issuedAt: voucher.issuedAt.toISOString(),
  expiresAt: voucher.expiresAt.toISOString(),
  redeemedAt: voucher.redeemedAt?.toISOString() ?? null,
})
