export type Mail = {
  to: string
  subject: string
  text: string
  /** A link that stops mail of this kind. Mail programs show it as an unsubscribe button. */
  stopUrl?: string
  /** Sent over pooled connections. Other mail, such as a sign-in code, never waits for those. */
  isLowPriority?: boolean
}

export type Mailer = { send: (mail: Mail) => Promise<void> }
