import { shiftDay, type TownTime } from "@meydan/contracts"

/** `HH:mm` in the town's time zone. */
export const STREAK_REMINDER_TIME = "19:00"

type StreakReminder = {
  dueAt: Date
  /** The length of the streak at `dueAt`. 0 if it has ended by then. */
  streakDays: number
}

/** The next reminder on a day that does not count towards the streak yet. */
export const getNextStreakReminder = (
  streak: { days: number; countedToday: boolean },
  time: TownTime,
  now: number,
): StreakReminder => {
  const today = time.dayOf(now)
  const dueToday = time.instantOf(today, STREAK_REMINDER_TIME)
  const dueTomorrow = time.instantOf(shiftDay(today, 1), STREAK_REMINDER_TIME)

  if (streak.countedToday) return { dueAt: dueTomorrow, streakDays: streak.days }
  if (now < dueToday.getTime()) return { dueAt: dueToday, streakDays: streak.days }
  return { dueAt: dueTomorrow, streakDays: 0 }
}
