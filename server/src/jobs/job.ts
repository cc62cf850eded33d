import { sql } from "drizzle-orm"
import type { z } from "zod"
import type { Deps } from "../core/deps.ts"
import type { Queries } from "../db/connect.ts"

/** `signal` aborts when the process is stopping: a long job should throw, to be resumed elsewhere. */
export type JobHandler = {
  name: string
  handle: (deps: Deps, payload: unknown, signal: AbortSignal) => Promise<void>
}

type QueueOptions = {
  /** Urgent jobs are taken before all others. */
  urgent?: boolean
  maxAttempts?: number
}

export type Job<Payload> = JobHandler & {
  /** Queues a run in the caller's transaction, so that it exists only if its cause does. */
  enqueue: (db: Queries, payload: Payload, options?: QueueOptions) => Promise<void>
}

/** Background work. A run that throws is tried again, with growing pauses. */
export const defineJob = <Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
  run: (deps: Deps, payload: Payload, signal: AbortSignal) => Promise<void>,
): Job<Payload> => ({
  name,
  handle: (deps, payload, signal) => run(deps, payloadSchema.parse(payload), signal),
  enqueue: async (db, payload, { urgent = false, maxAttempts = 12 } = {}) => {
    await db.execute(
      sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json,
        priority => ${urgent ? -10 : 0}, max_attempts => ${maxAttempts})`,
    )
  },
})

/** Recurring work, run by one process at a time. It finds what is due by `deps.clock`. */
export type Schedule = {
  name: string
  every: "minute" | "hour"
  run: (deps: Deps) => Promise<unknown>
}
