import { afterAll, beforeAll, expect, it, vi } from "vitest"
import { askQuestion } from "../../support/assistant.ts"
import { donorWithPhone, openNeed } from "../../support/blood.ts"
import { inParallel } from "../../support/http.ts"
import { sendRequest } from "../../support/requests.ts"
import { buy, openShop, userWith } from "../../support/rewards.ts"
import { suiteServer } from "../../support/suite.ts"

/** More than the test server's pool size, so a call that held a connection would exhaust the pool. */
const HUNG_CALL_COUNT = 20

const callCounts = { mail: 0, sms: 0, push: 0, feed: 0, model: 0 }
const pendingRequests = []
let isHanging = false
let releaseServices
const servicesReleased = new Promise((resolve) => (releaseServices = resolve))

const createHangingCall = (service, result) => async () => {
  if (!isHanging) return result
  callCounts[service] += 1
  await servicesReleased
  return result
}

const server = suiteServer({
  ports: {
    mailer: { send: createHangingCall("mail") },
    sms: { send: createHangingCall("sms") },
    push: { send: createHangingCall("push", { dead: [], failed: [] }) },
    vehicleFeed: { read: createHangingCall("feed", { vehicles: [] }) },
    answerModel: { streamAnswer: createHangingCall("model") },
  },
})

beforeAll(async () => {
  isHanging = true
  await donorWithPhone(server, "0-")
  await openNeed(server)
  const user = await server.user()
  const requestCode = (address) => server.guest().post("/auth/code", { address })
  pendingRequests.push(
    inParallel(HUNG_CALL_COUNT, (index) => requestCode(`user-${index}@example.org`)),
    inParallel(HUNG_CALL_COUNT, (index) => requestCode(`0532 123 45 ${10 + index}`)),
    inParallel(HUNG_CALL_COUNT, () => askQuestion(user, "Where is Troy?")),
  )
  const areAllServicesHung = ({ mail, sms, model, push, feed }) =>
    Math.min(mail, sms, model) >= HUNG_CALL_COUNT && push > 0 && feed > 0
  await vi.waitFor(() => expect(callCounts).toSatisfy(areAllServicesHung), { timeout: 30_000 })
})

afterAll(async () => {
  releaseServices()
  await Promise.all(pendingRequests)
})

it("answers the health check while every external service hangs", async () => {
  expect((await server.guest().get("/health")).status).toBe(200)
})

it("creates a civic request while every external service hangs", async () => {
  expect((await sendRequest(await server.user())).status).toBe(201)
})

it("sells a voucher while every external service hangs", async () => {
  const { campaign } = await openShop(server)
  expect((await buy(await userWith(server, 100), campaign)).status).toBe(201)
})

it("opens a blood request while every external service hangs", async () => {
  const { path } = await openNeed(server)
  expect((await server.guest().get(path)).body.status).toBe("open")
})
