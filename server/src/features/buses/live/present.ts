import type { BusStatus, Vehicle, VehicleDetail } from "@meydan/contracts"
import { NO_TIMETABLE } from "../../timetable/index.ts"
import type { Bus } from "../intake/fleet.ts"
import { ladderPosition } from "../network/ladder.ts"
import { daysLeftIn, inServiceHours, nextDeparture } from "../network/service-hours.ts"
import { callsAhead } from "./calls.ts"
import type { Snapshot } from "./snapshot.ts"

/** A tenth of a metre. GTFS-Realtime's 32-bit floats would otherwise print fifteen digits. */
const toSixDecimals = (degrees: number): number => Math.round(degrees * 1e6) / 1e6

export const presentVehicle = (
  { timetable }: Snapshot,
  { sighting, bearing, run }: Bus,
): Vehicle => ({
  vehicleId: sighting.vehicleId,
  lineId: run?.pattern.line.id ?? sighting.lineId ?? sighting.unknownLine ?? null,
  lat: toSixDecimals(sighting.lat),
  lng: toSixDecimals(sighting.lng),
  bearing: bearing === null ? null : Math.round(bearing) % 360,
  timestamp: new Date(sighting.at).toISOString(),
  direction: run?.pattern.direction,
  ladderPosition: run ? ladderPosition(timetable, run) : undefined,
})

export const presentVehicleDetail = (snapshot: Snapshot, bus: Bus): VehicleDetail => ({
  ...presentVehicle(snapshot, bus),
  headsign: bus.run?.pattern.headsign ?? null,
  nextStops: callsAhead(snapshot, bus).map(({ call, at }) => ({
    stopId: call.stop.id,
    name: call.stop.name,
    arrivesAt: new Date(at).toISOString(),
  })),
})

export const presentStatus = ({ feed, timetable, time, now }: Snapshot): BusStatus => {
  const atRest = feed !== "live" && !inServiceHours(timetable, time, now)
  return {
    feed,
    firstDeparture: atRest ? nextDeparture(timetable, time, now) : null,
    timetable:
      timetable === NO_TIMETABLE
        ? null
        : {
            version: timetable.version,
            lastDay: timetable.lastDay ?? null,
            outOfDate: (daysLeftIn(timetable, time.dayOf(now)) ?? 0) < 0,
          },
  }
}
