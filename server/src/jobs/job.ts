import { sql } from "drizzle-orm"
import type { z } from "zod"
import type { Deps } from "../core/deps.ts"
import type { Queries } from "../db/connect.ts"

/** Each outside service has workers of its own, so one that hangs holds up nothing else. */
export type Lane = "general" | "push" | "mail" | "sms"

export type JobRun = {
  /** Aborts when the process is stopping: a long job should throw, to be resumed elsewhere. */
  signal: AbortSignal
  isLastAttempt: boolean
}

export type JobHandler = {
  name: string
  lane: Lane
  handle: (deps: Deps, payload: unknown, run: JobRun) => Promise<unknown>
}

type QueueOptions = {
  /** Within a lane, lower numbers go first. */
  priority?: number
  maxAttempts?: number
  /** Milliseconds to wait before the first attempt. */
  delay?: number
}

export type Job<Payload> = JobHandler & {
  /** Queues a run in the caller's transaction, so that it exists only if its cause does. */
  enqueue: (db: Queries, payload: Payload, options?: QueueOptions) => Promise<void>
  enqueueEach: (db: Queries, payloads: Payload[], options?: QueueOptions) => Promise<void>
}

/** Background work. A run that throws is tried again, with growing pauses. */
export const defineJob = <Payload>(
  name: string,
  payloadSchema: z.ZodType<Payload>,
  work: (deps: Deps, payload: Payload, run: JobRun) => Promise<void>,
  lane: Lane = "general",
): Job<Payload> => {
  const enqueueEach: Job<Payload>["enqueueEach"] = async (db, payloads, options = {}) => {
    if (payloads.length === 0) return
    const { priority = 0, maxAttempts = 12, delay = 0 } = options
    // The queue keeps time by the database's clock.
    await db.execute(sql`
      select count(*) from graphile_worker.add_jobs(array(
        select json_populate_record(null::graphile_worker.job_spec, json_build_object(
          'identifier', ${name}::text, 'payload', payload, 'priority', ${priority}::int,
          'max_attempts', ${maxAttempts}::int, 'run_at', now() + ${delay} * interval '1 ms'))
        from json_array_elements(${JSON.stringify(payloads)}::json) as payload))`)
  }
  return {
    name,
    lane,
    handle: (deps, payload, run) => work(deps, payloadSchema.parse(payload), run),
    enqueue: (db, payload, options) => enqueueEach(db, [payload], options),
    enqueueEach,
  }
}

/** Recurring work, run by one process at a time. It finds what is due by `deps.clock`. */
export type Schedule = {
  name: string
  every: "minute" | "hour"
  run: (deps: Deps) => Promise<unknown>
}
