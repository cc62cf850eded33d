import { after, DAY } from "@meydan/contracts"
import { gt, lt, sql } from "drizzle-orm"
import { type Deps, perServer } from "../../../core/deps.ts"
import { busLessons } from "../../../db/schema/buses.ts"
import type { Lesson } from "../../predictions/index.ts"
import { experienceOf } from "../intake/poller.ts"

const ROWS_PER_QUERY = 250
const KEPT_FOR = 180 * DAY

export const restoreLessons = async (deps: Deps): Promise<void> => {
  let lastKey: string | undefined = ""
  while (lastKey !== undefined) {
    const lessons: Lesson[] = await deps.db
      .select({ key: busLessons.key, values: busLessons.values })
      .from(busLessons)
      .where(gt(busLessons.key, lastKey))
      .orderBy(busLessons.key)
      .limit(ROWS_PER_QUERY * 20)
    experienceOf(deps).restore(lessons)
    lastKey = lessons.at(-1)?.key
  }
}

/** They wait here while the database is away. */
const unsavedLessons = perServer(() => new Map<string, number[]>())

/**
 * Every process sees every pass and counts it once in its own copy. Saving overwrites and never
 * adds, so a pass is learned once however many processes run.
 */
export const saveLessons = async (deps: Deps): Promise<void> => {
  const unsaved = unsavedLessons(deps)
  for (const { key, values } of experienceOf(deps).takeChanged()) unsaved.set(key, values)
  const updatedAt = deps.clock.now()
  // In one order everywhere, so that two processes cannot deadlock.
  const keys = [...unsaved.keys()].sort()
  while (keys.length > 0) {
    const batch = keys.splice(0, ROWS_PER_QUERY)
    await deps.db
      .insert(busLessons)
      .values(batch.map((key) => ({ key, values: unsaved.get(key) ?? [], updatedAt })))
      .onConflictDoUpdate({
        target: busLessons.key,
        set: { values: sql`excluded."values"`, updatedAt },
      })
    for (const key of batch) unsaved.delete(key)
  }
}

export const clearOldLessons = async ({ db, clock }: Deps): Promise<void> => {
  await db.delete(busLessons).where(lt(busLessons.updatedAt, after(clock.now(), -KEPT_FOR)))
}
