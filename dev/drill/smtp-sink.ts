import { once } from "node:events"
import { SMTPServer } from "smtp-server"
import { getListeningPort } from "../../server/src/http/port.ts"
import type { RunningServer } from "../../server/src/server.ts"

/** `receivedAtMs` is a `performance.now()` value. */
type Delivery = { to: string; connectionId: string; receivedAtMs: number }

export type SmtpSink = RunningServer & { deliveries: Delivery[] }

/** An SMTP server on loopback that records each envelope and discards the message body. */
export const startSmtpSink = async (): Promise<SmtpSink> => {
  const deliveries: Delivery[] = []
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => {
      stream.resume().on("end", () => {
        for (const { address } of session.envelope.rcptTo) {
          deliveries.push({
            to: address,
            connectionId: session.id,
            receivedAtMs: performance.now(),
          })
        }
        callback()
      })
    },
  })
  // A client that exits with pooled connections open resets them.
  server.on("error", () => {})
  const listener = server.listen(0, "127.0.0.1")
  await once(listener, "listening")
  return {
    deliveries,
    url: `smtp://127.0.0.1:${getListeningPort(listener)}`,
    stop: () => new Promise((resolve) => server.close(() => resolve())),
  }
}
