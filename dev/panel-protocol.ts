/** What the dev server's `/dev` routes and the stand-ins in the app agree on. */

export const TEST_LOGINS = ["resident", "donor", "staff", "merchant"] as const

export type SentMessage = {
  id: number
  channel: "mail" | "sms" | "push"
  /** An address, a number or a push token. */
  to: string
  title?: string
  text: string
  link?: string
}

export type PanelState = { sent: SentMessage[]; busFeedCut: boolean }
