import type {
  Campaign,
  CampaignOffer,
  CampaignQuery,
  NearestReward,
  Page,
  PageQuery,
} from "@meydan/contracts"
import { and, eq, gt, isNull, lte, or, type SQL, sql } from "drizzle-orm"
import type { Deps } from "../../../core/deps.ts"
import { found } from "../../../core/errors.ts"
import type { Queries } from "../../../db/connect.ts"
import { newestFirst } from "../../../db/paging.ts"
import { users } from "../../../db/schema/accounts.ts"
import { campaigns, shops, vouchers } from "../../../db/schema/shops.ts"
import type { Caller } from "../../../http/endpoint.ts"
import { lapsed, onOffer, usable } from "../conditions.ts"
import { type CampaignRecord, presentCampaign } from "../present.ts"

/** Counts vouchers of the campaign that the outer query is at. */
const vouchersThat = (...conditions: (SQL | undefined)[]): SQL<number> =>
  sql`(select count(*) from ${vouchers}
    where ${and(eq(vouchers.campaignId, campaigns.id), ...conditions)})`.mapWith(Number)

const heldBy = (userId: string, now: Date): SQL | undefined =>
  and(eq(vouchers.userId, userId), or(usable(now), eq(vouchers.status, "redeemed")))

const findCampaigns = (
  db: Queries,
  now: Date,
  where: SQL | undefined,
  { orderBy = [], limit = 1 }: { orderBy?: SQL[]; limit?: number } = {},
): Promise<CampaignRecord[]> =>
  db
    .select({ campaign: campaigns, shop: shops, returning: vouchersThat(lapsed(now)) })
    .from(campaigns)
    .innerJoin(shops, eq(shops.id, campaigns.shopId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit)

/** A campaign that does not meet `condition` reads as not found. */
export const readCampaign = async (
  db: Queries,
  now: Date,
  id: string,
  condition?: SQL,
): Promise<Campaign> =>
  presentCampaign(found(await findCampaigns(db, now, and(eq(campaigns.id, id), condition))), now)

/** The vouchers that count towards a person's limit: an expired one does not. */
export const countHeld = (
  db: Queries,
  now: Date,
  campaignId: string,
  userId: string,
): Promise<number> =>
  db.$count(vouchers, and(eq(vouchers.campaignId, campaignId), heldBy(userId, now)))

export const readOffer = async (
  { db, clock }: Deps,
  caller: Caller | undefined,
  id: string,
): Promise<CampaignOffer> => {
  const now = clock.now()
  const campaign = await readCampaign(db, now, id, isNull(campaigns.takeDownReason))
  return { ...campaign, held: caller ? await countHeld(db, now, id, caller.id) : 0 }
}

const pageOfCampaigns = async (
  { db, clock }: Deps,
  where: SQL | undefined,
  query: PageQuery,
): Promise<Page<Campaign>> => {
  const now = clock.now()
  const paging = newestFirst(campaigns.createdAt, campaigns.id, query)
  return paging.toPage(
    (await findCampaigns(db, now, and(where, paging.where), paging)).map((record) => ({
      ...record,
      id: record.campaign.id,
    })),
    ({ campaign }) => campaign.createdAt,
    (record) => presentCampaign(record, now),
  )
}

export const listOffers = (
  deps: Deps,
  { shopId, maxCost, ...query }: CampaignQuery,
): Promise<Page<Campaign>> =>
  pageOfCampaigns(
    deps,
    and(
      onOffer(deps.clock.now()),
      shopId === undefined ? undefined : eq(campaigns.shopId, shopId),
      maxCost === undefined ? undefined : lte(campaigns.pointsCost, maxCost),
    ),
    query,
  )

export const listOwnCampaigns = (
  deps: Deps,
  merchant: Caller,
  query: PageQuery,
): Promise<Page<Campaign>> => pageOfCampaigns(deps, eq(shops.merchantId, merchant.id), query)

/** Paused campaigns are listed too, since their merchant can resume them at any time. */
export const listCampaignsForStaff = (deps: Deps, query: PageQuery): Promise<Page<Campaign>> =>
  pageOfCampaigns(deps, gt(campaigns.validUntil, deps.clock.now()), query)

/** The cheapest reward that is still out of reach or, with none, the dearest within it. */
export const findNearestReward = async (
  { db, clock }: Deps,
  caller: Caller,
): Promise<NearestReward> => {
  const now = clock.now()
  const balance = db.select({ points: users.points }).from(users).where(eq(users.id, caller.id))
  const available = and(
    onOffer(now),
    or(isNull(campaigns.stock), gt(campaigns.stock, campaigns.taken)),
    gt(campaigns.limitPerPerson, vouchersThat(heldBy(caller.id, now))),
  )
  const [nearest] = await findCampaigns(db, now, available, {
    orderBy: [
      lte(campaigns.pointsCost, balance),
      sql`abs(${campaigns.pointsCost} - ${balance}), ${campaigns.id}`,
    ],
  })
  return { campaign: nearest ? presentCampaign(nearest, now) : null }
}
