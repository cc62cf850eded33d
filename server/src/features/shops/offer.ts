import { type Placeholder, type SQL, sql } from "drizzle-orm"
import { campaigns } from "../../db/schema/shops.ts"

/** The campaigns that residents see: not paused, taken down or past their end. */
export const onOffer = (now: Date | Placeholder): SQL =>
  sql`(${campaigns.active} and ${campaigns.validUntil} > ${now})`
