import { VOUCHER_HOURS } from "@meydan/contracts"
import { getTableColumns, type Query, sql } from "drizzle-orm"
import type { Queries } from "../../../db/connect.ts"
import { shops, vouchers } from "../../../db/schema/shops.ts"
import { entering } from "../../points/index.ts"
import { onOffer } from "../conditions.ts"
import type { VoucherRecord } from "../present.ts"

export type Order = {
  campaignId: string
  userId: string
  key: string
  /** Null accepts any price. */
  agreedCost: number | null
  now: Date
}

type PurchaseStatement = {
  execute: (values: Order & { code: string }) => Promise<VoucherRecord[]>
  getQuery: () => Query
}

const campaignId = sql`${sql.placeholder("campaignId")}::uuid`
const userId = sql`${sql.placeholder("userId")}::uuid`
const key = sql`${sql.placeholder("key")}::text`
const code = sql`${sql.placeholder("code")}::text`
const agreedCost = sql`${sql.placeholder("agreedCost")}::int`
const now = sql`${sql.placeholder("now")}::timestamptz`

const countEarlier = sql`
  select count(*) as bought, count(*) filter (where status in ('issued', 'redeemed')) as held
  from vouchers where campaign_id = ${campaignId} and user_id = ${userId}`

const takeFromStock = sql`
  update campaigns set taken = taken + 1
  where id = ${campaignId} and ${onOffer(now)}
    and (stock is null or taken < stock)
    and limit_per_person > (select held from earlier)
    and points_cost = coalesce(${agreedCost}, points_cost)
    and points_cost <= (select points from users where id = ${userId})
    and not exists (select from vouchers where user_id = ${userId} and purchase_key = ${key})
  returning *`

const issueVoucher = sql`
  insert into vouchers (
    campaign_id, title, title_en, description, description_en, points_cost,
    user_id, turn, code, purchase_key, issued_at, expires_at)
  select id, title, title_en, description, description_en, points_cost,
    ${userId}, bought + 1, ${code}, ${key}, ${now}, ${now} + make_interval(hours => ${VOUCHER_HOURS})
  from sold, earlier
  returning *`

const charge = sql`
  select user_id, -points_cost, 'redeem', id::text,
    jsonb_build_object('tr', title, 'en', coalesce(title_en, title)),
    issued_at
  from issued`

/**
 * A whole purchase in one round trip. It yields nothing if the order cannot be met. If a parallel
 * purchase has made its counts stale, a constraint fails it: the turn, the key or the balance.
 */
export const preparePurchase = (db: Queries): PurchaseStatement => {
  const issued = db.$with("issued", { voucher: getTableColumns(vouchers) }).as(issueVoucher)
  return db
    .with(
      db.$with("earlier", {}).as(countEarlier),
      db.$with("sold", {}).as(takeFromStock),
      issued,
      ...entering(db, charge),
    )
    .select({ voucher: issued.voucher, shop: shops })
    .from(issued)
    .innerJoin(shops, sql`${shops.id} = (select shop_id from sold)`)
    .prepare("buy_voucher")
}
