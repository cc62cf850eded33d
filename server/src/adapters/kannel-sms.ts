import { SECOND } from "@meydan/contracts"
import type { SmsSender } from "../ports/sms-sender.ts"

/** `endpoint` is a `sendsms` address that already holds `username`, `password` and `from`. */
export const kannelSms = (endpoint: string): SmsSender => ({
  send: async ({ to, text }) => {
    const url = new URL(endpoint)
    // Without both `coding` and `charset`, Kannel accepts the text and garbles ğ, ı and ş.
    for (const [name, value] of Object.entries({ to, text, coding: "2", charset: "UTF-8" })) {
      url.searchParams.set(name, value)
    }
    const response = await fetch(url, { signal: AbortSignal.timeout(10 * SECOND) })
    await response.body?.cancel()
    if (!response.ok) throw new Error(`The SMS gateway answered ${response.status}`)
  },
})
