import { eq, getTableColumns } from "drizzle-orm"
import type { BaseDeps } from "../../core/deps.ts"
import type { Transaction } from "../../db/connect.ts"
import { shareTurn, takeTurn } from "../../db/locks.ts"
import { users } from "../../db/schema/accounts.ts"
import { tasks } from "../../db/schema/tasks.ts"
import { holdBalances } from "../points/index.ts"
import { rewardDeed } from "./complete.ts"
import { isDue } from "./due.ts"

const SETTLING = "settling-tasks"

/** Pays for every task that the user's latest deed completes. Call it in the deed's transaction. */
export const settleTasks = async (
  deps: BaseDeps,
  tx: Transaction,
  userId: string,
): Promise<void> => {
  // Of two check-ins that finish a trail together, the second must see the first.
  await holdBalances(tx, [userId])
  await shareTurn(tx, SETTLING)
  const due = await tx
    .select(getTableColumns(tasks))
    .from(tasks)
    .innerJoin(users, isDue)
    .where(eq(users.id, userId))
    .for("key share", { of: tasks })
  for (const task of due) await rewardDeed(deps, tx, task, [userId])
}

/** Returns once every deed that was judged against an older list of tasks is committed. */
export const awaitSettlements = ({ db }: BaseDeps): Promise<void> =>
  db.transaction((tx) => takeTurn(tx, SETTLING))
