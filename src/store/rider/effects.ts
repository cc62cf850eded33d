import { type Arrival, epochOf } from "@meydan/contracts"
import type { Reminder } from "device/Device"
import i18n from "locales/i18n"
import { transitApi } from "services/api/transit"
import { toPhoneTime, serverNow } from "services/serverClock"
import type { Listen, Thunk } from "store"
import { signedOut } from "store/session/slice"
import { toastShown } from "store/toast/slice"
import { minutesUntil } from "utils/transit/departures"
import { busOf, type BusReminder, movedBy } from "utils/transit/reminders"
import { reminderEnded, reminderSet, timetableSeen } from "./slice"

const { stopBoards, vehicle, busStatus } = transitApi.endpoints

const notificationOf = ({ id, stopId, stopName, arrival, dueAt }: BusReminder): Reminder => ({
  id,
  at: new Date(toPhoneTime(dueAt)),
  title: i18n.t("bus_reminder_title", {
    line: arrival.line.name,
    minutes: Math.max(1, minutesUntil(arrival.arrivesAt, dueAt)),
  }),
  body: i18n.t("bus_reminder_body", { stop: stopName, headsign: arrival.headsign }),
  link: `buses?stopId=${encodeURIComponent(stopId)}`,
})

const moveReminders =
  (predictionFor: (reminder: BusReminder) => Arrival | undefined): Thunk =>
  (dispatch, getState) => {
    const now = serverNow()
    for (const reminder of Object.values(getState().rider.reminders)) {
      const moved = movedBy(predictionFor(reminder), reminder, now)
      if (moved) dispatch(reminderSet(moved))
      else if (epochOf(reminder.arrival.arrivesAt) < now) dispatch(reminderEnded(reminder.id))
    }
  }

/** The phone's scheduled notifications mirror the slice. */
const scheduleReminders = (listen: Listen): void => {
  listen({
    actionCreator: reminderSet,
    effect: ({ payload }, { dispatch, extra: { device } }) =>
      device.reminders.schedule(notificationOf(payload)).catch(() => {
        dispatch(reminderEnded(payload.id))
        dispatch(toastShown({ text: i18n.t("bus_reminder_failed") }))
      }),
  })
  listen({
    actionCreator: reminderEnded,
    effect: ({ payload: id }, { extra: { device } }) => device.reminders.cancel(id),
  })
  listen({
    actionCreator: signedOut,
    effect: (_action, { dispatch, getOriginalState }) => {
      for (const id of Object.keys(getOriginalState().rider.reminders)) dispatch(reminderEnded(id))
    },
  })
}

const followPredictions = (listen: Listen): void => {
  listen({
    matcher: stopBoards.matchFulfilled,
    effect: ({ payload: boards }, { dispatch }) =>
      dispatch(
        moveReminders((reminder) =>
          busOf(reminder, boards.find(({ stop }) => stop.id === reminder.stopId)?.arrivals ?? []),
        ),
      ),
  })
  listen({
    matcher: vehicle.matchFulfilled,
    effect: ({ payload: bus }, { dispatch }) =>
      dispatch(
        moveReminders(({ arrival, stopId }) => {
          const call = bus.nextStops.find((next) => next.stopId === stopId)
          if (!call || arrival.vehicleId !== bus.vehicleId) return undefined
          return { ...arrival, arrivesAt: call.arrivesAt }
        }),
      ),
  })
}

const followImports = (listen: Listen): void => {
  listen({
    matcher: busStatus.matchFulfilled,
    effect: ({ payload }, { dispatch, getOriginalState }) => {
      const seen = getOriginalState().rider.timetableVersion
      const current = payload.timetable?.version ?? null
      if (seen === current) return
      dispatch(timetableSeen(current))
      if (seen === undefined) return
      dispatch(transitApi.util.invalidateTags(["Timetable"]))
      // A list that no screen is showing would otherwise stay in storage as it was.
      for (const list of ["busLines", "busStops"] as const) {
        void dispatch(transitApi.util.prefetch(list, undefined, { force: true }))
      }
    },
  })
}

export const riderEffects = (listen: Listen): void => {
  scheduleReminders(listen)
  followPredictions(listen)
  followImports(listen)
}
