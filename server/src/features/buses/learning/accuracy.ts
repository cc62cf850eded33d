import { after, type BusFeedHealth, DAY, HOUR } from "@meydan/contracts"
import { gt, lt } from "drizzle-orm"
import { type Deps, perServer } from "../../../core/deps.ts"
import { busAccuracy } from "../../../db/schema/buses.ts"
import { type AccuracyTally, summariseAccuracy } from "../../predictions/index.ts"
import { currentTracker } from "../intake/poller.ts"

const WEEK = 7 * DAY

const addUp = (total: AccuracyTally, more: AccuracyTally): AccuracyTally =>
  more.map(({ asked, accurate, errorSeconds }, horizon) => ({
    asked: asked + (total[horizon]?.asked ?? 0),
    accurate: accurate + (total[horizon]?.accurate ?? 0),
    errorSeconds: errorSeconds + (total[horizon]?.errorSeconds ?? 0),
  }))

const thisHour = perServer(() => ({ start: 0, tally: [] as AccuracyTally }))

/** Processes check the same passes, so an hour keeps the fullest of their counts, not the sum. */
export const saveAccuracy = async (deps: Deps): Promise<void> => {
  const own = thisHour(deps)
  const start = Math.floor(deps.clock.now().getTime() / HOUR) * HOUR
  const tally = addUp(own.start === start ? own.tally : [], currentTracker(deps).takeAccuracy())
  Object.assign(own, { start, tally })
  const checked = summariseAccuracy(tally)?.checked
  if (!checked) return
  await deps.db
    .insert(busAccuracy)
    .values({ hour: new Date(start), checked, tally })
    .onConflictDoUpdate({
      target: busAccuracy.hour,
      set: { checked, tally },
      setWhere: lt(busAccuracy.checked, checked),
    })
}

export const lastWeeksAccuracy = async ({
  db,
  clock,
}: Deps): Promise<BusFeedHealth["accuracy"]> => {
  const hours = await db
    .select({ tally: busAccuracy.tally })
    .from(busAccuracy)
    .where(gt(busAccuracy.hour, after(clock.now(), -WEEK)))
  return summariseAccuracy(hours.map(({ tally }) => tally as AccuracyTally).reduce(addUp, []))
}

export const clearOldAccuracy = async ({ db, clock }: Deps): Promise<void> => {
  await db.delete(busAccuracy).where(lt(busAccuracy.hour, after(clock.now(), -WEEK)))
}
