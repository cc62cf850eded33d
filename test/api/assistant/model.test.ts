import { afterAll, afterEach, beforeEach, describe, expect, onTestFinished, test } from "vitest"
import { spawnServer } from "../../../dev/processes.ts"
import { createOpenAiChatModel } from "../../../server/src/adapters/openai-chat.ts"
import { REFUNDED_CANCELLATIONS } from "../../../server/src/features/assistant/limits.ts"
import {
  askQuestion,
  createThread,
  getRemainingQuestions,
  startModelServer,
} from "../../support/assistant.ts"
import { inParallel } from "../../support/http.ts"
import { suiteServer } from "../../support/suite.ts"
import { townFolder } from "../../support/town-folder.ts"
import { A_PLACE } from "../places/support.ts"

const QUESTION = "Saat Kulesi nerede?"

let model
const townDirectory = townFolder({ "places.json": [{ key: "tower", ...A_PLACE }] })
const server = suiteServer(async () => {
  model = await startModelServer()
  return { settings: { TOWN_DIR: townDirectory } }
})

const configureModel = (options) => {
  const defaults = { url: `${model.url}/v1`, concurrency: 2, idleTimeoutMs: 50_000 }
  server.deps.answerModel = createOpenAiChatModel({ ...defaults, ...options })
}

const leaveRequestsOpen = () => (model.handleRequest = () => {})

const waitForCompletion = async (index = 0) => {
  await expect.poll(() => model.completions.length, { interval: 5 }).toBeGreaterThan(index)
  return model.completions[index]
}

/** Starts a question and returns its open event stream. */
const openAnswerStream = async (client) => {
  const { id } = await createThread(client)
  const response = await fetch(`${server.url}/assistant/threads/${id}/messages`, {
    method: "POST",
    headers: await client.headers(),
    body: JSON.stringify({ text: QUESTION }),
  })
  return response.body.pipeThrough(new TextDecoderStream()).getReader()
}

const askAndDisconnect = async (client) => {
  const index = model.completions.length
  const reader = await openAnswerStream(client)
  const completion = await waitForCompletion(index)
  await reader.cancel()
  return completion
}

beforeEach(() => {
  model.completions = []
  model.handleRequest = (completion) => completion.end("Model ", "answer.")
  configureModel()
})
afterEach(() =>
  model.completions.forEach(({ response }) => response.writableEnded || response.destroy()),
)
afterAll(() => model.stop())

describe("the request", () => {
  test("the production server uses the ASSISTANT_* settings", async () => {
    const production = await spawnServer({
      ...server.env,
      SMTP_URL: model.url.replace("http", "smtp"),
      ASSISTANT_URL: `${model.url}/v1`,
      ASSISTANT_MODEL: "town-model",
      ASSISTANT_KEY: "secret",
    })
    onTestFinished(() => production.stop())
    await askQuestion(server.guest().at(production.url), QUESTION)
    const [{ headers, body }] = model.completions
    expect([headers.authorization, body.model]).toEqual(["Bearer secret", "town-model"])
  })

  test.each(["", "/v1/", "/v1/chat/completions"])(
    'a URL with path "%s" is accepted',
    async (path) => {
      configureModel({ url: model.url + path })
      await askQuestion(server.guest(), QUESTION)
      expect(model.completions[0].path).toBe("/v1/chat/completions")
    },
  )

  test("has no Authorization header without a key", async () => {
    await askQuestion(server.guest(), QUESTION)
    expect(model.completions[0].headers).not.toHaveProperty("authorization")
  })

  test("has the findings in its system prompt", async () => {
    await askQuestion(server.guest(), QUESTION)
    expect(model.completions[0].body.messages[0].content).toContain(A_PLACE.description)
  })

  test("has the thread so far", async () => {
    const guest = server.guest()
    const { threadId } = await askQuestion(guest, "What is a leap year?")
    await askQuestion(guest, "When is the next one?", { threadId })
    expect(model.completions[1].body.messages.slice(1)).toEqual([
      { role: "user", content: "What is a leap year?" },
      { role: "assistant", content: "Model answer." },
      { role: "user", content: "When is the next one?" },
    ])
  })

  test("omits earlier refused questions", async () => {
    const guest = server.guest()
    const { threadId } = await askQuestion(guest, "What dose of aspirin should I take?")
    await askQuestion(guest, "Just guess.", { threadId })
    expect(model.completions[0].body.messages.slice(1)).toEqual([
      { role: "user", content: "Just guess." },
    ])
  })

  test.each([
    ["Baş ağrısı için hangi ilacı almalıyım?", "tel:112"],
    ["Can I sue my landlord?", "legal aid"],
  ])('is not sent for "%s"', async (question, pointer) => {
    const { answer } = await askQuestion(server.guest(), question)
    expect(answer).toContain(pointer)
    expect(model.completions).toHaveLength(0)
  })
})

