/** One text for many devices of one platform. */
export type Push = {
  tokens: string[]
  platform: "android" | "ios"
  title: string
  body: string
  /** The screen to open, as a path under `meydan://`. */
  link: string
  urgent: boolean
}

export type PushGateway = {
  /** Rejects if the batch was not taken. `dead` tokens will never work again; `failed` ones may. */
  send: (batch: Push[]) => Promise<{ dead: string[]; failed: string[] }>
}
