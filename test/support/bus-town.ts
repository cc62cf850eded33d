import { METRES_PER_DEGREE } from "@meydan/contracts"

const ORIGIN = { lat: 40.14, lng: 26.4 }

/** The point so many metres east and north of the first stop. */
export const spot = (east, north = 0) => ({
  lat: ORIGIN.lat + north / METRES_PER_DEGREE,
  lng: ORIGIN.lng + east / METRES_PER_DEGREE / Math.cos((ORIGIN.lat * Math.PI) / 180),
})

const STREET = ["İskele", "Çarşı", "Belediye", "Hastane", "Kampüs"]

const STOPS = [
  ...STREET.map((name, index) => [`E${index}`, name, spot(index * 600, -8)]),
  ...STREET.map((name, index) => [`W${index}`, name, spot(index * 600, 8)]),
  ...["Otogar", "Pazar", "Okul", "Köy"].map((name, index) => [
    `L${index}`,
    name,
    spot(0, 1000 + index * 600),
  ]),
]

const EAST = {
  route_id: "70003",
  direction_id: 0,
  trip_headsign: "Kampüs",
  calls: "E0 E1 E2 E3 E4",
}
const WEST = {
  route_id: "70003",
  direction_id: 1,
  trip_headsign: "İskele",
  calls: "W4 W3 W2 W1 W0",
}
const LOOP = {
  route_id: "70009",
  direction_id: 0,
  trip_headsign: "Ring",
  calls: "L0 L1 L2 L3 L2 L1 L0",
}

const TRIPS = [
  ...["06:30", "10:00", "10:20", "10:40", "23:00", "24:40"].map((start) => [
    `east-${start}`,
    start,
    EAST,
  ]),
  ...["10:10", "10:30", "10:50"].map((start) => [`west-${start}`, start, WEST]),
  ...["10:00", "10:12", "10:24"].map((start) => [`loop-${start}`, start, LOOP]),
]

const minutesAfter = (clock, minutes) => {
  const total = Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3)) + minutes
  return `${Math.floor(total / 60)}:${String(total % 60).padStart(2, "0")}:00`
}

const EVERY_DAY = Object.fromEntries(
  "monday tuesday wednesday thursday friday saturday sunday".split(" ").map((day) => [day, 1]),
)

/**
 * GTFS tables for `gtfsZip`. Ç3 runs east and west along one street, and Ç9 north and back on
 * another. Stops are 600 metres and two minutes apart.
 */
export const busTown = ({ lastDay = "20301231" } = {}) => ({
  agency: [{ agency_name: "Belediye", agency_timezone: "Europe/Istanbul" }],
  stops: STOPS.map(([stop_id, stop_name, { lat, lng }]) => ({
    stop_id,
    stop_name,
    stop_lat: lat.toFixed(6),
    stop_lon: lng.toFixed(6),
  })),
  routes: [
    {
      route_id: "70009",
      route_short_name: "Ç9",
      route_long_name: "Köy Ringi",
      route_color: "FCFF01",
    },
    {
      route_id: "70003",
      route_short_name: "Ç3",
      route_long_name: "İskele - Kampüs",
      route_color: "CD0B1C",
    },
  ],
  calendar: [{ service_id: "daily", ...EVERY_DAY, start_date: "20260101", end_date: lastDay }],
  trips: TRIPS.map(([trip_id, , { calls: _calls, ...route }]) => ({
    trip_id,
    service_id: "daily",
    ...route,
  })),
  stop_times: TRIPS.flatMap(([trip_id, start, { calls }]) =>
    calls.split(" ").map((stop_id, index) => ({
      trip_id,
      arrival_time: minutesAfter(start, index * 2),
      departure_time: minutesAfter(start, index * 2),
      stop_id,
      stop_sequence: (index + 1) * 10,
    })),
  ),
})
