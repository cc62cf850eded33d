import polyline from "@googlemaps/polyline-codec"
import {
  type Day,
  type DayKind,
  dayKindOf,
  type LineDeparture,
  type LineDetail,
  type LineDirection,
  SECOND,
  shiftDay,
  type TownTime,
} from "@meydan/contracts"
import {
  type Line,
  type Pattern,
  type ServiceDay,
  type Timetable,
  type Trip,
} from "../../timetable/index.ts"
import { mainPattern } from "./ladder.ts"
import { presentLine } from "./present.ts"
import { usualServiceDay } from "./service-hours.ts"

const endsOf = ({ stops }: Pattern): { from: string; to: string } => ({
  from: stops[0]?.stop.name ?? "",
  to: stops.at(-1)?.stop.name ?? "",
})

const presentDeparture = (main: Pattern, { start, pattern }: Trip): LineDeparture => {
  const [usual, ends] = [endsOf(main), endsOf(pattern)]
  return {
    time: new Date(start * SECOND).toISOString().slice(11, 16),
    variant: ends.from === usual.from && ends.to === usual.to ? undefined : ends,
  }
}

/** The fullest day of its kind in the week, so that a holiday does not stand for all weekdays. */
const tripsOn = (trips: Trip[], week: ServiceDay[], kind: DayKind): Trip[] =>
  week
    .filter(({ day }) => dayKindOf(day) === kind)
    .map(({ services }) => trips.filter(({ serviceId }) => services.has(serviceId)))
    .sort((a, b) => b.length - a.length)[0] ?? []

const presentDirection = (
  timetable: Timetable,
  main: Pattern,
  week: ServiceDay[],
): LineDirection => {
  const trips = (timetable.patternsByLine.get(main.line.id) ?? [])
    .flatMap((pattern) => (pattern.direction === main.direction ? pattern.trips : []))
    .sort((a, b) => a.start - b.start)
  const departures = (kind: DayKind): LineDeparture[] =>
    tripsOn(trips, week, kind).map((trip) => presentDeparture(main, trip))
  const middayRide = main.trips[Math.floor(main.trips.length / 2)]?.timing.arrivals
  return {
    direction: main.direction,
    headsign: main.headsign,
    shape: polyline.encode(main.shape),
    stops: main.stops.map(({ stop }, index) => ({
      ...stop,
      minutes: Math.round((middayRide?.[index] ?? 0) / 60),
    })),
    timetables: {
      weekday: departures("weekday"),
      saturday: departures("saturday"),
      sunday: departures("sunday"),
    },
  }
}

export const describeLine = (
  timetable: Timetable,
  time: TownTime,
  line: Line,
  today: Day,
): LineDetail => {
  const week = Array.from({ length: 7 }, (_, ahead) =>
    usualServiceDay(timetable, time, shiftDay(today, ahead)),
  )
  const directions = ([0, 1] as const)
    .flatMap((direction) => mainPattern(timetable, line.id, direction) ?? [])
    .map((main) => presentDirection(timetable, main, week))
  return { ...presentLine(timetable, line), directions }
}
