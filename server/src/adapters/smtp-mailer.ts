import { SECOND } from "@meydan/contracts"
import { createTransport } from "nodemailer"
import type { Mailer } from "../ports/mailer.ts"

const PATIENCE = 10 * SECOND

export const smtpMailer = (url: string, from: string): Mailer => {
  const transport = createTransport({
    url,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  })
  return {
    send: async ({ to, subject, text, stopUrl }) => {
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
