import type { BaseDeps } from "../core/deps.ts"
import type { Transaction } from "./connect.ts"
import { completedSteps } from "./schema/completed-steps.ts"

/** Runs `work` once in a database's life, such as loading a town's starter content. */
export const once = (
  { db, clock }: BaseDeps,
  name: string,
  work: (tx: Transaction) => Promise<unknown>,
): Promise<void> =>
  db.transaction(async (tx) => {
    const claimed = await tx
      .insert(completedSteps)
      .values({ name, completedAt: clock.now() })
      .onConflictDoNothing()
      .returning()
    if (claimed.length > 0) await work(tx)
  })
