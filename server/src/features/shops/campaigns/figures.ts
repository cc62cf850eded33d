import { type CampaignFigures, shiftDay, type VoucherCounts } from "@meydan/contracts"
import { eq, sql } from "drizzle-orm"
import type { Deps } from "../../../core/deps.ts"
import { shops } from "../../../db/schema/shops.ts"
import type { Caller } from "../../../http/endpoint.ts"
import { lapsed } from "../conditions.ts"
import { readCampaign } from "./read.ts"

const DAYS_CHARTED = 14

/** `slot` is 1 for the first day charted, and 0 for everything before it. */
type Tally = { slot: number; event: keyof VoucherCounts; count: number }

const addUp = (tallies: Tally[]): VoucherCounts => {
  const counts = { issued: 0, redeemed: 0, expired: 0 }
  for (const { event, count } of tallies) counts[event] += count
  return counts
}

export const readFigures = async (
  { db, clock, town }: Deps,
  merchant: Caller,
  id: string,
): Promise<CampaignFigures> => {
  const now = clock.now()
  const campaign = await readCampaign(db, now, id, eq(shops.merchantId, merchant.id))
  const days = Array.from({ length: DAYS_CHARTED }, (_, index) =>
    shiftDay(town.time.dayOf(now), index + 1 - DAYS_CHARTED),
  )
  const midnights = days.map((day) => town.time.instantOf(day))
  const { rows } = await db.execute<Tally>(sql`
    select width_bucket(at, ${sql.param(midnights)}::timestamptz[]) as slot, event, count(*)::int
    from vouchers, lateral (values
      ('issued', issued_at),
      ('redeemed', redeemed_at),
      ('expired', case when status = 'expired' or ${lapsed(now)} then expires_at end)
    ) as events (event, at)
    where campaign_id = ${id} and at is not null
    group by slot, event`)
  return {
    campaign,
    total: addUp(rows),
    days: days.map((day, index) => ({
      day,
      ...addUp(rows.filter(({ slot }) => slot === index + 1)),
    })),
  }
}
