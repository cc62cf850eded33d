import { freshnessOf, HOUR, SECOND } from "@meydan/contracts"
import { eachInSlices } from "../../../core/slices.ts"
import type { FeedReading } from "../../../ports/vehicle-feed.ts"
import type { BusRun, TrackedBus, Tracker } from "../../predictions/index.ts"
import { type Disruption, disruptionOf, findTrip, keyOf, type Present } from "./dated-trips.ts"
import { sanitizeReading, type Sighting, type Sightings } from "./sightings.ts"

const REMEMBERED_FOR = HOUR

/** A bus that changes trip before this share of its stops was never really on the first. */
const SHARE_THAT_PROVES_A_TRIP = 0.75

/** `tripKey` names the timetabled trip that it is serving. */
export type Bus = TrackedBus & { sighting: Sighting; tripKey?: string }

/** How far a trip's bus was seen to get. It outlasts the bus, so a passed stop stays passed. */
type Progress = { nextStop: number; seenAt: number }

/** What one reading of the feed says, in the light of those before it. */
export type Fleet = {
  sightings: Sightings
  buses: ReadonlyMap<string, Bus>
  disruptions: ReadonlyMap<string, Disruption>
  progress: ReadonlyMap<string, Progress>
  dropped: number
}

export const NO_FLEET: Fleet = {
  sightings: new Map(),
  buses: new Map(),
  disruptions: new Map(),
  progress: new Map(),
  dropped: 0,
}

const tripKeyOf = (run: BusRun | null): string | undefined =>
  run?.trip && run.serviceDay ? keyOf({ trip: run.trip, serviceDay: run.serviceDay }) : undefined

const finishedTripKey = ({ state, sighting }: Bus, present: Present): string | undefined => {
  if (state !== "finished" || !sighting.tripId) return undefined
  const dated = findTrip({ tripId: sighting.tripId }, present)
  const hasStarted = dated && dated.serviceDay.startsAt + dated.trip.start * SECOND <= present.now
  return hasStarted ? keyOf(dated) : undefined
}

const noteProgress = (
  progress: Map<string, Progress>,
  bus: Bus,
  before: Bus | undefined,
  present: Present,
): void => {
  const note = (key: string | undefined, nextStop: number): void => {
    if (key) progress.set(key, { nextStop, seenAt: present.now })
  }
  if (before?.run && before.tripKey && before.tripKey !== bus.tripKey) {
    const share = (before.run.nextStop + 1) / before.run.pattern.stops.length
    if (bus.state === "finished") note(before.tripKey, Infinity)
    else if (bus.run && share < SHARE_THAT_PROVES_A_TRIP) progress.delete(before.tripKey)
  }
  if (bus.run) note(bus.tripKey, bus.run.nextStop)
  else note(finishedTripKey(bus, present), Infinity)
}

export const processReading = async (
  reading: FeedReading,
  before: Fleet,
  tracker: Tracker,
  present: Present,
): Promise<Fleet> => {
  const { timetable, now } = present
  const cleaned = await sanitizeReading(reading, { timetable, now, before: before.sightings })

  const buses = new Map<string, Bus>()
  const progress = new Map(
    [...before.progress].filter(([, { seenAt }]) => Math.abs(now - seenAt) < REMEMBERED_FOR),
  )
  await eachInSlices(cleaned.sightings.values(), (sighting) => {
    if (freshnessOf(sighting.at, now) === "gone") return
    const { bearing, state, run } = tracker.processReport(sighting)
    const bus = { bearing, state, run, sighting, tripKey: tripKeyOf(run) }
    buses.set(sighting.vehicleId, bus)
    noteProgress(progress, bus, before.buses.get(sighting.vehicleId), present)
  })
  tracker.evictBefore(now - REMEMBERED_FOR)

  const disruptions = new Map<string, Disruption>()
  await eachInSlices(reading.tripChanges ?? [], (change) => {
    const disruption = disruptionOf(change, present)
    if (disruption) disruptions.set(keyOf(disruption), disruption)
  })
  return { ...cleaned, buses, disruptions, progress }
}
