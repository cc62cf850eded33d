import { SECOND, type StopTimetable } from "@meydan/contracts"
import {
  addTo,
  departureTime,
  type ServiceDay,
  type StopCall,
  type Timetable,
  type Trip,
} from "../../timetable/index.ts"
import { byName, presentBadge } from "./present.ts"

/** A trip's call `index` on one service day, at `at` epoch milliseconds. */
export type Departure = { trip: Trip; serviceDay: ServiceDay; index: number; at: number }

/** The calls at a stop where riders can get on, grouped by `keyOf`. */
export const boardingCalls = (
  timetable: Timetable,
  stopId: string,
  keyOf: (call: StopCall) => string,
): StopCall[][] => {
  const groups = new Map<string, StopCall[]>()
  for (const call of timetable.callsByStop.get(stopId) ?? []) {
    if (call.pattern.stops[call.index]?.boards) addTo(groups, keyOf(call), call)
  }
  return [...groups.values()]
}

/** Soonest first. */
export const departuresOf = (
  calls: StopCall[],
  days: ServiceDay[],
  from = -Infinity,
): Departure[] => {
  const departures: Departure[] = []
  for (const serviceDay of days) {
    for (const { pattern, index } of calls) {
      for (const trip of pattern.trips) {
        const at = serviceDay.startsAt + departureTime(trip, index) * SECOND
        if (at >= from && serviceDay.services.has(trip.serviceId)) {
          departures.push({ trip, serviceDay, index, at })
        }
      }
    }
  }
  return departures.sort((a, b) => a.at - b.at)
}

const lineAndHeadsign = ({ pattern }: StopCall): string => `${pattern.line.id}\n${pattern.headsign}`

export const stopTimetable = (
  timetable: Timetable,
  stopId: string,
  serviceDay: ServiceDay,
): StopTimetable => {
  const rows = boardingCalls(timetable, stopId, lineAndHeadsign).flatMap((calls) => {
    const departures = departuresOf(calls, [serviceDay])
    const pattern = departures[0]?.trip.pattern
    if (!pattern) return []
    return {
      lineId: pattern.line.id,
      line: presentBadge(pattern.line),
      headsign: pattern.headsign,
      departures: [...new Set(departures.map(({ at }) => new Date(at).toISOString()))],
    }
  })
  return { day: serviceDay.day, rows: rows.sort((a, b) => byName(a.line, b.line)) }
}
