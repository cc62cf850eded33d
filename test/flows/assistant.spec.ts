import { HOUR } from "@meydan/contracts"
import { createOpenAiChatModel } from "../../server/src/adapters/openai-chat.ts"
import { askOnPhone, isQuestionRequest, sendQuestion } from "../browser/assistant.ts"
import { test as base, expect } from "../browser/fixtures.ts"
import { startModelServer } from "../support/assistant.ts"

const QUESTION = "Where is the Clock Tower?"
const ANSWER = "five-storey stone tower"

const test = base.extend({
  /** Connects a model stand-in, and gives a function that waits for its first request. */
  waitForCompletion: async ({ server }, provide) => {
    const model = await startModelServer()
    const options = { url: model.url, concurrency: 1, idleTimeoutMs: 60_000 }
    server.deps.answerModel = createOpenAiChatModel(options)
    await provide(async () => {
      await expect.poll(() => model.completions.length).toBe(1)
      return model.completions[0]
    })
    await model.stop()
  },
})

test("acceptance check 1: Guest asks the assistant", async ({ phone, server }) => {
  const page = await phone({ lang: "en" })
  await page.button("Assistant").click()
  await page.button("What food should I try?").click()
  await expect(page.text("2 questions left today")).toBeVisible()
  await askOnPhone(page, "What time is iftar?")
  await askOnPhone(page, "Any news?")

  await sendQuestion(page, QUESTION)
  await expect(page.text("Sign in to ask 50 questions a day")).toBeVisible()
  await expect(page.text(/ask again in 1[34] h/)).toBeVisible()
  await expect(page.getByText(ANSWER)).toHaveCount(0)
  await expect(page.field("Your question")).toHaveValue(QUESTION)
  expect(await server.query("select from chat_messages where role = 'assistant'")).toHaveLength(3)

  await page.button("Sign in").click()
  await expect(page.button("Send code")).toBeVisible()
})

test("a guest who signs in continues the same chat", async ({ phone, server }) => {
  const page = await phone({ lang: "en", open: "assistant" })
  await askOnPhone(page, "Any news?")
  const { id, address } = await server.user({ address: "+905330000001" })
  await page.openLink("sign-in")
  await page.button("Send code").waitFor()
  await page.getByRole("textbox").fill("533 000 00 01")
  await page.button("Send code").click()
  const getCode = () => server.sent.find(({ to }) => to === address)?.text.match(/\d{6}/)[0]
  await expect.poll(getCode).toBeTruthy()
  await page.field("Sign-in code").fill(getCode())
  await page.button("Sign in").click()

  await askOnPhone(page, QUESTION)
  await expect(page.text(ANSWER)).toBeVisible()
  expect(await server.query("select user_id from chat_threads")).toEqual([{ user_id: id }])
})

test("a link in an answer opens its screen", async ({ phone }) => {
  const page = await phone({ lang: "en", open: "assistant" })
  await askOnPhone(page, QUESTION)
  await page.getByRole("link", { name: "Clock Tower" }).click()
  await expect(page.heading("Clock Tower")).toBeVisible()
})

test("an earlier chat is reopened from the history", async ({ phone }) => {
  const page = await phone({ as: "donor", lang: "en", open: "assistant" })
  await askOnPhone(page, QUESTION)
  await page.button("New chat").click()
  await expect(page.heading("How can I help?")).toBeVisible()
  await page.button("My chats").click()
  await page.text(QUESTION).click()
  await expect(page.text(ANSWER)).toBeVisible()
})

test("deleting the open chat leaves a new chat", async ({ phone }) => {
  const page = await phone({ as: "donor", lang: "en", open: "assistant" })
  await askOnPhone(page, QUESTION)
  await page.button("My chats").click()
  await page.button(`Delete chat: ${QUESTION}`).click()
  await page.button("Delete").click()
  await page.button("Ask a question").click()
  await expect(page.heading("How can I help?")).toBeVisible()
})

test("a retry after a lost response is counted once", async ({ phone }) => {
  const page = await phone({ lang: "en", open: "assistant" })
  await page.route("**/messages", async (route, request) => {
    if (!isQuestionRequest(request)) return route.continue()
    await route.fetch()
    await route.abort()
  })
  await sendQuestion(page, QUESTION)
  await expect(page.getByRole("alert")).toContainText("could not be reached")
  await page.unroute("**/messages")
  await page.button("Try again").click()
  await expect(page.text(ANSWER)).toBeVisible()
  await expect(page.text("2 questions left today")).toBeVisible()
})

test("an expired access token is refreshed for a streamed request", async ({ phone, server }) => {
  const page = await phone({ as: "donor", lang: "en", open: "assistant" })
  await askOnPhone(page, "Any news?")
  await page.route(
    "**/messages",
    (route) => {
      server.clock.advance(HOUR)
      return route.continue()
    },
    { times: 1 },
  )
  const statuses = []
  page.on(
    "response",
    (response) => isQuestionRequest(response.request()) && statuses.push(response.status()),
  )
  await sendQuestion(page, QUESTION)
  await expect(page.text(ANSWER)).toBeVisible()
  expect(statuses).toEqual([401, 200])
})

test("an answer streams for longer than the first-byte timeout", async ({
  phone,
  waitForCompletion,
}) => {
  const page = await phone({
    lang: "en",
    open: "assistant",
    prepare: (page) => page.clock.install(),
  })
  await sendQuestion(page, "What is a leap year?")
  const completion = await waitForCompletion()
  completion.write("A year with ")
  await expect(page.text("A year with")).toBeVisible()
  await page.clock.fastForward(20_000)
  completion.end("**366** days.")
  await expect(page.text("A year with 366 days.")).toBeVisible()
})

test("a question without a first byte in 15 s times out", async ({ phone }) => {
  const page = await phone({
    lang: "en",
    open: "assistant",
    prepare: (page) => page.clock.install(),
  })
  await page.route("**/messages", () => {})
  const request = page.waitForRequest(isQuestionRequest)
  await sendQuestion(page, QUESTION)
  await request
  await page.clock.fastForward(15_000)
  await expect(page.getByRole("alert")).toContainText("took too long")
})

test("stopping an answer returns the question to the composer", async ({
  phone,
  waitForCompletion,
}) => {
  const page = await phone({ lang: "en", open: "assistant" })
  await sendQuestion(page, QUESTION)
  await waitForCompletion()
  await page.button("Stop the answer").click()
  await expect(page.field("Your question")).toHaveValue(QUESTION)
})

test("a model's web links and images are shown as plain text", async ({
  phone,
  server,
  waitForCompletion,
}) => {
  const page = await phone({ lang: "en", open: "assistant" })
  await sendQuestion(page, "What is a leap year?")
  const url = `${server.url}/health`
  ;(await waitForCompletion()).end(`See [this site](${url}) and ![a picture](${url})`)
  await expect(page.text("See this site")).toBeVisible()
  await expect(page.getByRole("link").or(page.locator(`img[src="${url}"]`))).toHaveCount(0)
})
