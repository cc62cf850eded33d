import type { Arrival, Stop } from "@meydan/contracts"
import ConfirmDialog from "components/ConfirmDialog/ConfirmDialog"
import { useDevice } from "hooks/useServices"
import { useAppDispatch, useAppSelector } from "hooks/useStore"
import { useToast } from "hooks/useToast"
import BellOff from "lucide-react-native/icons/bell-off"
import { type ReactElement, useState } from "react"
import { useTranslation } from "react-i18next"
import { serverNow } from "services/serverClock"
import { reminderEnded, reminderSet } from "store/rider/slice"
import {
  busOf,
  type BusReminder,
  isPending,
  REMINDER_MINUTES,
  reminderTimeFor,
} from "utils/transit/reminders"

type Reminders = {
  isSetFor: (arrival: Arrival) => boolean
  toggle: (arrival: Arrival) => Promise<void>
  /** Render this: it leads to the phone's settings when notifications are refused. */
  dialog: ReactElement | null
}

export const useReminders = (stop: Stop, arrivals: Arrival[], now: number): Reminders => {
  const { t } = useTranslation()
  const device = useDevice()
  const dispatch = useAppDispatch()
  const toast = useToast()
  const [refused, setRefused] = useState(false)
  const pending = Object.values(useAppSelector((state) => state.rider.reminders)).filter(
    (reminder) => reminder.stopId === stop.id && isPending(reminder, now),
  )
  const reminderOf = (arrival: Arrival): BusReminder | undefined =>
    pending.find((reminder) => busOf(reminder, arrivals) === arrival)

  const toggle = async (arrival: Arrival): Promise<void> => {
    const existing = reminderOf(arrival)
    if (existing) {
      dispatch(reminderEnded(existing.id))
      return toast(t("bus_reminder_cancelled"))
    }
    if ((await device.reminders.askPermission()) !== "granted") return setRefused(true)
    dispatch(
      reminderSet({
        id: `${stop.id} ${arrival.id}`,
        stopId: stop.id,
        stopName: stop.name,
        arrival,
        dueAt: reminderTimeFor(arrival, serverNow()),
      }),
    )
    toast(t("bus_reminder_set", { minutes: REMINDER_MINUTES }))
  }

  const dialog = refused ? (
    <ConfirmDialog
      open
      onClose={() => setRefused(false)}
      icon={BellOff}
      title={t("bus_notifications_off")}
      text={t("bus_notifications_off_hint")}
      confirmLabel={t("open_settings")}
      onConfirm={() => {
        setRefused(false)
        void device.openSettings()
      }}
    />
  ) : null

  return { isSetFor: (arrival) => reminderOf(arrival) !== undefined, toggle, dialog }
}
