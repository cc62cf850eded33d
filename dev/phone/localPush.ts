import type { Device } from "device/Device"
import uuid from "react-native-uuid"
import type { PushMessage, PushService } from "services/PushService"
import type { PanelState } from "../panel-protocol.ts"

const TOKEN_KEY = "local-push-token"
const POLL_EVERY = 1500

type Listener = (message: PushMessage) => void

const subscribeTo =
  (listeners: Set<Listener>): PushService["onMessage"] =>
  (listener) => {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

/** Stands in for a push vendor, on a phone or in the browser: it reads the dev server's outbox. */
export const localPush = ({
  apiUrl,
  storage,
}: Pick<Device, "apiUrl" | "storage">): PushService & { tap: Listener } => {
  const token = storage.get(TOKEN_KEY) ?? `local-${uuid.v4().slice(0, 8)}`
  storage.set(TOKEN_KEY, token)
  const messageListeners = new Set<Listener>()
  const openListeners = new Set<Listener>()
  let newestSeen: number | undefined
  let polling = false

  const poll = async (): Promise<void> => {
    const response = await fetch(`${apiUrl}/dev/state`).catch(() => undefined)
    setTimeout(() => void poll(), POLL_EVERY)
    if (!response?.ok) return
    const { sent } = (await response.json()) as PanelState
    const arrived = sent.filter(({ id, to }) => to === token && id > (newestSeen ?? Infinity))
    newestSeen = sent[0]?.id ?? 0
    for (const { title = "", text, link = "" } of arrived.reverse()) {
      messageListeners.forEach((listener) => listener({ title, body: text, link }))
    }
  }

  return {
    register: async () => {
      if (!polling) {
        polling = true
        console.info(`Push token: ${token}`)
        await poll()
      }
      return { token, platform: "android" }
    },
    onMessage: subscribeTo(messageListeners),
    onOpen: subscribeTo(openListeners),
    tap: (message) => openListeners.forEach((listener) => listener(message)),
  }
}
