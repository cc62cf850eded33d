import type { Command } from "commander"
import type { Endpoint } from "../http/endpoint.ts"
import type { JobHandler, Schedule } from "../jobs/job.ts"
import type { BaseDeps, Deps } from "./deps.ts"

export type Stop = () => Promise<void>

/** Opens and migrates the database for the length of `work`. */
export type WithDeps = (work: (deps: BaseDeps) => Promise<void>) => Promise<void>

/** All that one feature adds to the server. */
export type Feature = {
  endpoints?: Endpoint[]
  jobs?: JobHandler[]
  schedules?: Schedule[]
  /** Runs before the server listens: loads caches and starter content, starts pollers. */
  start?: (deps: Deps) => Promise<Stop | void>
  /** Adds subcommands to `npm run admin`. */
  commands?: (admin: Command, withDeps: WithDeps) => void
}
