import type { Page, PageQuery, StaffAction } from "@meydan/contracts"
import { eq, getTableColumns } from "drizzle-orm"
import type { Deps } from "../../core/deps.ts"
import { newestFirst } from "../../db/paging.ts"
import { users } from "../../db/schema/accounts.ts"
import { staffActions } from "../../db/schema/audit.ts"

export const listStaffActions = async (
  { db }: Deps,
  query: PageQuery,
): Promise<Page<StaffAction>> => {
  const paging = newestFirst(staffActions.createdAt, staffActions.id, query)
  const rows = await db
    .select({ ...getTableColumns(staffActions), staffName: users.displayName })
    .from(staffActions)
    .leftJoin(users, eq(users.id, staffActions.staffId))
    .where(paging.where)
    .orderBy(...paging.orderBy)
    .limit(paging.limit)
  return paging.toPage(
    rows,
    (row) => row.createdAt,
    (row) => ({ ...row, createdAt: row.createdAt.toISOString() }),
  )
}
