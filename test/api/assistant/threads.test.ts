import { randomUUID } from "node:crypto"
import { DAY } from "@meydan/contracts"
import { describe, expect, test } from "vitest"
import { askQuestion, createThread, getRemainingQuestions } from "../../support/assistant.ts"
import { httpClient, inParallel } from "../../support/http.ts"
import { suiteServer } from "../../support/suite.ts"
import { townFolder } from "../../support/town-folder.ts"

const server = suiteServer({ settings: { TOWN_DIR: townFolder() } })

const listTitles = async (client, headers) =>
  (await client.get("/assistant/threads", headers)).body.items.map(({ title }) => title)

const listMessages = async (client, threadId, query = "") =>
  (await client.get(`/assistant/threads/${threadId}/messages${query}`)).body

const countMessageRows = async (threadId) =>
  (await server.query("select from chat_messages where thread_id = $1", [threadId])).length

describe("messages", () => {
  test("an answer is a UTF-8 event stream", async () => {
    const { headers } = await askQuestion(server.guest(), "Merhaba")
    expect(headers.get("Content-Type")).toBe("text/event-stream; charset=utf-8")
  })

  test("the question and the streamed answer are stored", async () => {
    const user = await server.user()
    const { threadId, answer } = await askQuestion(user, "Merhaba")
    expect((await listMessages(user, threadId)).items).toMatchObject([
      { role: "assistant", text: answer },
      { role: "user", text: "Merhaba" },
    ])
  })

  test("the last event carries the stored messages", async () => {
    const user = await server.user()
    const { threadId, events } = await askQuestion(user, "Merhaba")
    expect(events.at(-1)).toEqual({
      text: "",
      messages: (await listMessages(user, threadId)).items,
    })
  })

  test("parallel questions in one thread are stored in question-answer pairs", async () => {
    const user = await server.user()
    const { id: threadId } = await createThread(user)
    await inParallel(5, () => askQuestion(user, "Merhaba", { threadId }))
    const roles = (await listMessages(user, threadId)).items.map(({ role }) => role)
    expect(roles).toEqual(Array(5).fill(["assistant", "user"]).flat())
  })

  test("the cursor leads to older messages", async () => {
    const user = await server.user()
    const { threadId } = await askQuestion(user, "first")
    await askQuestion(user, "second", { threadId })
    const { nextCursor } = await listMessages(user, threadId, "?limit=2")
    const olderPage = await listMessages(user, threadId, `?limit=2&cursor=${nextCursor}`)
    expect(olderPage).toMatchObject({ items: [{}, { text: "first" }], nextCursor: null })
  })

  test("a repeated Idempotency-Key replays the stored answer without counting it", async () => {
    const guest = server.guest()
    const headers = { "Idempotency-Key": randomUUID() }
    const { threadId, events } = await askQuestion(guest, "Merhaba", { headers })
    const retry = await askQuestion(guest, "Merhaba", { threadId, headers })
    expect(retry.events.at(-1)).toEqual(events.at(-1))
    expect(await getRemainingQuestions(guest)).toBe(2)
  })

  test.each([
    ["blank", "  "],
    ["over 1000 characters", "a".repeat(1001)],
  ])("a question that is %s is rejected", async (_description, text) => {
    expect((await askQuestion(server.guest(), text)).status).toBe(400)
  })
})

test.each([
  ["Hastaneye hangi otobüs gider?", "otobüs tarifesi bulamadım"],
  ["Nöbetçi eczane nerede?", "nöbet listesi bulamadım"],
  ["Bu hafta hangi etkinlikler var?", "etkinlik bulamadım"],
  ["Nereleri gezebilirim?", "bilgi bulamadım"],
])('a town without data answers "%s" with "%s"', async (question, expected) => {
  expect((await askQuestion(server.guest(), question)).answer).toContain(expected)
})

describe("the thread list", () => {
  test("is ordered by last use and titled by each first question", async () => {
    const user = await server.user()
    const { threadId } = await askQuestion(user, "first")
    server.clock.advance(1000)
    await askQuestion(user, "second")
    server.clock.advance(1000)
    await askQuestion(user, "third", { threadId })
    expect(await listTitles(user)).toEqual(["first", "second"])
  })

  test("omits empty threads", async () => {
    const user = await server.user()
    await createThread(user)
    expect(await listTitles(user)).toEqual([])
  })

  test("omits other users' threads", async () => {
    await askQuestion(await server.user(), "Merhaba")
    expect(await listTitles(await server.user())).toEqual([])
  })
})

describe("guests", () => {
  test("need an install id", async () => {
    const { body } = await httpClient(server.url).post("/assistant/threads")
    expect(body.error.code).toBe("install_id_required")
  })

  test("cannot read another installation's thread", async () => {
    const { threadId } = await askQuestion(server.guest(), "Merhaba")
    expect((await listMessages(server.guest(), threadId)).error.code).toBe("not_found")
  })

  test("move their threads to the account by signing in", async () => {
    const installId = randomUUID()
    await askQuestion(server.guest(installId), "Merhaba")
    expect(await listTitles(await server.user(), { "X-Install-Id": installId })).toEqual([
      "Merhaba",
    ])
    expect(await listTitles(server.guest(installId))).toEqual([])
  })
})

describe("deletion", () => {
  test("deleting a thread deletes its messages", async () => {
    const user = await server.user()
    const { threadId } = await askQuestion(user, "Merhaba")
    await user.delete(`/assistant/threads/${threadId}`)
    expect(await countMessageRows(threadId)).toBe(0)
  })

  test("deleting an account deletes its messages", async () => {
    const user = await server.user()
    const { threadId } = await askQuestion(user, "Merhaba")
    await user.delete("/me")
    expect(await countMessageRows(threadId)).toBe(0)
  })

  test.each([
    { owner: "guest", days: 29, expected: 2 },
    { owner: "guest", days: 31, expected: 0 },
    { owner: "user", days: 31, expected: 2 },
  ])(
    "a $owner's thread has $expected messages after $days days",
    async ({ owner, days, expected }) => {
      const { threadId } = await askQuestion(await server[owner](), "Merhaba")
      server.clock.advance(days * DAY)
      await server.runSchedules("delete-expired-chats")
      expect(await countMessageRows(threadId)).toBe(expected)
    },
  )

  test("an empty thread is deleted after a week", async () => {
    const { id } = await createThread(await server.user())
    server.clock.advance(7 * DAY)
    await server.runSchedules("delete-expired-chats")
    expect(await server.query("select from chat_threads where id = $1", [id])).toEqual([])
  })
})
