import { sql } from "drizzle-orm"
import type { Transaction } from "./connect.ts"

/** Makes transactions that name the same thing run one after another, across processes. */
export const takeTurn = async (tx: Transaction, name: string): Promise<void> => {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`)
}

/** Lets any number of transactions run together, but not beside one that takes this turn. */
export const shareTurn = async (tx: Transaction, name: string): Promise<void> => {
  await tx.execute(sql`select pg_advisory_xact_lock_shared(hashtextextended(${name}, 0))`)
}
