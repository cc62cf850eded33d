import {
  after,
  type Arrival,
  type Day,
  epochOf,
  freshnessOf,
  type Instant,
  MINUTE,
  SECOND,
  type StopTimetable,
} from "@meydan/contracts"

/** Predictions lean early, so a bus whose time has just passed is usually still to come. */
const LINGERS_FOR = 45 * SECOND

/** Rounded down, because missing a bus is worse than waiting for one. */
export const minutesUntil = (instant: Instant, now: number): number =>
  Math.max(0, Math.floor((epochOf(instant) - now) / MINUTE))

/** A kept timetable, moved on to another day of the same kind. */
export const timetableOn = (day: Day, kept: StopTimetable): StopTimetable["rows"] => {
  const shift = epochOf(day) - epochOf(kept.day)
  return kept.rows.map((row) => ({
    ...row,
    departures: row.departures.map((departure) => after(departure, shift).toISOString()),
  }))
}

export const asArrivals = (rows: StopTimetable["rows"]): Arrival[] =>
  rows
    .flatMap(({ departures, ...service }) =>
      departures.map((arrivesAt, index) => ({
        ...service,
        id: `${service.lineId} ${service.headsign} ${arrivesAt}`,
        arrivesAt,
        live: false,
        lastBus: index === departures.length - 1,
      })),
    )
    .sort((a, b) => epochOf(a.arrivesAt) - epochOf(b.arrivesAt))

/** Both service days' departures in time order, or `undefined` if today's are unknown. */
export const mergeServiceDays = (
  yesterdayDepartures: Arrival[] = [],
  todayDepartures?: Arrival[],
): Arrival[] | undefined =>
  todayDepartures &&
  [...yesterdayDepartures, ...todayDepartures].sort(
    (a, b) => epochOf(a.arrivesAt) - epochOf(b.arrivesAt),
  )

/** The server's last word on a stop. */
export type Answer = { arrivals: Arrival[]; at: number }

/**
 * The buses still to come. Once the server's answer is too old to trust, the kept timetable takes
 * its place. `undefined` means that nothing is known, which is not the same as no buses.
 */
export const upcomingAt = (
  now: number,
  answer: Answer | undefined,
  timetabled: Arrival[] | undefined,
): Arrival[] | undefined => {
  const known = answer && freshnessOf(answer.at, now) !== "gone" ? answer.arrivals : timetabled
  return known?.filter(({ arrivesAt }) => epochOf(arrivesAt) > now - LINGERS_FOR)
}

type Service = Pick<Arrival, "lineId" | "headsign">

export const sameService = (a: Service, b: Service): boolean =>
  a.lineId === b.lineId && a.headsign === b.headsign

export type NextBuses = { next: Arrival; later?: Arrival }

/** The next two buses of each line and destination, soonest first. */
export const byService = (arrivals: Arrival[]): NextBuses[] => {
  const services: NextBuses[] = []
  for (const arrival of arrivals) {
    const service = services.find(({ next }) => sameService(next, arrival))
    if (service) service.later ??= arrival
    else services.push({ next: arrival })
  }
  return services
}

/** The first few buses, and beyond them each line's next, so that a rare line is not crowded out. */
export const worthListing = (arrivals: Arrival[], few: number): Arrival[] => [
  ...new Set([...arrivals.slice(0, few), ...byService(arrivals).map(({ next }) => next)]),
]

type HourRow<Item> = { hour: string; items: Item[] }

/** Groups departures in their own order, so that the hours after midnight stay at the end. */
export const byHour = <Item extends { time: string }>(departures: Item[]): HourRow<Item>[] => {
  const rows: HourRow<Item>[] = []
  for (const departure of departures) {
    const [hour, last] = [departure.time.slice(0, 2), rows[rows.length - 1]]
    if (last?.hour === hour) last.items.push(departure)
    else rows.push({ hour, items: [departure] })
  }
  return rows
}
