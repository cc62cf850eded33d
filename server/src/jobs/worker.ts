import { scrub } from "@meydan/contracts"
import { parseCronItems, type Task } from "graphile-worker"
import type { Deps } from "../core/deps.ts"
import { rootCause } from "../core/errors.ts"
import type { Stop } from "../core/feature.ts"
import type { JobHandler, Lane, Schedule } from "./job.ts"
import { startRecovery } from "./recovery.ts"
import { keepRunning } from "./runner.ts"

const LANES: { lane: Lane; concurrency: number }[] = [
  { lane: "general", concurrency: 4 },
  { lane: "push", concurrency: 4 },
  { lane: "mail", concurrency: 6 },
  // Few, so that the gateway always has room for a sign-in code.
  { lane: "sms", concurrency: 2 },
]

const CRON = { minute: "* * * * *", hour: "17 * * * *" }

const taskOf =
  (deps: Deps, { name, handle }: JobHandler): Task =>
  async (payload, { abortSignal: signal, job }) => {
    try {
      await handle(deps, payload, { signal, isLastAttempt: job.attempts >= job.max_attempts })
    } catch (err) {
      deps.log.warn({ err, job: name }, "job failed")
      // The queue stores this message.
      throw new Error(scrub(rootCause(err).message))
    }
  }

export const startWorker = async (
  deps: Deps,
  jobs: JobHandler[],
  schedules: Schedule[],
): Promise<Stop> => {
  const handlers = [
    ...jobs,
    ...schedules.map(({ name, run }): JobHandler => ({ name, lane: "general", handle: run })),
  ]
  const cronItems = schedules.map(({ name, every }) => ({
    task: name,
    match: CRON[every],
    options: { backfillPeriod: 0, maxAttempts: 1, jobKey: name },
  }))

  const runnerIds = new Set<string>()
  const stops = await Promise.all(
    LANES.map(({ lane, concurrency }) =>
      keepRunning(deps, runnerIds, {
        concurrency,
        taskList: Object.fromEntries(
          handlers.filter((job) => job.lane === lane).map((job) => [job.name, taskOf(deps, job)]),
        ),
        parsedCronItems: parseCronItems(lane === "general" ? cronItems : []),
      }),
    ),
  )
  const stopRecovery = startRecovery(deps, runnerIds)
  return async () => {
    await Promise.all(stops.map((stop) => stop()))
    await stopRecovery()
  }
}
