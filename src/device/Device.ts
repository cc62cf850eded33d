import type { Language, Point } from "@meydan/contracts"
import type { ComponentType } from "react"
import type { PushService } from "services/PushService"
import type { MapProps } from "./map"

export type Unsubscribe = () => void

/** `blocked` means that the system will not ask again, so only its settings can grant it. */
export type Permission = "granted" | "denied" | "blocked"

/** A compressed photo in the app's own files. Its name stays valid until it is discarded. */
export type KeptPhoto = string

/** React Native uploads a file by its address; a browser uploads its bytes. */
export type UploadPart = Blob | { uri: string; name: string; type: string }

export type Reminder = { id: string; at: Date; title: string; body: string; link: string }

/** All that the app asks of the phone. An entry point hands it in. */
export type Device = {
  apiUrl: string
  preferredLanguage: Language
  storage: {
    get: (key: string) => string | undefined
    set: (key: string, value: string) => void
    remove: (key: string) => void
  }
  /** Reports the current state, then each change. */
  onNetworkChange: (listener: (online: boolean) => void) => Unsubscribe
  position: {
    permission: () => Promise<Permission>
    askPermission: () => Promise<Permission>
    /** A fix at most `maxAge` milliseconds old. Rejects if none comes in time. */
    read: (maxAge: number) => Promise<Point>
  }
  photos: {
    /** Gives no photos if the user cancels, and `blocked` if they have refused access. */
    pick: (source: "camera" | "gallery", limit: number) => Promise<KeptPhoto[] | "blocked">
    uriOf: (photo: KeptPhoto) => string
    partOf: (photo: KeptPhoto) => UploadPart
    discard: (photo: KeptPhoto) => void
  }
  reminders: {
    askPermission: () => Promise<Permission>
    /** Replaces any reminder with the same id. `at` is by the phone's own clock. */
    schedule: (reminder: Reminder) => Promise<void>
    cancel: (id: string) => Promise<void>
  }
  /** Reports each `meydan://` link or tapped reminder, first the one that launched the app. */
  onLink: (listener: (link: string) => void) => Unsubscribe
  share: (message: string) => Promise<void>
  copy: (text: string) => void
  /** Opens a web, `tel:` or calendar address outside the app. Rejects if nothing can. */
  openUrl: (url: string) => Promise<void>
  openSettings: () => Promise<void>
  reportCrash: (error: unknown) => void
  Map: ComponentType<MapProps>
  /** Absent until a town hands in its vendor's. */
  push?: PushService
}