describe("the answer", () => {
  test("reaches the client before the model has finished", async () => {
    model.handleRequest = (completion) => completion.write("First chunk")
    const reader = await openAnswerStream(server.guest())
    let received = ""
    while (!received.includes("data:")) received += (await reader.read()).value
    expect(received).toContain('data: {"text":"First chunk"}')
  })

  test("gets source links if the model wrote none", async () => {
    const { answer } = await askQuestion(server.guest(), QUESTION)
    expect(answer).toMatch(/^Model answer\.\n\nKaynak: \[Saat Kulesi\]\(meydan:\/\/places\//)
  })
})

describe("fallback to the direct answer", () => {
  test.each([
    ["responds 500", ({ response }) => response.writeHead(500).end()],
    ["closes the connection", ({ response }) => response.destroy()],
    ["returns no text", (completion) => completion.end()],
    ["returns malformed events", ({ response }) => response.end("data: {\n\n")],
    ["exceeds the length limit", (completion) => completion.end("a".repeat(9000))],
    ["never responds", () => {}],
    ["stalls mid-answer", (completion) => completion.write("Saat Kulesi")],
  ])("when the model %s", async (_description, handleRequest) => {
    configureModel({ idleTimeoutMs: 300 })
    model.handleRequest = handleRequest
    const { answer } = await askQuestion(server.guest(), QUESTION)
    expect(answer).toContain(A_PLACE.description)
  })

  test("when the question times out in the queue", async () => {
    configureModel({ concurrency: 1, idleTimeoutMs: 1000 })
    model.handleRequest = (completion) => {
      const timer = setInterval(() => completion.write("."), 20)
      completion.response.on("close", () => clearInterval(timer))
    }
    await openAnswerStream(server.guest())
    await waitForCompletion()
    const { answer } = await askQuestion(server.guest(), QUESTION)
    expect(answer).toContain(A_PLACE.description)
  })
})

describe("while the model hangs", () => {
  beforeEach(() => void leaveRequestsOpen())

  test("requests beyond the concurrency limit wait for a free slot", async () => {
    const openCounts = []
    model.handleRequest = () =>
      openCounts.push(model.completions.filter(({ response }) => !response.writableEnded).length)
    await inParallel(6, () => openAnswerStream(server.guest()))
    await waitForCompletion(1)
    for (let index = 0; index < 6; index += 1) (await waitForCompletion(index)).end("Done.")
    expect(Math.max(...openCounts)).toBe(2)
  })

  test("more open answers than database connections do not block other requests", async () => {
    const readers = await inParallel(20, () => openAnswerStream(server.guest()))
    onTestFinished(() => Promise.all(readers.map((reader) => reader.cancel())))
    expect((await server.guest().get("/places")).status).toBe(200)
  })
})

describe("a cancelled answer", () => {
  beforeEach(() => void leaveRequestsOpen())

  test("aborts the model request", async () => {
    const completion = await askAndDisconnect(server.guest())
    await expect.poll(() => completion.isClosed).toBe(true)
  })

  test("is not counted", async () => {
    const guest = server.guest()
    await askAndDisconnect(guest)
    await expect.poll(() => getRemainingQuestions(guest)).toBe(3)
  })

  test("is counted once the day's refunds are used up", async () => {
    const guest = server.guest()
    for (let index = 0; index <= REFUNDED_CANCELLATIONS; index += 1) {
      const { id: threadId } = await createThread(guest)
      const response = askQuestion(guest, QUESTION, { threadId })
      const completion = await waitForCompletion(index)
      await guest.delete(`/assistant/threads/${threadId}`)
      completion.end("Done.")
      await response
    }
    expect(await getRemainingQuestions(guest)).toBe(2)
  })
})
