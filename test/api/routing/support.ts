import { formatLatLng } from "@meydan/contracts"
import { readGtfs, replaceTimetable } from "../../../server/src/features/timetable/index.ts"
import { gtfsZip } from "../../support/gtfs.ts"
import { parsePath, toPoint } from "../../support/routing.ts"

/** An avenue running east, a road running north from its end, and a quay across a canal. */
export const STREETS = [
  { name: "Cumhuriyet Caddesi", path: parsePath("-500,0 0,0 3000,0") },
  { name: "Köy Yolu", path: parsePath("3000,0 3000,3500") },
  { name: "Rıhtım", path: parsePath("-500,0 -500,-100 2000,-100") },
]

const STOPS = {
  İskele: [0, 0],
  Çarşı: [1500, 0],
  Hastane: [2900, 0],
  Otogar: [3000, 100],
  Köy: [3000, 3000],
}

/** `[line, calls]`, on weekdays only. */
const TRIPS = [
  ["Ç3", { İskele: "10:10", Çarşı: "10:14", Hastane: "10:18" }],
  ["Ç3", { İskele: "24:20", Çarşı: "24:24", Hastane: "24:28" }],
  ["Ç9", { Otogar: "10:20", Köy: "10:30" }],
  ["Ç9", { Otogar: "10:25", Köy: "10:35" }],
]

const GTFS_TABLES = {
  stops: Object.entries(STOPS).map(([name, position]) => ({
    stop_id: name,
    stop_name: name,
    stop_lat: toPoint(position).lat,
    stop_lon: toPoint(position).lng,
  })),
  routes: ["Ç3", "Ç9"].map((name) => ({ route_id: name, route_short_name: name })),
  calendar: [
    {
      service_id: "weekdays",
      ...{ monday: 1, tuesday: 1, wednesday: 1, thursday: 1, friday: 1, saturday: 0, sunday: 0 },
      start_date: "20260101",
      end_date: "20261231",
    },
  ],
  trips: TRIPS.map(([line], index) => ({ trip_id: index, route_id: line, service_id: "weekdays" })),
  stop_times: TRIPS.flatMap(([, calls], tripIndex) =>
    Object.entries(calls).map(([stop, time], index) => ({
      trip_id: tripIndex,
      stop_id: stop,
      stop_sequence: index,
      arrival_time: `${time}:00`,
      departure_time: `${time}:00`,
    })),
  ),
}

export const importTimetable = async ({ deps }) =>
  replaceTimetable(deps, await readGtfs(gtfsZip(GTFS_TABLES)))

/** `from` and `to` are `[east, north]` in metres. */
export const getRoute = (server, { from, to, language = "en", ...parameters }) => {
  const query = new URLSearchParams({
    from: formatLatLng(toPoint(from)),
    to: formatLatLng(toPoint(to)),
    ...parameters,
  })
  return server.guest().get(`/route?${query}`, { "Accept-Language": language })
}

export const getInstructions = ({ body }) => body.steps.map(({ instruction }) => instruction)
