import { strToU8, zipSync } from "fflate"
import { pointOf } from "../town/plane.ts"
import { type Journey, journeyAlong } from "./journey.ts"
import { lines, type SampleLine } from "./lines.ts"

type Row = (string | number)[]
type Run = Journey & { id: string; line: SampleLine; direction: number; headsign: string }

const METRES_PER_SECOND = 7.5
const SECONDS_PER_STOP = 15
const NIGHT = { from: 1 * 60, to: 6 * 60, headway: 20 }
const MINUTES_IN_A_DAY = 24 * 60

/** `days` is Monday to Sunday, and `slack` the minutes added to a line's headway. */
const SERVICES = [
  { id: "weekday", days: [1, 1, 1, 1, 1, 0, 0], slack: 0 },
  { id: "saturday", days: [0, 0, 0, 0, 0, 1, 0], slack: 3 },
  { id: "sunday", days: [0, 0, 0, 0, 0, 0, 1], slack: 5 },
]

const runsOf = (line: SampleLine): Run[] => {
  const {
    via,
    ends: [first, last],
  } = line
  return [
    { headsign: last, ...journeyAlong(via, first, last) },
    { headsign: first, ...journeyAlong(via.toReversed(), last, first) },
  ].map((run, direction) => ({ ...run, id: `${line.id}-${direction}`, line, direction }))
}

/** Minutes after midnight, round the clock, so that the sample has buses at any hour. */
const startsOf = (first: number, headway: number): number[] => {
  const starts = []
  for (let minute = first; minute < MINUTES_IN_A_DAY;) {
    starts.push(minute)
    minute += minute >= NIGHT.from && minute < NIGHT.to ? Math.max(headway, NIGHT.headway) : headway
  }
  return starts
}

const clockOf = (seconds: number): string =>
  [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, "0"))
    .join(":")

const csv = (header: string, rows: Row[]): Uint8Array =>
  strToU8([header, ...rows.map((row) => row.join(","))].join("\n"))

/** The sample's lines as a GTFS zip. */
export const sampleGtfs = (): Buffer => {
  const runs = lines.flatMap(runsOf)
  const kerbs = new Map(runs.flatMap(({ calls }) => calls).map((kerb) => [String(kerb.at), kerb]))
  const stopIds = new Map([...kerbs.keys()].map((key, index) => [key, 101 + index]))
  const trips = runs.flatMap((run, place) =>
    SERVICES.flatMap((service) =>
      // The lines start at different minutes, or they would run down Atatürk Caddesi in convoy.
      startsOf((place * 7) % run.line.headway, run.line.headway + service.slack).map((start) => ({
        id: `${run.id}-${service.id}-${start}`,
        run,
        service,
        start,
      })),
    ),
  )

  const files = {
    "agency.txt": csv("agency_name,agency_url,agency_timezone", [
      ["Örnek Ulaşım", "https://example.org", "Europe/Istanbul"],
    ]),
    "calendar.txt": csv(
      "service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date",
      SERVICES.map(({ id, days }) => [id, ...days, 20200101, 20991231]),
    ),
    "routes.txt": csv(
      "route_id,route_short_name,route_long_name,route_type,route_color",
      lines.map(({ id, name, ends, colour }) => [id, name, ends.join(" – "), 3, colour]),
    ),
    "stops.txt": csv(
      "stop_id,stop_name,stop_lat,stop_lon",
      [...kerbs].map(([key, { name, at }]) => [
        stopIds.get(key) ?? "",
        name,
        ...Object.values(pointOf(at)),
      ]),
    ),
    "shapes.txt": csv(
      "shape_id,shape_pt_sequence,shape_pt_lat,shape_pt_lon",
      runs.flatMap(({ id, path }) =>
        path.map((spot, order) => [id, order, ...Object.values(pointOf(spot))]),
      ),
    ),
    "trips.txt": csv(
      "trip_id,route_id,service_id,direction_id,trip_headsign,shape_id",
      trips.map(({ id, run, service }) => [
        id,
        run.line.id,
        service.id,
        run.direction,
        run.headsign,
        run.id,
      ]),
    ),
    "stop_times.txt": csv(
      "trip_id,stop_sequence,stop_id,arrival_time,departure_time",
      trips.flatMap(({ id, run, start }) =>
        run.calls.map(({ at, metres }, order) => {
          const time = clockOf(start * 60 + metres / METRES_PER_SECOND + order * SECONDS_PER_STOP)
          return [id, order, stopIds.get(String(at)) ?? "", time, time]
        }),
      ),
    ),
  }
  return Buffer.from(zipSync(files, { level: 1 }))
}
