import { eq, ne, sql } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import { OperatorError } from "../../core/errors.ts"
import type { Feature } from "../../core/feature.ts"
import { users } from "../../db/schema/accounts.ts"
import { pointsEntries } from "../../db/schema/points.ts"

const MOST_NAMED = 50

/** One statement sees one moment, so the audit is exact while the server runs. */
const auditPoints = async ({ db }: BaseDeps): Promise<void> => {
  const ledger = sql`coalesce(sum(${pointsEntries.amount}), 0)`.mapWith(Number)
  const wrong = await db
    .select({ id: users.id, balance: users.points, ledger })
    .from(users)
    .leftJoin(pointsEntries, eq(pointsEntries.userId, users.id))
    .groupBy(users.id)
    .having(ne(users.points, ledger))
  if (wrong.length > 0) {
    const lines = wrong
      .slice(0, MOST_NAMED)
      .map((user) => `  user ${user.id}: balance ${user.balance}, ledger ${user.ledger}`)
    throw new OperatorError(
      [`Balances that differ from their ledger: ${wrong.length}`, ...lines].join("\n"),
    )
  }
  console.log(`Every balance equals its ledger. Accounts checked: ${await db.$count(users)}`)
}

export const commands: Feature["commands"] = (admin, withDeps) => {
  admin
    .command("audit-points")
    .description("check that every balance equals the sum of its ledger entries")
    .action(() => withDeps(auditPoints))
}
