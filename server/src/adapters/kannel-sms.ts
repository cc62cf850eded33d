import { SECOND } from "@meydan/contracts"
import type { SmsSender } from "../ports/sms-sender.ts"

const TIMEOUT_MS = 10 * SECOND

/** `endpoint` is a `sendsms` URL that already has the `username`, `password` and `from` parameters. */
export const createKannelSender = (endpoint: string): SmsSender => ({
  send: async ({ to, text, isLowPriority }) => {
    const parameters = {
      to,
      text,
      // Without both `coding` and `charset`, Kannel accepts the text but corrupts ğ, ı and ş.
      coding: "2",
      charset: "UTF-8",
      // Kannel orders its outgoing queue by priority, from 3 down to 0.
      priority: isLowPriority ? "0" : "1",
    }
    const url = new URL(endpoint)
    for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value)
    const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) })
    await response.body?.cancel()
    if (!response.ok) throw new Error(`SMS gateway returned HTTP ${response.status}`)
  },
})
