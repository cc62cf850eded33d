import { shiftDay } from "@meydan/contracts"
import { beforeEach, describe, expect, onTestFinished, test } from "vitest"
import {
  GUEST_QUESTIONS_PER_IP,
  THREADS_PER_OWNER,
} from "../../../server/src/features/assistant/limits.ts"
import { askQuestion, createThread, getRemainingQuestions } from "../../support/assistant.ts"
import { inParallel, statusCounts } from "../../support/http.ts"
import { suiteServer } from "../../support/suite.ts"
import { townFolder } from "../../support/town-folder.ts"

const server = suiteServer({ settings: { TOWN_DIR: townFolder(), LOG_LEVEL: "silent" } })
let day = "2026-03-17"

const setTownClock = (clock, onDay = day) => server.clock.set(`${onDay}T${clock}+03:00`)

beforeEach(() => {
  day = shiftDay(day, 2)
  setTownClock("10:00:00")
})

const createExhaustedGuest = async () => {
  const guest = server.guest()
  await inParallel(3, () => askQuestion(guest, "Merhaba"))
  return guest
}

const setQuotaUsage = (name, used) =>
  server.query("update quotas set used = $2 where key like $1", [
    `assistant:${day}:${name}:%`,
    used,
  ])

test.each([
  { owner: "guest", requestCount: 12, expected: { 200: 3, 429: 9 } },
  { owner: "user", requestCount: 60, expected: { 200: 50, 429: 10 } },
])("a $owner's limit holds under parallel sends", async ({ owner, requestCount, expected }) => {
  const client = await server[owner]()
  const responses = await inParallel(requestCount, () => askQuestion(client, "Merhaba"))
  expect(statusCounts(responses)).toEqual(expected)
})

test("a 429 carries the wait until the town's midnight", async () => {
  const { headers, body } = await askQuestion(await createExhaustedGuest(), "Merhaba")
  expect(headers.get("Retry-After")).toBe("50400")
  expect(body.error).toEqual({
    code: "guest_question_limit",
    message: expect.stringContaining("14 h"),
    details: { retryAfterSeconds: 50_400 },
  })
})

test("the limit resets at the town's midnight", async () => {
  const guest = await createExhaustedGuest()
  setTownClock("23:59:59")
  expect((await askQuestion(guest, "Merhaba")).status).toBe(429)
  setTownClock("00:00:00", shiftDay(day, 1))
  expect((await askQuestion(guest, "Merhaba")).status).toBe(200)
})

test("deleting a thread does not restore its questions", async () => {
  const guest = server.guest()
  const { threadId } = await askQuestion(guest, "Merhaba")
  await guest.delete(`/assistant/threads/${threadId}`)
  expect(await getRemainingQuestions(guest)).toBe(2)
})

test("thread creation is rate-limited", async () => {
  const guest = server.guest()
  await createThread(guest)
  await setQuotaUsage("threads", THREADS_PER_OWNER)
  expect((await guest.post("/assistant/threads")).status).toBe(429)
})

describe("at the per-IP ceiling", () => {
  beforeEach(async () => {
    await askQuestion(server.guest(), "Merhaba")
    await setQuotaUsage("ip-questions", GUEST_QUESTIONS_PER_IP)
  })

  test("a new install id is refused", async () => {
    const { body } = await askQuestion(server.guest(), "Merhaba")
    expect(body.error.code).toBe("network_question_limit")
  })

  test("the refusal does not use the guest's own quota", async () => {
    const guest = server.guest()
    await askQuestion(guest, "Merhaba")
    expect(await getRemainingQuestions(guest)).toBe(3)
  })

  test("a signed-in user is answered", async () => {
    expect((await askQuestion(await server.user(), "Merhaba")).status).toBe(200)
  })
})

describe("when retrieval fails", () => {
  const askWithBrokenRetrieval = async (client) => {
    await server.query("alter table posts rename to posts_unavailable")
    onTestFinished(() => server.query("alter table posts_unavailable rename to posts"))
    return askQuestion(client, "Any news?")
  }

  test("the stream ends with an error event", async () => {
    const { events } = await askWithBrokenRetrieval(server.guest())
    expect(events).toMatchObject([{ text: "", error: { code: "answer_failed" } }])
  })

  test("the question is not counted", async () => {
    const guest = server.guest()
    await askWithBrokenRetrieval(guest)
    expect(await getRemainingQuestions(guest)).toBe(3)
  })
})
