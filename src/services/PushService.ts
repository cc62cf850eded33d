/** `link` is the screen to open, as a path under `meydan://`. */
export type PushMessage = { title: string; body: string; link: string }

/** A town implements this with its push vendor's library and hands it in at the entry point. */
export type PushService = {
  /** Asks for permission if need be. Gives this phone's token, or `null` if pushes are refused. */
  register: () => Promise<{ token: string; platform: "android" | "ios" } | null>
  /** Reports pushes that arrive while the app is open. Returns a function that stops it. */
  onMessage: (listener: (message: PushMessage) => void) => () => void
  /** Reports tapped pushes, first the one that launched the app. */
  onOpen: (listener: (message: PushMessage) => void) => () => void
}
