import { sql } from "drizzle-orm"
import type { Queries, Transaction } from "../../db/connect.ts"
import { pharmacyRevision } from "../../db/schema/pharmacies.ts"

/** Call it first in every write: it invalidates cached responses, and its row lock serialises writers. */
export const incrementRevision = async (tx: Transaction): Promise<void> => {
  await tx
    .insert(pharmacyRevision)
    .values({ revision: 1 })
    .onConflictDoUpdate({
      target: pharmacyRevision.id,
      set: { revision: sql`${pharmacyRevision.revision} + 1` },
    })
}

export const getRevision = async (db: Queries): Promise<number> => {
  const [row] = await db.select().from(pharmacyRevision)
  return row?.revision ?? 0
}
