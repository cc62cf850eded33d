export type Sms = {
  /** In E.164 form. */
  to: string
  text: string
  /** The gateway sends messages without this flag, such as sign-in codes, first. */
  isLowPriority?: boolean
}

export type SmsSender = { send: (sms: Sms) => Promise<void> }
