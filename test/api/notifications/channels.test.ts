import { DAY } from "@meydan/contracts"
import { afterAll, beforeEach, expect, test, vi } from "vitest"
import { startGateway } from "../../../dev/drill/gateway.ts"
import { createGorushGateway } from "../../../server/src/adapters/gorush-push.ts"
import { donorWithPhone, messagesTo, openNeed, titlesTo } from "../../support/blood.ts"
import { inParallel } from "../../support/http.ts"
import { retryNow } from "../../support/queue.ts"
import { suiteServer } from "../../support/suite.ts"

const gateway = await startGateway()
const server = suiteServer({
  settings: { BLOOD_SMS_DAILY_BUDGET: "10", LOG_LEVEL: "silent" },
  ports: {
    push: createGorushGateway(gateway.url, { iosTopic: "org.example.meydan", timeoutMs: 2000 }),
  },
})
afterAll(gateway.stop)

const ALERT = "Blood is urgently needed"

let numbersGiven = 0
const newNumber = () => `+9053300000${String(numbersGiven++).padStart(2, "0")}`
const donorAt = (address) =>
  server.user({ address, language: "en", bloodGroup: "0-", bloodAlerts: true })

const pushed = () => gateway.calls.flatMap(({ taken }) => taken)
const countsOf = async ({ owner, path }) => {
  await server.jobsDone()
  return (await owner.get(path)).body.alerts
}

beforeEach(async () => {
  await server.jobsDone()
  vi.restoreAllMocks()
  Object.assign(gateway, { calls: [], answer: () => ({}) })
  server.clock.advance(DAY)
  await server.query("update users set blood_alerts = false")
})

test("a push goes out in gorush's form, and no mail goes with it", async () => {
  const donor = await donorAt()
  await donor.patch("/me", { pushToken: "iphone", pushPlatform: "ios" })
  const { id } = await openNeed(server)
  expect(await messagesTo(server, donor)).toEqual([])
  expect(gateway.calls.flatMap(({ notifications }) => notifications)).toMatchObject([
    {
      tokens: ["iphone"],
      platform: 1,
      topic: "org.example.meydan",
      priority: "high",
      title: ALERT,
      message: expect.stringContaining("Deniz Hastanesi"),
      data: { link: `blood/${id}` },
    },
  ])
})

test.each([503, "hang"])(
  "after the gateway's answer is %s, the batch goes again",
  async (fault) => {
    const donors = await inParallel(3, () => donorWithPhone(server, "0-"))
    gateway.answer = () => (gateway.calls.length === 0 ? fault : {})
    const request = await openNeed(server)
    await retryNow(server)
    expect(pushed().sort()).toEqual(donors.map(({ id }) => id).sort())
    expect(await countsOf(request)).toMatchObject({ recipients: 3, sent: 3, failed: 0 })
  },
)

test("a dead token is forgotten and its owner mailed, and only a failed one is retried", async () => {
  const [well, dead, busy] = await inParallel(3, () => donorWithPhone(server, "0-"))
  const errors = { [dead.id]: "Requested entity was not found.", [busy.id]: "ServiceUnavailable" }
  gateway.answer = () => (gateway.calls.length === 0 ? errors : {})
  const request = await openNeed(server)
  await retryNow(server)

  expect(pushed()).toEqual([well.id, busy.id])
  expect(await messagesTo(server, dead)).toMatchObject([{ channel: "mail", title: ALERT }])
  expect(await server.query("select from devices where token = $1", [dead.id])).toEqual([])
  expect(await countsOf(request)).toMatchObject({ recipients: 3, sent: 3 })
})

test("while the gateway stays down, blood goes by mail instead", async () => {
  const donor = await donorWithPhone(server, "0-")
  gateway.answer = () => 502
  const request = await openNeed(server)
  await retryNow(server, 6)
  expect(await messagesTo(server, donor)).toMatchObject([{ channel: "mail", title: ALERT }])
  expect(await countsOf(request)).toMatchObject({ recipients: 1, sent: 1, failed: 0 })
})

