import {
  type BusFeedProblem,
  type BusFeedState,
  freshnessOf,
  SECOND,
  type TownTime,
} from "@meydan/contracts"
import { type Deps, perServer } from "../../../core/deps.ts"
import { AppError } from "../../../core/errors.ts"
import { addTo, currentTimetable } from "../../timetable/index.ts"
import { daysAround, type Present } from "../intake/dated-trips.ts"
import type { Bus } from "../intake/fleet.ts"
import { currentWatch, type Watch } from "../intake/poller.ts"
import { inServiceHours } from "../network/service-hours.ts"
import { problemWith } from "./feed-state.ts"

const GOOD_FOR = 5 * SECOND

/** What riders are told at one moment. Replies are worked out from it once, and then shared. */
export type Snapshot = Present & {
  time: TownTime
  watch: Watch
  feed: BusFeedState
  problem?: BusFeedProblem
  /** The buses on the map: none while the feed is down. */
  buses: Bus[]
  busesByPattern: ReadonlyMap<string, Bus[]>
  /** The bus that stands in for each timetabled trip, by the trip's key. */
  busByTrip: ReadonlyMap<string, Bus>
}

const feedState = (deps: Deps, problem: BusFeedProblem | undefined, buses: Bus[]): BusFeedState => {
  if (!deps.vehicleFeed) return "none"
  if (problem) return "down"
  return buses.length > 0 ? "live" : "idle"
}

const takeSnapshot = (deps: Deps, now: number): Snapshot => {
  const { time } = deps.town
  const [timetable, watch] = [currentTimetable(deps), currentWatch(deps)]
  const recent = [...watch.fleet.buses.values()].filter(
    ({ sighting }) => freshnessOf(sighting.at, now) !== "gone",
  )
  const problem =
    deps.vehicleFeed &&
    problemWith(watch, recent.length, now, (instant) => inServiceHours(timetable, time, instant))
  const buses = problem ? [] : recent

  const busesByPattern = new Map<string, Bus[]>()
  const busByTrip = new Map<string, Bus>()
  for (const bus of buses) {
    if (bus.run) addTo(busesByPattern, bus.run.pattern.id, bus)
    if (bus.tripKey) busByTrip.set(bus.tripKey, bus)
  }
  const [feed, days] = [feedState(deps, problem, buses), daysAround(timetable, time, now)]
  return { now, time, timetable, days, watch, feed, problem, buses, busesByPattern, busByTrip }
}

const latest = perServer((): { snapshot?: Snapshot } => ({}))

export const currentSnapshot = (deps: Deps): Snapshot => {
  const now = deps.clock.now().getTime()
  const { snapshot } = latest(deps)
  const isCurrent =
    snapshot?.watch === currentWatch(deps) &&
    snapshot.timetable === currentTimetable(deps) &&
    Math.abs(now - snapshot.now) < GOOD_FOR
  return isCurrent ? snapshot : (latest(deps).snapshot = takeSnapshot(deps, now))
}

/** For replies that mean nothing without a working feed: an outage is never an empty list. */
export const requireLiveSnapshot = (deps: Deps): Snapshot => {
  const snapshot = currentSnapshot(deps)
  if (snapshot.feed === "down" || snapshot.feed === "none") throw new AppError("bus_feed_down")
  return snapshot
}
