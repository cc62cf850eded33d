import { setTimeout as sleep } from "node:timers/promises"
import { type BusFeedProblem, SECOND } from "@meydan/contracts"
import pLimit from "p-limit"
import { type Deps, perServer } from "../../../core/deps.ts"
import type { Stop } from "../../../core/feature.ts"
import { memoizeByObject } from "../../../core/memoize.ts"
import { repeat } from "../../../core/repeat.ts"
import {
  type FeedReading,
  UnreadableFeedError,
  type VehicleFeed,
} from "../../../ports/vehicle-feed.ts"
import { createModelStore, createTracker, type Tracker } from "../../predictions/index.ts"
import { currentTimetable, type Timetable } from "../../timetable/index.ts"
import { daysAround } from "./dated-trips.ts"
import { type Fleet, NO_FLEET, processReading } from "./fleet.ts"

// Together under 15 s, so that a phone polling every 15 s learns of a hung feed within 30 s.
const PAUSE = 5 * SECOND
const TIMEOUT = 8 * SECOND

const LONGEST_WAIT_AT_START = SECOND

/** What the polls so far have found. Each poll replaces it whole. */
export type Watch = {
  fleet: Fleet
  lastReadAt?: number
  /** Since when the feed has shown no bus. */
  emptySince?: number
  failure?: { problem: BusFeedProblem; inARow: number }
}

export const getModelStore = perServer(() => createModelStore())

const trackers = perServer((deps) =>
  memoizeByObject((timetable: Timetable) =>
    createTracker(timetable, deps.town.time, getModelStore(deps)),
  ),
)

export const currentTracker = (deps: Deps): Tracker => trackers(deps)(currentTimetable(deps))

const latest = perServer((): { watch: Watch } => ({ watch: { fleet: NO_FLEET } }))

export const currentWatch = (deps: Deps): Watch => latest(deps).watch

export const readInTime = async (
  feed: VehicleFeed,
  stopping?: AbortSignal,
): Promise<FeedReading> => {
  const controller = new AbortController()
  const giveUp = (): void => controller.abort(new Error("The feed did not answer in time"))
  const timer = setTimeout(giveUp, TIMEOUT)
  stopping?.addEventListener("abort", giveUp)
  try {
    return await feed.read(controller.signal)
  } finally {
    clearTimeout(timer)
    stopping?.removeEventListener("abort", giveUp)
  }
}

const afterReading = async (deps: Deps, before: Watch, reading: FeedReading): Promise<Watch> => {
  const now = deps.clock.now().getTime()
  const timetable = currentTimetable(deps)
  const present = { timetable, now, days: daysAround(timetable, deps.town.time, now) }
  const fleet = await processReading(reading, before.fleet, currentTracker(deps), present)
  if (before.failure) deps.log.info("the bus feed is back")
  const emptySince = fleet.buses.size === 0 ? (before.emptySince ?? now) : undefined
  return { fleet, lastReadAt: now, emptySince }
}

const afterFailure = ({ log }: Deps, before: Watch, err: unknown): Watch => {
  if (!before.failure) log.warn({ err }, "reading the bus feed failed")
  const problem = err instanceof UnreadableFeedError ? "unreadable" : "unreachable"
  return { ...before, failure: { problem, inARow: (before.failure?.inARow ?? 0) + 1 } }
}

const oneAtATime = perServer(() => pLimit(1))

/** Reads the feed once. */
export const pollBuses = (deps: Deps, stopping?: AbortSignal): Promise<void> =>
  oneAtATime(deps)(async () => {
    if (!deps.vehicleFeed || stopping?.aborted) return
    const state = latest(deps)
    try {
      const reading = await readInTime(deps.vehicleFeed, stopping)
      state.watch = await afterReading(deps, state.watch, reading)
    } catch (error) {
      if (!stopping?.aborted) state.watch = afterFailure(deps, state.watch, error)
    }
  })

/** A feed that answers promptly is read before the first call, and one that hangs delays nothing. */
export const startPolling = async (deps: Deps): Promise<Stop> => {
  const starting = new AbortController()
  const firstPoll = pollBuses(deps, starting.signal)
  await Promise.race([firstPoll, sleep(LONGEST_WAIT_AT_START, undefined, { ref: false })])
  const stopRepeating = repeat(deps.log, "polling buses", PAUSE, (signal) =>
    pollBuses(deps, signal),
  )
  return async () => {
    starting.abort()
    await Promise.all([firstPoll, stopRepeating()])
  }
}
