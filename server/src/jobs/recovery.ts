import { SECOND } from "@meydan/contracts"
import { lt, sql } from "drizzle-orm"
import type { Deps } from "../core/deps.ts"
import type { Stop } from "../core/feature.ts"
import { repeat } from "../core/repeat.ts"
import type { Database } from "../db/connect.ts"
import { jobRunners } from "../db/schema/job-runners.ts"

const HEARTBEAT = 5 * SECOND

/** By the database's clock, which stamps the queue's locks and is the same for every process. */
const SILENT_SINCE = sql`now() - interval '30 seconds'`

/** After a database outage everyone looks silent, so the others get time to speak up first. */
const HEARTBEATS_BEFORE_JUDGING = 3

const recordHeartbeat = async (db: Database, runnerIds: string[]): Promise<void> => {
  if (runnerIds.length === 0) return
  await db
    .insert(jobRunners)
    .values(runnerIds.map((id) => ({ id, seenAt: sql`now()` })))
    .onConflictDoUpdate({ target: jobRunners.id, set: { seenAt: sql`now()` } })
}

export const freeAbandonedJobs = async (db: Database): Promise<void> => {
  await db.delete(jobRunners).where(lt(jobRunners.seenAt, SILENT_SINCE))
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < ${SILENT_SINCE} and locked_by not in (select id from ${jobRunners})
    having count(*) > 0`)
}

/** The queue alone would leave a dead process's jobs locked for four hours. */
export const startRecovery = ({ db, log }: Deps, runnerIds: ReadonlySet<string>): Stop => {
  let heartbeatsInARow = 0
  return repeat(log, "job recovery", HEARTBEAT, async () => {
    try {
      await recordHeartbeat(db, [...runnerIds])
    } catch (error) {
      heartbeatsInARow = 0
      throw error
    }
    if (++heartbeatsInARow >= HEARTBEATS_BEFORE_JUDGING) await freeAbandonedJobs(db)
  })
}
