import { type SQL, sql, type SQLWrapper } from "drizzle-orm"
import { campaigns, vouchers } from "../../db/schema/shops.ts"

/** The campaigns that residents see: not paused, taken down or past their end. */
export const onOffer = (now: Date | SQLWrapper): SQL =>
  sql`(${campaigns.active} and ${campaigns.validUntil} > ${now})`

/** Vouchers that can be used at the counter. */
export const usable = (now: Date): SQL =>
  sql`(${vouchers.status} = 'issued' and ${vouchers.expiresAt} > ${now})`

/** Vouchers whose time is up, but which have not been returned to stock yet. */
export const lapsed = (now: Date): SQL =>
  sql`(${vouchers.status} = 'issued' and ${vouchers.expiresAt} <= ${now})`
