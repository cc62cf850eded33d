import type { PointsReason, Wording } from "@meydan/contracts"
import { type SQL, sql, type WithSubquery } from "drizzle-orm"
import type { Queries, Transaction } from "../../db/connect.ts"

export type NewEntry = {
  userId: string
  amount: number
  reason: PointsReason
  /** What it is for, such as a place's id. A user has one entry for each reason and cause. */
  cause: string
  /** The name of what it is for. The history puts the reason in front. */
  label: Wording
}

/**
 * The one way into the ledger: `with` clauses that write the entries and move the balances in the
 * same statement. `source` yields at most one row a user, in the order of the columns below.
 * A cause that was already paid is skipped, and `entered` holds the rest. A balance that would go
 * negative fails the whole statement.
 */
export const entering = (db: Queries, source: SQL): WithSubquery[] => [
  db.$with("entered", {}).as(sql`
    insert into points_entries (user_id, amount, reason, cause, label, created_at)
    ${source}
    on conflict (user_id, reason, cause) do nothing
    returning user_id, amount`),
  db.$with("balanced", {}).as(sql`
    update users set points = points + entered.amount
    from entered where users.id = entered.user_id`),
]

/** Returns the amount entered: 0 if the cause was already paid. */
export const enterPoints = async (
  tx: Transaction,
  now: Date,
  { userId, amount, reason, cause, label }: NewEntry,
): Promise<number> => {
  const row = sql`values (${userId}, ${amount}, ${reason}, ${cause}, ${JSON.stringify(label)}, ${now})`
  const [entered] = await tx
    .with(...entering(tx, row))
    .select({ amount: sql<number>`amount` })
    .from(sql`entered`)
  return entered?.amount ?? 0
}
