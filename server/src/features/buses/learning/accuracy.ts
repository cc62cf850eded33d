import { after, type BusFeedHealth, DAY, HOUR } from "@meydan/contracts"
import { gt, lt } from "drizzle-orm"
import { type Deps, perServer } from "../../../core/deps.ts"
import { busAccuracy } from "../../../db/schema/buses.ts"
import { type AccuracyCounts, summariseAccuracy } from "../../predictions/index.ts"
import { currentTracker } from "../intake/poller.ts"

const WEEK = 7 * DAY

const mergeCounts = (total: AccuracyCounts, counts: AccuracyCounts): AccuracyCounts =>
  counts.map(({ checked, accurate, errorSeconds }, index) => ({
    checked: checked + (total[index]?.checked ?? 0),
    accurate: accurate + (total[index]?.accurate ?? 0),
    errorSeconds: errorSeconds + (total[index]?.errorSeconds ?? 0),
  }))

const getCurrentHour = perServer(() => ({ start: 0, counts: [] as AccuracyCounts }))

/** All processes evaluate the same arrivals, so an hour stores their largest count, not the sum. */
export const saveAccuracy = async (deps: Deps): Promise<void> => {
  const currentHour = getCurrentHour(deps)
  const start = Math.floor(deps.clock.now().getTime() / HOUR) * HOUR
  const previousCounts = currentHour.start === start ? currentHour.counts : []
  const counts = mergeCounts(previousCounts, currentTracker(deps).drainAccuracy())
  Object.assign(currentHour, { start, counts })
  const checked = summariseAccuracy(counts)?.checked
  if (!checked) return
  await deps.db
    .insert(busAccuracy)
    .values({ hour: new Date(start), checked, counts })
    .onConflictDoUpdate({
      target: busAccuracy.hour,
      set: { checked, counts },
      setWhere: lt(busAccuracy.checked, checked),
    })
}

export const getLastWeekAccuracy = async ({
  db,
  clock,
}: Deps): Promise<BusFeedHealth["accuracy"]> => {
  const rows = await db
    .select({ counts: busAccuracy.counts })
    .from(busAccuracy)
    .where(gt(busAccuracy.hour, after(clock.now(), -WEEK)))
  return summariseAccuracy(
    rows.map(({ counts }) => counts as AccuracyCounts).reduce(mergeCounts, []),
  )
}

export const clearOldAccuracy = async ({ db, clock }: Deps): Promise<void> => {
  await db.delete(busAccuracy).where(lt(busAccuracy.hour, after(clock.now(), -WEEK)))
}
