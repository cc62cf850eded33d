import type { BusFeedHealth } from "@meydan/contracts"
import type { Deps } from "../../../core/deps.ts"
import { NO_TIMETABLE } from "../../timetable/index.ts"
import { unknownLinesIn } from "../intake/sightings.ts"
import { getLastWeekAccuracy } from "../learning/accuracy.ts"
import { currentSnapshot, type Snapshot } from "../live/snapshot.ts"
import { daysLeftIn } from "../network/service-hours.ts"

const instantOrNull = (epoch: number | undefined): string | null =>
  epoch ? new Date(epoch).toISOString() : null

const describeTimetable = ({ timetable, time, now }: Snapshot): BusFeedHealth["timetable"] =>
  timetable === NO_TIMETABLE
    ? null
    : {
        lines: timetable.lines.size,
        stops: timetable.stops.size,
        lastDay: timetable.lastDay ?? null,
        daysLeft: daysLeftIn(timetable, time.dayOf(now)) ?? null,
      }

export const reportFeedHealth = async (deps: Deps): Promise<BusFeedHealth> => {
  const snapshot = currentSnapshot(deps)
  const { fleet, lastReadAt } = snapshot.watch
  const newest = [...fleet.sightings.values()].reduce((latest, { at }) => Math.max(latest, at), 0)
  return {
    feed: snapshot.feed,
    problem: snapshot.problem ?? null,
    lastReadAt: instantOrNull(lastReadAt),
    newestPositionAt: instantOrNull(newest),
    busesSeen: snapshot.buses.length,
    busesUnmatched: snapshot.buses.filter(({ state }) => state === "unmatched").length,
    entriesDropped: fleet.dropped,
    unknownLines: unknownLinesIn(fleet.sightings),
    timetable: describeTimetable(snapshot),
    accuracy: await getLastWeekAccuracy(deps),
  }
}
