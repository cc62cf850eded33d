import { DAY, type Day, HOUR, SECOND, shiftDay, type TownTime, weekdayOf } from "@meydan/contracts"
import type { Service, Timetable } from "./model.ts"

export type ServiceDay = {
  day: Day
  /** The epoch milliseconds that the day's trip times count from. */
  startsAt: number
  /** The `serviceId`s that run. */
  services: ReadonlySet<string>
}

const runsOn = ({ weekly, exceptions }: Service, day: Day, weekday: number): boolean =>
  exceptions[day] ??
  weekly.some(
    ({ weekdays, firstDay, lastDay }) =>
      day >= firstDay && day <= lastDay && weekdays.includes(weekday),
  )

export const servicesOn = ({ services }: Timetable, day: Day): Set<string> => {
  const weekday = weekdayOf(day)
  return new Set(services.filter((service) => runsOn(service, day, weekday)).map(({ id }) => id))
}

/** GTFS counts from noon less twelve hours, which is not midnight when the clocks change. */
export const serviceDay = (timetable: Timetable, time: TownTime, day: Day): ServiceDay => ({
  day,
  startsAt: time.instantOf(day, "12:00").getTime() - 12 * HOUR,
  services: servicesOn(timetable, day),
})

/** The service days whose trips can be under way between two epochs: yesterday's run past 24:00. */
export const serviceDaysBetween = (
  timetable: Timetable,
  time: TownTime,
  from: number,
  to: number,
): ServiceDay[] => {
  const days: ServiceDay[] = []
  const last = time.dayOf(to)
  let day = time.dayOf(from - Math.max(DAY, timetable.latestTime * SECOND))
  for (; day <= last; day = shiftDay(day, 1)) days.push(serviceDay(timetable, time, day))
  return days
}

/** The first and last days that the services cover. */
export const spanOf = (services: readonly Service[]): { firstDay?: Day; lastDay?: Day } => {
  const days = services
    .flatMap(({ weekly, exceptions }) => [
      ...weekly.flatMap((rule) => (rule.weekdays.length > 0 ? [rule.firstDay, rule.lastDay] : [])),
      ...Object.keys(exceptions).filter((day) => exceptions[day]),
    ])
    .sort()
  return { firstDay: days[0], lastDay: days.at(-1) }
}
