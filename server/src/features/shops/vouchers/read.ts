import type { Page, PageQuery, Voucher } from "@meydan/contracts"
import { and, eq, type SQL } from "drizzle-orm"
import type { Deps } from "../../../core/deps.ts"
import type { Queries } from "../../../db/connect.ts"
import { newestFirst } from "../../../db/paging.ts"
import { campaigns, shops, vouchers } from "../../../db/schema/shops.ts"
import type { Caller } from "../../../http/endpoint.ts"
import { presentVoucher, type VoucherRecord } from "../present.ts"

export const findVouchers = (
  db: Queries,
  where: SQL | undefined,
  { orderBy = [], limit = 1 }: { orderBy?: SQL[]; limit?: number } = {},
): Promise<(VoucherRecord & { id: string })[]> =>
  db
    .select({ id: vouchers.id, voucher: vouchers, shop: shops })
    .from(vouchers)
    .innerJoin(campaigns, eq(campaigns.id, vouchers.campaignId))
    .innerJoin(shops, eq(shops.id, campaigns.shopId))
    .where(where)
    .orderBy(...orderBy)
    .limit(limit)

export const listWallet = async (
  { db, clock }: Deps,
  caller: Caller,
  query: PageQuery,
): Promise<Page<Voucher>> => {
  const now = clock.now()
  const paging = newestFirst(vouchers.issuedAt, vouchers.id, query)
  return paging.toPage(
    await findVouchers(db, and(eq(vouchers.userId, caller.id), paging.where), paging),
    ({ voucher }) => voucher.issuedAt,
    (record) => presentVoucher(record, now),
  )
}
