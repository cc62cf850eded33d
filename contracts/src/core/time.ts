export const SECOND = 1000
export const MINUTE = 60 * SECOND
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** A moment: a date, epoch milliseconds or an ISO 8601 string. */
export type Instant = Date | number | string

/** A calendar day, `YYYY-MM-DD`. */
export type Day = string

export const epochOf = (instant: Instant): number =>
  typeof instant === "number" ? instant : new Date(instant).getTime()

/** The moment `milliseconds` later (or earlier, when negative). */
export const after = (instant: Instant, milliseconds: number): Date =>
  new Date(epochOf(instant) + milliseconds)

export const shiftDay = (day: Day, days: number): Day =>
  after(day, days * DAY)
    .toISOString()
    .slice(0, 10)

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay()

/** The town's wall clock, whatever zone the phone or the server is in. */
export type TownTime = {
  /** Minutes ahead of UTC. */
  offsetAt: (instant: Instant) => number
  dayOf: (instant: Instant) => Day
  /** `HH:mm` */
  clockOf: (instant: Instant) => string
  /** When the town's clocks show `clock` (`HH:mm`, midnight by default) on `day`. */
  instantOf: (day: Day, clock?: string) => Date
  nextMidnight: (instant: Instant) => Date
}

export const createTownTime = (offsetMinutesAt: (epoch: number) => number): TownTime => {
  const wallOf = (epoch: number): number => epoch + offsetMinutesAt(epoch) * MINUTE
  const wallText = (instant: Instant): string => new Date(wallOf(epochOf(instant))).toISOString()
  const dayOf = (instant: Instant): Day => wallText(instant).slice(0, 10)

  // A time that the clocks repeat means its first occurrence; one that they skip moves forward.
  const instantOf = (day: Day, clock = "00:00"): Date => {
    const wall = Date.parse(`${day}T${clock}:00Z`)
    const byEarlierOffset = wall - offsetMinutesAt(wall - DAY) * MINUTE
    const byLaterOffset = wall - offsetMinutesAt(wall + DAY) * MINUTE
    const exact = [byEarlierOffset, byLaterOffset].find((epoch) => wallOf(epoch) === wall)
    return new Date(exact ?? byEarlierOffset)
  }

  return {
    offsetAt: (instant) => offsetMinutesAt(epochOf(instant)),
    dayOf,
    clockOf: (instant) => wallText(instant).slice(11, 16),
    instantOf,
    nextMidnight: (instant) => instantOf(shiftDay(dayOf(instant), 1)),
  }
}
