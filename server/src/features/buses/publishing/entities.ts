import { type BusNotice, type Instant, epochOf, SECOND, shiftDay } from "@meydan/contracts"
import bindings, { type transit_realtime as Realtime } from "gtfs-realtime-bindings"
import type { Pattern } from "../../timetable/index.ts"
import type { DatedTrip, Disruption } from "../intake/dated-trips.ts"
import type { Bus } from "../intake/fleet.ts"
import { expectedAt } from "../live/calls.ts"
import type { Snapshot } from "../live/snapshot.ts"

const { TripDescriptor, TripUpdate } = bindings.transit_realtime
const { ADDED, CANCELED } = TripDescriptor.ScheduleRelationship
const { SKIPPED } = TripUpdate.StopTimeUpdate.ScheduleRelationship

type Entity = Realtime.IFeedEntity

export const inSeconds = (instant: Instant): number => Math.floor(epochOf(instant) / SECOND)

/** Hours may pass 24. */
const gtfsTime = (seconds: number): string =>
  [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, "0"))
    .join(":")

const describeTrip = ({ trip, serviceDay }: DatedTrip): Realtime.ITripDescriptor => ({
  tripId: trip.id,
  routeId: trip.pattern.line.id,
  startDate: serviceDay.day.replaceAll("-", ""),
  startTime: gtfsTime(trip.start),
})

const tripOf = ({ run, sighting }: Bus): Realtime.ITripDescriptor => {
  if (!run) return { routeId: sighting.lineId }
  const { trip, serviceDay, pattern } = run
  if (trip && serviceDay) return describeTrip({ trip, serviceDay })
  return {
    tripId: `${pattern.id}-${sighting.vehicleId}`,
    routeId: pattern.line.id,
    scheduleRelationship: ADDED,
  }
}

export const positionEntities = ({ buses }: Snapshot): Entity[] =>
  buses.map((bus) => {
    const { vehicleId, lat, lng, at, lineId } = bus.sighting
    return {
      id: vehicleId,
      vehicle: {
        vehicle: { id: vehicleId },
        trip: lineId ? tripOf(bus) : undefined,
        position: { latitude: lat, longitude: lng, bearing: bus.bearing },
        timestamp: inSeconds(at),
      },
    }
  })

const stopTimes = (
  { stops }: Pattern,
  disruption: Disruption | undefined,
  expected?: (index: number) => number | undefined,
): Realtime.TripUpdate.IStopTimeUpdate[] =>
  stops.flatMap(({ stop, sequence }, index): Realtime.TripUpdate.IStopTimeUpdate[] => {
    const call = { stopId: stop.id, stopSequence: sequence }
    if (disruption?.skipped.has(index)) return [{ ...call, scheduleRelationship: SKIPPED }]
    const at = expected?.(index)
    if (at === undefined) return []
    return [{ ...call, arrival: { time: inSeconds(at) }, departure: { time: inSeconds(at) } }]
  })

const buildPredictionEntities = (snapshot: Snapshot, bus: Bus): Entity[] => {
  const { run, tripKey, sighting } = bus
  // The standard allows one update for a trip, however many buses claim it.
  if (!run || (tripKey && snapshot.busByTrip.get(tripKey) !== bus)) return []
  const disruption = snapshot.watch.fleet.disruptions.get(tripKey ?? "")
  const stopTimeUpdate = stopTimes(run.pattern, disruption, (index) =>
    expectedAt(snapshot, bus, index),
  )
  if (disruption?.cancelled || stopTimeUpdate.length === 0) return []
  const [id, timestamp] = [sighting.vehicleId, inSeconds(sighting.at)]
  return [{ id, tripUpdate: { trip: tripOf(bus), vehicle: { id }, timestamp, stopTimeUpdate } }]
}

const disruptionEntities = ({ watch, busByTrip }: Snapshot): Entity[] =>
  [...watch.fleet.disruptions].flatMap(([id, disruption]): Entity[] => {
    const trip = describeTrip(disruption)
    if (disruption.cancelled) {
      return [{ id, tripUpdate: { trip: { ...trip, scheduleRelationship: CANCELED } } }]
    }
    if (busByTrip.has(id) || disruption.skipped.size === 0) return []
    return [
      { id, tripUpdate: { trip, stopTimeUpdate: stopTimes(disruption.trip.pattern, disruption) } },
    ]
  })

/** A generator, so that the caller can yield to the event loop between buses. */
export function* generateTripUpdates(snapshot: Snapshot): Generator<Entity> {
  for (const bus of snapshot.buses) yield* buildPredictionEntities(snapshot, bus)
  yield* disruptionEntities(snapshot)
}

const translated = (tr: string, en: string | null): Realtime.ITranslatedString => ({
  translation: [{ language: "tr", text: tr }, ...(en ? [{ language: "en", text: en }] : [])],
})

export const alertEntity = ({ time, timetable }: Snapshot, notice: BusNotice): Entity => {
  const isGeneral = notice.lineIds.length + notice.stopIds.length === 0
  const lineIds = isGeneral ? [...timetable.lines.keys()] : notice.lineIds
  const start = inSeconds(time.instantOf(notice.firstDay))
  const end = inSeconds(time.instantOf(shiftDay(notice.lastDay, 1)))
  return {
    id: notice.id,
    alert: {
      activePeriod: [{ start, end }],
      informedEntity: [
        ...lineIds.map((routeId) => ({ routeId })),
        ...notice.stopIds.map((stopId) => ({ stopId })),
      ],
      headerText: translated(notice.title, notice.titleEn),
      descriptionText: translated(notice.body || notice.title, notice.bodyEn),
    },
  }
}
