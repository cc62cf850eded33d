/** `to` is in E.164 form. */
export type Sms = { to: string; text: string }

export type SmsSender = { send: (sms: Sms) => Promise<void> }
