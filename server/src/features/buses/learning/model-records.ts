import { after, DAY } from "@meydan/contracts"
import { gt, lt, sql } from "drizzle-orm"
import { type Deps, perServer } from "../../../core/deps.ts"
import { busModelRecords } from "../../../db/schema/buses.ts"
import type { ModelRecord } from "../../predictions/index.ts"
import { getModelStore } from "../intake/poller.ts"

const WRITE_BATCH_SIZE = 250
const READ_BATCH_SIZE = 5000
const RETENTION_MS = 180 * DAY

export const loadModelRecords = async (deps: Deps): Promise<void> => {
  let lastKey: string | undefined = ""
  while (lastKey !== undefined) {
    const records: ModelRecord[] = await deps.db
      .select({ key: busModelRecords.key, values: busModelRecords.values })
      .from(busModelRecords)
      .where(gt(busModelRecords.key, lastKey))
      .orderBy(busModelRecords.key)
      .limit(READ_BATCH_SIZE)
    getModelStore(deps).loadRecords(records)
    lastKey = records.at(-1)?.key
  }
}

/** Buffers changed records until they are written, so a database outage loses none. */
const getUnsavedRecords = perServer(() => new Map<string, number[]>())

/**
 * Every process trains its own copy of the model on the whole feed. Saving overwrites a record
 * instead of merging it, so an observation counts once for any number of processes.
 */
export const saveModelRecords = async (deps: Deps): Promise<void> => {
  const unsaved = getUnsavedRecords(deps)
  for (const { key, values } of getModelStore(deps).drainChanged()) unsaved.set(key, values)
  const updatedAt = deps.clock.now()
  // A consistent lock order prevents deadlocks between processes.
  const keys = [...unsaved.keys()].sort()
  while (keys.length > 0) {
    const batch = keys.splice(0, WRITE_BATCH_SIZE)
    await deps.db
      .insert(busModelRecords)
      .values(batch.map((key) => ({ key, values: unsaved.get(key) ?? [], updatedAt })))
      .onConflictDoUpdate({
        target: busModelRecords.key,
        set: { values: sql`excluded."values"`, updatedAt },
      })
    for (const key of batch) unsaved.delete(key)
  }
}

export const deleteExpiredModelRecords = async ({ db, clock }: Deps): Promise<void> => {
  const cutoff = after(clock.now(), -RETENTION_MS)
  await db.delete(busModelRecords).where(lt(busModelRecords.updatedAt, cutoff))
}
