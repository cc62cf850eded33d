import type { Permission } from "device/Device"
import i18n from "locales/i18n"
import { Alert, Platform } from "react-native"
import {
  canScheduleExactAlarms,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  requestNotifications,
} from "react-native-permissions"

/** Android 12+ requires both in one request, and the user may grant the approximate one alone. */
const LOCATION_PERMISSIONS =
  Platform.OS === "ios"
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]

/** Returns the most permissive status. `unavailable` maps to `blocked`: no prompt can change it. */
const toPermission = (statuses: PermissionStatus[]): Permission => {
  if (statuses.includes("granted") || statuses.includes("limited")) return "granted"
  return statuses.includes("denied") ? "denied" : "blocked"
}

/** Never `blocked` on Android, which reports that only in reply to a request. */
export const checkLocationPermission = async (): Promise<Permission> =>
  toPermission(Object.values(await checkMultiple(LOCATION_PERMISSIONS)))

export const requestLocationPermission = async (): Promise<Permission> => {
  // Otherwise Android would prompt again for precise location after the user chose approximate.
  if ((await checkLocationPermission()) === "granted") return "granted"
  return toPermission(Object.values(await requestMultiple(LOCATION_PERMISSIONS)))
}

let hasPromptedForExactAlarms = false

/**
 * Android 14+ denies exact alarms by default, and an inexact alarm can fire after the bus has left.
 * The reminder is scheduled either way; the library reschedules it when access is granted.
 */
const promptForExactAlarms = async (): Promise<void> => {
  if (hasPromptedForExactAlarms || (await canScheduleExactAlarms())) return
  hasPromptedForExactAlarms = true
  Alert.alert(i18n.t("exact_alarms_title"), i18n.t("exact_alarms_hint"), [
    { text: i18n.t("exact_alarms_later"), style: "cancel" },
    { text: i18n.t("open_settings"), onPress: () => void openSettings("alarms") },
  ])
}

export const requestReminderPermission = async (): Promise<Permission> => {
  const { status } = await requestNotifications(["alert", "sound"])
  const permission = toPermission([status])
  if (permission === "granted" && Platform.OS === "android") await promptForExactAlarms()
  return permission
}
