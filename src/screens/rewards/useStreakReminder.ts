import { useDevice } from "hooks/useServices"
import { useAppSelector } from "hooks/useStore"
import { useTown } from "hooks/useTown"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"
import { useStandingQuery } from "services/api/points"
import { toPhoneTime, serverNow } from "services/serverClock"
import { getNextStreakReminder } from "utils/rewards/streakReminder"

const REMINDER_ID = "streak"

/**
 * Keeps one local notification scheduled while the reminder is enabled. Each fetch of the streak
 * reschedules it, so a user who stops opening the app is notified only once.
 */
export const useStreakReminder = (): void => {
  const { t } = useTranslation()
  const { reminders, reportCrash } = useDevice()
  const { time } = useTown()
  const isEnabled = useAppSelector(
    (state) => state.rewards.isStreakReminderEnabled && state.session.user !== null,
  )
  const { currentData, fulfilledTimeStamp } = useStandingQuery(undefined, { skip: !isEnabled })
  const streak = currentData?.streak

  useEffect(() => {
    if (!isEnabled) reminders.cancel(REMINDER_ID).catch(reportCrash)
  }, [isEnabled, reminders, reportCrash])

  useEffect(() => {
    if (!isEnabled || !streak) return
    const { dueAt, streakDays } = getNextStreakReminder(streak, time, serverNow())
    reminders
      .schedule({
        id: REMINDER_ID,
        at: new Date(toPhoneTime(dueAt.getTime())),
        title:
          streakDays > 0 ? t("rewards_reminder_title", { days: streakDays }) : t("games_title"),
        body: t("rewards_reminder_body"),
        link: "games",
      })
      .catch(reportCrash)
  }, [isEnabled, streak, fulfilledTimeStamp, time, reminders, reportCrash, t])
}
