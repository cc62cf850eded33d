import { SECOND } from "@meydan/contracts"
import type { PatternStop } from "../../timetable/index.ts"
import type { Bus } from "../intake/fleet.ts"
import type { Snapshot } from "./snapshot.ts"

/** A bus that has fallen silent has most likely passed a stop where it was due this long ago. */
const OVERDUE_AFTER = 90 * SECOND

/** Whether the feed has cancelled the trip, or says that it skips its call `index`. */
export const isCalledOff = (
  { watch }: Snapshot,
  tripKey: string | undefined,
  index: number,
): boolean => {
  const disruption = watch.fleet.disruptions.get(tripKey ?? "")
  return disruption !== undefined && (disruption.cancelled || disruption.skipped.has(index))
}

/** When a bus is expected at its pattern's call `index`. Undefined if it will not stop there. */
export const expectedAt = (
  snapshot: Snapshot,
  { run, tripKey }: Bus,
  index: number,
): number | undefined => {
  const at = run?.arrivals[index - run.nextStop]
  if (at === undefined || at < snapshot.now - OVERDUE_AFTER) return undefined
  return isCalledOff(snapshot, tripKey, index) ? undefined : Math.max(at, snapshot.now)
}

export const callsAhead = (snapshot: Snapshot, bus: Bus): { call: PatternStop; at: number }[] =>
  (bus.run?.pattern.stops ?? []).flatMap((call, index) => {
    const at = expectedAt(snapshot, bus, index)
    return at === undefined ? [] : { call, at }
  })
