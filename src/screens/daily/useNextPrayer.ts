import { getMonth, getNextPrayer, type NextPrayer, SECOND, shiftDay } from "@meydan/contracts"
import { useNow } from "hooks/useNow"
import { useTown } from "hooks/useTown"
import { useGetPrayerMonthQuery } from "services/api/prayer"

const TICK_INTERVAL_MS = 5 * SECOND

export type PrayerCountdown = NextPrayer & { remainingSeconds: number }

/** `undefined` while the times that it needs are not in the cache. */
export const useNextPrayer = (): PrayerCountdown | undefined => {
  const { time } = useTown()
  const now = useNow(TICK_INTERVAL_MS)
  const today = time.dayOf(now)
  // The two queries share one cache entry, except on the last day of a month.
  const todayQuery = useGetPrayerMonthQuery(getMonth(today))
  const tomorrowQuery = useGetPrayerMonthQuery(getMonth(shiftDay(today, 1)))

  const days = [...(todayQuery.currentData ?? []), ...(tomorrowQuery.currentData ?? [])]
  const next = getNextPrayer(days, now, time)
  return next && { ...next, remainingSeconds: (next.startsAt.getTime() - now) / SECOND }
}
