import type { Point } from "@meydan/contracts"
import type { Permission, Reminder } from "device/Device"

const KEY = "surroundings"

/** The world around the pretend phone. It outlasts a reload, as the world outlasts a restart. */
export type Conditions = {
  online: boolean
  /** `null` puts the phone at the town's centre. */
  position: Point | null
  positionPermission: Permission
  pushPermission: Permission
  reminders: Reminder[]
}

/** Something that the app handed to the phone's system. */
export type Handover = {
  kind: "share" | "copy" | "url" | "settings" | "reminder" | "crash"
  text: string
  link?: string
}

export type Surroundings = {
  conditions: () => Conditions
  change: (change: Partial<Conditions>) => void
  /** Newest first. */
  handovers: Handover[]
  /** Opens a link from outside the app. */
  open: (link: string) => void
}

const events = new EventTarget()
const unopenedLinks: string[] = []

let conditions: Conditions = {
  online: true,
  position: null,
  positionPermission: "granted",
  pushPermission: "granted",
  reminders: [],
  ...(JSON.parse(localStorage.getItem(KEY) ?? "{}") as Partial<Conditions>),
}

export const surroundings: Surroundings = {
  conditions: () => conditions,
  change: (change) => {
    conditions = { ...conditions, ...change }
    localStorage.setItem(KEY, JSON.stringify(conditions))
    events.dispatchEvent(new Event("change"))
  },
  handovers: [],
  open: (link) => {
    unopenedLinks.push(link)
    events.dispatchEvent(new Event("link"))
  },
}

/** Calls `listener` now and at each event, until the returned function is called. */
export const watch = (type: "change" | "link", listener: () => void): (() => void) => {
  listener()
  events.addEventListener(type, listener)
  return () => events.removeEventListener(type, listener)
}

export const takeLinks = (): string[] => unopenedLinks.splice(0)

export const handOver = (handover: Handover): Promise<void> => {
  surroundings.handovers.unshift(handover)
  return Promise.resolve()
}
