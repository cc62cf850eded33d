import { type Arrival, HOUR, SECOND } from "@meydan/contracts"
import { memoizeByObject } from "../../../core/memoize.ts"
import type { Pattern, Stop, StopCall } from "../../timetable/index.ts"
import { keyOf } from "../intake/dated-trips.ts"
import type { Bus } from "../intake/fleet.ts"
import { boardingCalls, departuresOf } from "../network/departures.ts"
import { presentBadge } from "../network/present.ts"
import { expectedAt, isCalledOff } from "./calls.ts"
import type { Snapshot } from "./snapshot.ts"

/** How many buses of one line and direction are listed, and how far ahead. */
const SOON = { buses: 12, within: 2 * HOUR }
const LATER = { buses: 3, within: 12 * HOUR }

/** Beyond this many, a busy stop lists only each line's next bus. */
const FULL_LIST = 40

/** A timetabled bus stays listed while its minute is still on the clock. */
const JUST_DUE = 30 * SECOND

/** For riders, a day's service ends in the small hours, with a long gap. */
const NIGHT = { endsAfterMidnight: 4 * HOUR, shortestGap: 2 * HOUR }

type Coming = { id: string; pattern: Pattern; index: number; at: number; bus?: Bus }

const liveAt = (snapshot: Snapshot, { pattern, index }: StopCall): Coming[] =>
  (snapshot.busesByPattern.get(pattern.id) ?? []).flatMap((bus) => {
    const at = expectedAt(snapshot, bus, index)
    if (at === undefined) return []
    const standsForTrip = snapshot.busByTrip.get(bus.tripKey ?? "") === bus
    const journey = standsForTrip ? bus.tripKey : `${bus.sighting.vehicleId}/${pattern.id}`
    return { id: `${journey}/${index}`, pattern, index, at, bus }
  })

/** Departures that no bus stands in for, has passed already, or has been taken off. */
const timetabledAt = (snapshot: Snapshot, calls: StopCall[]): Coming[] => {
  const { days, now, busByTrip, watch } = snapshot
  const coming: Coming[] = []
  for (const departure of departuresOf(calls, days, now - JUST_DUE)) {
    const { trip, index, at } = departure
    const key = keyOf(departure)
    const hasPassed = index < (watch.fleet.progress.get(key)?.nextStop ?? 0)
    if (hasPassed || busByTrip.has(key) || isCalledOff(snapshot, key, index)) continue
    coming.push({ id: `${key}/${index}`, pattern: trip.pattern, index, at })
    // One more than is listed, which shows whether the last one listed is the last of the day.
    if (coming.length > SOON.buses) break
  }
  return coming
}

const isLastBus = ({ time }: Snapshot, { at, bus }: Coming, next: Coming | undefined): boolean => {
  // The timetable knows nothing of this bus, so it cannot say that none follows.
  if (bus && !bus.tripKey) return false
  if (!next) return true
  const ridingDay = (instant: number): string => time.dayOf(instant - NIGHT.endsAfterMidnight)
  return next.at - at >= NIGHT.shortestGap && ridingDay(next.at) !== ridingDay(at)
}

const present = ({ id, pattern, index, at, bus }: Coming, lastBus: boolean): Arrival => ({
  id,
  lineId: pattern.line.id,
  line: presentBadge(pattern.line),
  headsign: pattern.headsign,
  arrivesAt: new Date(at).toISOString(),
  live: bus !== undefined,
  lastBus,
  ...(bus?.run && {
    vehicleId: bus.sighting.vehicleId,
    stopsAway: index - bus.run.nextStop + 1,
    positionAt: new Date(bus.sighting.at).toISOString(),
  }),
})

const lineAndDirection = ({ pattern }: StopCall): string => `${pattern.direction}${pattern.line.id}`

const listArrivals = (snapshot: Snapshot, stop: Stop): Arrival[] => {
  const listed = new Map<string, { coming: Coming; next?: Coming; rank: number }>()
  for (const calls of boardingCalls(snapshot.timetable, stop.id, lineAndDirection)) {
    const queue = [
      ...calls.flatMap((call) => liveAt(snapshot, call)),
      ...timetabledAt(snapshot, calls),
    ]
    queue.sort((a, b) => a.at - b.at)
    queue.forEach((coming, rank) => {
      const wait = coming.at - snapshot.now
      const fits = [SOON, LATER].some(({ buses, within }) => rank < buses && wait <= within)
      if (fits && !listed.has(coming.id))
        listed.set(coming.id, { coming, rank, next: queue[rank + 1] })
    })
  }
  return [...listed.values()]
    .sort((a, b) => a.coming.at - b.coming.at)
    .filter(({ rank }, place) => place < FULL_LIST || rank === 0)
    .map(({ coming, next }) => present(coming, isLastBus(snapshot, coming, next)))
}

/** A stop's live and timetabled arrivals in one list, soonest first. */
export const arrivalsIn = memoizeByObject((snapshot: Snapshot) =>
  memoizeByObject((stop: Stop) => listArrivals(snapshot, stop)),
)
