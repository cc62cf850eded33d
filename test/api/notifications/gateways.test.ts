import { expect, onTestFinished, test } from "vitest"
import { startSmtpSink } from "../../../dev/drill/smtp-sink.ts"
import { serveLocally } from "../../../dev/local-http.ts"
import { createGorushGateway } from "../../../server/src/adapters/gorush-push.ts"
import { createKannelSender } from "../../../server/src/adapters/kannel-sms.ts"
import { createSmtpMailer } from "../../../server/src/adapters/smtp-mailer.ts"

const PUSH = { platform: "android", title: "Title", body: "Body", link: "blood", urgent: true }

/** Responds to every request with `responseBody`, and records each request's query parameters. */
const startMockGateway = async (responseBody) => {
  const queries = []
  const { url, stop } = await serveLocally((request, response) => {
    queries.push(Object.fromEntries(new URL(request.url, url).searchParams))
    response.end(responseBody)
  })
  onTestFinished(stop)
  return { url, queries }
}

test("a token that gorush masks in its response is resolved to the token that was sent", async () => {
  const deadToken = "0123456789-dead-0123456789"
  const logs = [{ type: "failed-push", token: "**********-dead-**********", error: "Unregistered" }]
  const { url } = await startMockGateway(JSON.stringify({ logs }))

  const tokens = ["0123456789-live-0123456789", deadToken]
  const result = await createGorushGateway(url).send([{ ...PUSH, tokens }])
  expect(result).toEqual({ dead: [deadToken], failed: [] })
})

test("Kannel receives Turkish text as UTF-8 with UCS-2 coding", async () => {
  const { url, queries } = await startMockGateway("0: Accepted for delivery")
  const sms = { to: "+905330000001", text: "Bağışçı" }
  await createKannelSender(`${url}?username=town`).send(sms)

  expect(queries).toMatchObject([{ ...sms, username: "town", coding: "2", charset: "UTF-8" }])
})

test("Kannel receives a low-priority SMS with a lower priority than the default", async () => {
  const { url, queries } = await startMockGateway("0: Accepted for delivery")
  const sender = createKannelSender(url)
  await sender.send({ to: "+905330000001", text: "Blood alert", isLowPriority: true })
  await sender.send({ to: "+905330000001", text: "Sign-in code" })

  expect(queries.map(({ priority }) => priority)).toEqual(["0", "1"])
})

test("low-priority mail reuses an SMTP connection that other mail does not share", async () => {
  const { url, deliveries, stop } = await startSmtpSink()
  onTestFinished(stop)
  const mailer = createSmtpMailer(url, "meydan@example.org")
  for (const isLowPriority of [true, true, false]) {
    await mailer.send({ to: "a@example.org", subject: "Subject", text: "Text", isLowPriority })
  }

  const [first, second, third] = deliveries.map(({ connectionId }) => connectionId)
  expect(second).toBe(first)
  expect(third).not.toBe(first)
})
