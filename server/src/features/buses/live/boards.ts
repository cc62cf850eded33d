import { type Arrival, fold, matchesSearch, type StopBoard } from "@meydan/contracts"
import type { Deps } from "../../../core/deps.ts"
import { memoizeByObject } from "../../../core/memoize.ts"
import type { Stop } from "../../timetable/index.ts"
import { presentStop } from "../network/present.ts"
import { arrivalsIn } from "./arrivals.ts"
import { currentSnapshot, type Snapshot } from "./snapshot.ts"

const SOONEST_ARRIVAL_COUNT = 12
const MAX_STOPS_PER_NAME = 4

/** Keeps the soonest arrivals plus the first of each line and headsign, so that no line is omitted. */
const limitArrivals = (arrivals: Arrival[]): Arrival[] =>
  arrivals.filter(
    ({ lineId, headsign }, index) =>
      index < SOONEST_ARRIVAL_COUNT ||
      index ===
        arrivals.findIndex((other) => other.lineId === lineId && other.headsign === headsign),
  )

const getBoardCache = memoizeByObject((snapshot: Snapshot) =>
  memoizeByObject((stop: Stop): StopBoard => ({
    stop: presentStop(snapshot.timetable, stop),
    arrivals: limitArrivals(arrivalsIn(snapshot)(stop)),
  })),
)

export const stopBoards = (deps: Deps, stopIds: string[]): StopBoard[] => {
  const snapshot = currentSnapshot(deps)
  return stopIds
    .flatMap((id) => snapshot.timetable.stops.get(id) ?? [])
    .map(getBoardCache(snapshot))
}

/** The next buses at the stops that best fit a name, such as both sides of one street. */
export const findStopBoards = (deps: Deps, stopName: string): StopBoard[] => {
  const snapshot = currentSnapshot(deps)
  const foldedName = fold(stopName)
  if (!foldedName) return []
  const matches = [...snapshot.timetable.stops.values()].filter(({ name }) =>
    matchesSearch(name, foldedName),
  )
  const exact = matches.filter(({ name }) => fold(name) === foldedName)
  return (exact.length > 0 ? exact : matches)
    .sort((a, b) => a.name.length - b.name.length)
    .slice(0, MAX_STOPS_PER_NAME)
    .map(getBoardCache(snapshot))
}
