import type { Unsubscribe } from "device/Device"
import { Linking } from "react-native"
import notifee, { type Event, EventType, type Notification } from "react-native-notify-kit"

type Listener = (link: string) => void

const listeners = new Set<Listener>()

/** The latest link that arrived before the navigator subscribed. */
let pendingLink: string | undefined

const emitLink = (link: string): void => {
  pendingLink = listeners.size === 0 ? link : undefined
  listeners.forEach((listener) => listener(link))
}

const emitNotificationLink = (notification: Notification | undefined): void => {
  const link = notification?.data?.link
  if (typeof link === "string") emitLink(link)
}

const handleNotificationEvent = ({ type, detail }: Event): void => {
  if (type === EventType.PRESS) emitNotificationLink(detail.notification)
}

/** Must run when the bundle loads: a background event can arrive with no component mounted. */
export const startLinkListeners = (): void => {
  Linking.addEventListener("url", ({ url }) => emitLink(url))
  notifee.onForegroundEvent(handleNotificationEvent)
  notifee.onBackgroundEvent((event) => Promise.resolve(handleNotificationEvent(event)))
  // Leaves taps on remote notifications to the PushService's own library.
  void notifee.setNotificationConfig({ ios: { handleRemoteNotifications: false } })
}

/** Emits the URL or the tapped reminder that launched the app, if any. */
export const loadLaunchLink = async (): Promise<void> => {
  const [url, initialNotification] = await Promise.all([
    Linking.getInitialURL(),
    notifee.getInitialNotification(),
  ])
  if (url) emitLink(url)
  else emitNotificationLink(initialNotification?.notification)
}

export const subscribeToLinks = (listener: Listener): Unsubscribe => {
  listeners.add(listener)
  if (pendingLink !== undefined) emitLink(pendingLink)
  return () => void listeners.delete(listener)
}
