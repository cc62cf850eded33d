import { getLongitudeScale, METRES_PER_DEGREE, SECOND } from "@meydan/contracts"
import { timeInZone } from "../../server/src/core/town.ts"
import { createModelStore, createTracker } from "../../server/src/features/predictions/index.ts"
import { readGtfs } from "../../server/src/features/timetable/index.ts"
import { gtfsZip } from "./gtfs.ts"

// A synthetic bus network on a grid. A position is "x,y" in metres east and north, a path is a
// space-separated list of positions, and a stop's id is its position.

const TIME_ZONE = "Europe/Istanbul"
const STOP_SPACING_METRES = 500
/** Puts stops 100 s apart. */
export const SCHEDULED_METRES_PER_SECOND = 5

export const MONDAY = "2026-03-02"

/** By pattern name, whose first letter is the line id. A trip id looks like "Aout-08:30". */
export const PATHS = {
  Aout: "0,0 4000,0",
  Aback: "4000,0 0,0",
  Abranch: "0,0 2000,0 2000,2000",
  Loop: "0,3000 1000,3000 1000,4000 0,4000 0,3000",
  Spur: "0,6000 1000,6000 1000,7500 1000,6000 2000,6000",
  Zigzag: "0,9000 0,9250 250,9250 250,9500 500,9500 500,9750 750,9750",
}

export const parsePosition = (position) => position.split(",").map(Number)

/** The positions at every `spacingMetres` along `path`, from its start. */
export const samplePath = (path, spacingMetres) => {
  const vertices = path.split(" ").map(parsePosition)
  const positions = [vertices[0].join()]
  let offset = spacingMetres
  vertices.slice(1).forEach(([endX, endY], index) => {
    const [startX, startY] = vertices[index]
    const length = Math.hypot(endX - startX, endY - startY)
    for (; offset <= length; offset += spacingMetres) {
      const x = Math.round(startX + ((endX - startX) * offset) / length)
      const y = Math.round(startY + ((endY - startY) * offset) / length)
      positions.push(`${x},${y}`)
    }
    offset -= length
  })
  return positions
}

export const toPoint = (position) => {
  const [x, y] = parsePosition(position)
  const metresPerDegreeLng = METRES_PER_DEGREE * getLongitudeScale(40)
  return { lat: 40 + y / METRES_PER_DEGREE, lng: 26 + x / metresPerDegreeLng }
}

export const toEpochMs = (time, day = MONDAY) => Date.parse(`${day}T${time}+03:00`)

const formatGtfsTime = (seconds) =>
  [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, "0"))
    .join(":")

/** Every 30 minutes from 06:00 to 24:30. "Abranch" runs 15 minutes later. */
const buildTrips = (pattern) =>
  Array.from({ length: 38 }, (_, index) => {
    const start = 6 * 3600 + index * 1800 + (pattern === "Abranch" ? 900 : 0)
    return { pattern, start, id: `${pattern}-${formatGtfsTime(start).slice(0, 5)}` }
  })

const getStopIds = (pattern) => samplePath(PATHS[pattern], STOP_SPACING_METRES)

/** calendar.txt for the only service: every day of 2025 and 2026, unless overridden. */
export const buildCalendar = (overrides = {}) => [
  {
    service_id: "daily",
    monday: 1,
    tuesday: 1,
    wednesday: 1,
    thursday: 1,
    friday: 1,
    saturday: 1,
    sunday: 1,
    start_date: "20250101",
    end_date: "20261231",
    ...overrides,
  },
]

/** `overrides` replaces whole tables. */
export const buildGtfsZip = (overrides = {}) => {
  const patterns = Object.keys(PATHS)
  const trips = patterns.flatMap(buildTrips)
  return gtfsZip({
    agency: [
      { agency_name: "Grid", agency_url: "https://example.org", agency_timezone: TIME_ZONE },
    ],
    calendar: buildCalendar(),
    routes: [..."ALSZ"].map((id) => ({ route_id: id, route_short_name: id, route_type: 3 })),
    stops: [...new Set(patterns.flatMap(getStopIds))].map((position) => {
      const { lat, lng } = toPoint(position)
      return { stop_id: position, stop_name: position, stop_lat: lat, stop_lon: lng }
    }),
    shapes: patterns.flatMap((shape_id) =>
      samplePath(PATHS[shape_id], 125).map((position, shape_pt_sequence) => {
        const { lat, lng } = toPoint(position)
        return { shape_id, shape_pt_lat: lat, shape_pt_lon: lng, shape_pt_sequence }
      }),
    ),
    trips: trips.map(({ pattern, id }) => ({
      route_id: pattern[0],
      service_id: "daily",
      trip_id: id,
      trip_headsign: pattern,
      direction_id: pattern === "Aback" ? 1 : 0,
      shape_id: pattern,
    })),
    stop_times: trips.flatMap(({ pattern, id, start }) =>
      getStopIds(pattern).map((stop_id, stop_sequence) => {
        const seconds = (stop_sequence * STOP_SPACING_METRES) / SCHEDULED_METRES_PER_SECOND
        const time = formatGtfsTime(start + seconds)
        return { trip_id: id, arrival_time: time, departure_time: time, stop_id, stop_sequence }
      }),
    ),
    ...overrides,
  })
}

export const buildTimetable = (overrides) => readGtfs(buildGtfsZip(overrides))

const defaultTimetable = await buildTimetable()

export const createGridTracker = ({
  timetable = defaultTimetable,
  store = createModelStore(),
} = {}) => createTracker(timetable, timeInZone(TIME_ZONE), store)

/** One report from each position, `intervalSeconds` apart. Other options become report fields. */
export const buildReports = (positions, { startAt, intervalSeconds = 20, ...fields }) =>
  positions.map((position, index) => ({
    vehicleId: "bus",
    at: startAt + index * intervalSeconds * SECOND,
    ...toPoint(position),
    ...fields,
  }))

/** The reports of a bus that drives `path` at a constant speed. */
export const buildPathReports = (
  path,
  { metresPerSecond = SCHEDULED_METRES_PER_SECOND, intervalSeconds = 20, ...options },
) =>
  buildReports(samplePath(path, metresPerSecond * intervalSeconds), { intervalSeconds, ...options })

export const processReports = (reports, tracker = createGridTracker()) =>
  reports.map((report) => tracker.processReport(report))

export const getLastResult = (reports, tracker) => processReports(reports, tracker).at(-1)

export const getUpcomingStopIds = ({ run }) =>
  run.pattern.stops.slice(run.nextStop).map(({ stop }) => stop.id)

export const getArrival = (bus, stopId) => bus.run.arrivals[getUpcomingStopIds(bus).indexOf(stopId)]
