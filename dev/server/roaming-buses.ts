import { bearingBetween, metresBetween, SECOND } from "@meydan/contracts"
import type { Stop, Timetable } from "../../server/src/features/timetable/index.ts"
import type { VehicleReport } from "../../server/src/ports/vehicle-feed.ts"
import { leastBy, pairs } from "../sample/town/plane.ts"

const STOPS_PER_ROUND = 10
const STOP_TO_STOP = 45 * SECOND

/** From each stop to the nearest that has not been visited, and back the same way. */
const roundFrom = (start: Stop, stops: Stop[]): Stop[] => {
  const out = [start]
  for (let last = start; out.length < Math.min(STOPS_PER_ROUND, stops.length); out.push(last)) {
    const from = last
    last = leastBy(stops, (stop) => (out.includes(stop) ? Infinity : metresBetween(from, stop)))
  }
  return [...out, ...out.toReversed().slice(1)]
}

/** A timetable with no trips does not say where its lines go, so each gets a bus that roams the stops. */
export const roamingBuses = (timetable: Timetable, now: number): VehicleReport[] => {
  const stops = [...timetable.stops.values()]
  return [...timetable.lines.keys()].flatMap((line, place, lines) => {
    const start = stops[Math.floor((place / lines.length) * stops.length)]
    const hops = start ? pairs(roundFrom(start, stops)) : []
    const [from, to] = hops[Math.floor(now / STOP_TO_STOP) % hops.length] ?? []
    if (!from || !to) return []
    const share = (now % STOP_TO_STOP) / STOP_TO_STOP
    return {
      vehicleId: `roaming-${line}`,
      line,
      at: now,
      lat: from.lat + (to.lat - from.lat) * share,
      lng: from.lng + (to.lng - from.lng) * share,
      bearing: bearingBetween(from, to),
    }
  })
}
