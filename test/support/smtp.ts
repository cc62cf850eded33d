import { once } from "node:events"
import { simpleParser } from "mailparser"
import { SMTPServer } from "smtp-server"

/** A real mail server on loopback. `inbox` holds parsed messages, oldest first. */
export const startSmtpServer = async () => {
  const inbox = []
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, done) =>
      simpleParser(stream).then((mail) => {
        inbox.push(mail)
        done()
      }, done),
  })
  // A sender that is killed mid-message resets its connection.
  smtp.on("error", () => {})
  await once(smtp.listen(0, "127.0.0.1"), "listening")
  return {
    inbox,
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  }
}
