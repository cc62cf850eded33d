import { Logger, parseCronItems, run, type TaskList } from "graphile-worker"
import type { Deps } from "../core/deps.ts"
import { rootCause } from "../core/errors.ts"
import type { Stop } from "../core/feature.ts"
import { scrub } from "../core/log.ts"
import type { JobHandler, Schedule } from "./job.ts"

const JOBS_AT_ONCE = 6
const CRON = { minute: "* * * * *", hour: "17 * * * *" }

export const startWorker = async (
  deps: Deps,
  jobs: JobHandler[],
  schedules: Schedule[],
): Promise<Stop> => {
  const handlers = [...jobs, ...schedules.map(({ name, run }) => ({ name, handle: run }))]
  const taskList: TaskList = {}
  for (const { name, handle } of handlers) {
    taskList[name] = async (payload, { abortSignal }) => {
      try {
        await handle(deps, payload, abortSignal)
      } catch (err) {
        deps.log.warn({ err, job: name }, "job failed")
        // The queue stores this message.
        throw new Error(scrub(rootCause(err).message))
      }
    }
  }

  const runner = await run({
    pgPool: deps.db.$client,
    concurrency: JOBS_AT_ONCE,
    noHandleSignals: true,
    logger: new Logger(() => (_level, message) => deps.log.debug(scrub(message))),
    taskList,
    parsedCronItems: parseCronItems(
      schedules.map(({ name, every }) => ({
        task: name,
        match: CRON[every],
        options: { backfillPeriod: 0, maxAttempts: 1, jobKey: name },
      })),
    ),
  })
  return () => runner.stop()
}