test("an alert that is still waiting when its request closes is dropped", async () => {
  const donor = await donorWithPhone(server, "0-")
  gateway.answer = () => 502
  const { owner, path } = await openNeed(server)
  await server.jobsDone()
  await owner.post(`${path}/fulfil`)
  await server.jobsDone()
  gateway.answer = () => ({})
  await retryNow(server)
  expect([...pushed(), ...(await messagesTo(server, donor))]).toEqual([])
})

test("refused mail is tried again, and counts as failed only in the end", async () => {
  const [unlucky, unknown] = await inParallel(2, () => donorAt())
  const { send } = server.deps.mailer
  const refusals = { [unlucky.address]: 2, [unknown.address]: Infinity }
  vi.spyOn(server.deps.mailer, "send").mockImplementation((mail) =>
    refusals[mail.to]-- > 0 ? Promise.reject(new Error("Refused")) : send(mail),
  )
  const request = await openNeed(server)
  expect(await countsOf(request)).toMatchObject({ failed: 0 })
  await retryNow(server, 9)
  expect(await titlesTo(server, unlucky)).toEqual([ALERT])
  expect(await countsOf(request)).toMatchObject({ recipients: 2, sent: 1, failed: 1 })
})

test("SMS stops at its budget, which leaves room for the family and for sign-in codes", async () => {
  await inParallel(12, () => donorAt(newNumber()))
  const owner = await server.user({ address: newNumber() })
  const first = await openNeed(server)
  expect(await countsOf(first)).toEqual({ recipients: 12, sent: 9, failed: 0, overBudget: 3 })

  expect(await countsOf(await openNeed(server, { owner }))).toMatchObject({ overBudget: 12 })
  expect(await messagesTo(server, owner)).toMatchObject([{ channel: "sms" }])
  const newcomer = { address: newNumber() }
  await server.guest().post("/auth/code", newcomer)
  expect(await messagesTo(server, newcomer)).toHaveLength(1)

  server.clock.advance(DAY)
  expect(await countsOf(await openNeed(server))).toMatchObject({ sent: 9 })
})

test("mail and SMS that hang hold up no push", async () => {
  let release
  const hanging = new Promise((resolve) => (release = resolve))
  const senders = [server.deps.mailer, server.deps.sms].map((port) =>
    vi.spyOn(port, "send").mockReturnValue(hanging),
  )
  await inParallel(16, (index) => donorAt(index % 2 ? newNumber() : undefined))
  const donor = await donorWithPhone(server, "0-")
  try {
    await openNeed(server)
    await expect.poll(() => senders.map(({ mock }) => mock.calls.length)).toEqual([6, 2])
    await openNeed(server)
    await expect.poll(pushed).toEqual([donor.id, donor.id])
  } finally {
    release()
  }
})

test("a donor's stop link acts on its button, not when a scanner follows it", async () => {
  const donor = await donorAt(newNumber())
  const { owner } = await openNeed(server)
  const [{ text }] = await messagesTo(server, donor)
  const [link] = /\/stop\/\S+/.exec(text)
  const alertsAreOn = async () => (await donor.get("/me")).body.bloodAlerts
  const visitor = server.guest()

  expect((await visitor.get(link)).body).toContain('method="post"')
  expect((await visitor.post(`${link.slice(0, -4)}AAAA`)).status).toBe(404)
  expect(await alertsAreOn()).toBe(true)
  expect((await visitor.post(link)).body).toContain("Blood alerts are off")
  expect(await alertsAreOn()).toBe(false)
  expect((await messagesTo(server, owner))[0].text).not.toContain("/stop/")
})

test("a blood SMS has low priority and a sign-in code does not", async () => {
  const send = vi.spyOn(server.deps.sms, "send")
  await donorAt(newNumber())
  await openNeed(server)
  await server.jobsDone()
  await server.guest().post("/auth/code", { address: newNumber() })

  expect(send.mock.calls.map(([sms]) => Boolean(sms.isLowPriority))).toEqual([true, false])
})
