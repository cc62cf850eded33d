import { SECOND } from "@meydan/contracts"
import { createTransport } from "nodemailer"
import type { Mailer } from "../ports/mailer.ts"

const TIMEOUT_MS = 10 * SECOND

/** Matches the concurrency of the job queue's `mail` lane. */
const POOL_SIZE = 6

export const createSmtpMailer = (url: string, from: string): Mailer => {
  const options = {
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  }
  const directTransport = createTransport(options)
  // The job queue retries failed mail, so the pool does not requeue it.
  const pooledTransport = createTransport({
    ...options,
    pool: true,
    maxConnections: POOL_SIZE,
    maxRequeues: 0,
  })
  return {
    send: async ({ to, subject, text, stopUrl, isLowPriority }) => {
      const transport = isLowPriority ? pooledTransport : directTransport
      await transport.sendMail({
        from,
        to: { name: "", address: to },
        subject,
        text,
        ...(stopUrl && {
          list: { unsubscribe: stopUrl },
          headers: { "List-Unsubscribe-Post": "List-Unsubscribe=One-Click" },
        }),
      })
    },
  }
}
