import { SECOND } from "@meydan/contracts"
import type { Reminder } from "device/Device"
import i18n from "locales/i18n"
import notifee, { AndroidImportance, TriggerType } from "react-native-notify-kit"
import { colors } from "theme"

const CHANNEL_ID = "reminders"

export const scheduleReminder = async ({ id, at, title, body, link }: Reminder): Promise<void> => {
  // Idempotent, and renames the channel after a change of language. A no-op on iOS.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t("reminder_channel"),
    importance: AndroidImportance.HIGH,
    sound: "default",
  })
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      data: { link },
      android: {
        channelId: CHANNEL_ID,
        smallIcon: "ic_notification",
        color: colors.accent,
        pressAction: { id: "default", launchActivity: "default" },
        // Android 7 has no channels, and reads these two from the notification.
        importance: AndroidImportance.HIGH,
        sound: "default",
      },
      ios: { sound: "default" },
    },
    // The library rejects a timestamp that is not in the future.
    { type: TriggerType.TIMESTAMP, timestamp: Math.max(at.getTime(), Date.now() + SECOND) },
  )
}

/** Also removes the notification if it is already displayed. */
export const cancelReminder = (id: string): Promise<void> => notifee.cancelNotification(id)
