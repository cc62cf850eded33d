import type { Point, Town } from "@meydan/contracts"
import type { Device, Permission } from "device/Device"
import { apiUrl } from "./address"
import BrowserMap from "./map/BrowserMap"
import { onNetworkChange } from "./network"
import { photos } from "./photos"
import { reminders } from "./reminders"
import { handOver, surroundings, takeLinks, watch } from "./surroundings"

const permission = (): Promise<Permission> =>
  Promise.resolve(surroundings.conditions().positionPermission)

const readPosition = async (): Promise<Point> => {
  const { position } = surroundings.conditions()
  if (position) return position
  const { centre } = (await (await fetch(`${apiUrl}/town`)).json()) as Town
  surroundings.change({ position: surroundings.conditions().position ?? centre })
  return readPosition()
}

export const browserDevice: Device = {
  apiUrl,
  preferredLanguage: navigator.language.startsWith("tr") ? "tr" : "en",
  storage: {
    get: (key) => localStorage.getItem(key) ?? undefined,
    set: (key, value) => localStorage.setItem(key, value),
    remove: (key) => localStorage.removeItem(key),
  },
  onNetworkChange,
  position: { permission, askPermission: permission, read: readPosition },
  photos,
  reminders,
  onLink: (listener) => watch("link", () => takeLinks().forEach(listener)),
  share: (text) => handOver({ kind: "share", text }),
  copy: (text) => void handOver({ kind: "copy", text }),
  openUrl: (text) => handOver({ kind: "url", text }),
  openSettings: () => handOver({ kind: "settings", text: "The phone's settings" }),
  reportCrash: (error) => void handOver({ kind: "crash", text: String(error) }),
  Map: BrowserMap,
}
