import { EventEmitter } from "node:events"
import { scrub, SECOND } from "@meydan/contracts"
import { Logger, run, type Runner, type RunnerOptions, type WorkerEvents } from "graphile-worker"
import type { Deps } from "../core/deps.ts"
import type { Stop } from "../core/feature.ts"
import { repeat } from "../core/repeat.ts"

/**
 * A runner gives up when it cannot record a job's end, as during a database restart. This starts
 * another in its place, and keeps `liveIds` true, so that recovery frees what the old one held.
 */
export const keepRunning = async (
  { db, log }: Deps,
  liveIds: Set<string>,
  options: RunnerOptions,
): Promise<Stop> => {
  let runner: Runner | undefined

  const start = async (): Promise<void> => {
    let id = ""
    const events = new EventEmitter() as WorkerEvents
    events.on("pool:create", ({ workerPool }) => liveIds.add((id = workerPool.id)))
    runner = await run({
      ...options,
      events,
      pgPool: db.$client,
      noHandleSignals: true,
      logger: new Logger(() => (_level, message) => log.debug(scrub(message))),
      // Unbatched, nothing awaits the record of a job's end, and its failure ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    })
    const ended = (): void => {
      liveIds.delete(id)
      runner = undefined
    }
    runner.promise.then(ended, ended)
  }

  await start()
  const stopWatching = repeat(log, "restarting the job runner", SECOND, async () => {
    if (!runner) await start()
  })
  return async () => {
    await stopWatching()
    // One that is already giving up refuses to be stopped.
    await Promise.allSettled([runner?.promise, runner?.stop()])
  }
}
