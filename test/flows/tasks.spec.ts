import { expect, test } from "../browser/fixtures.ts"
import { balanceOf } from "../support/rewards.ts"

test.use({ town: { sample: false } })

const QUESTION = {
  text: "Where does the short ferry go?",
  options: [{ text: "Lapseki" }, { text: "Kilitbahir" }],
  answer: 1,
  explanation: "It is just across the narrows.",
}
const QUIZ = { kind: "quiz", title: "Ferry facts", reward: 20, questions: [QUESTION] }

test("the editor saves a quiz only after the correct option is selected", async ({
  phone,
  server,
}) => {
  const page = await phone({ as: "staff", lang: "en", open: "staff/tasks" })
  await page.button("New task").click()
  await page.getByRole("button", { name: "Multiple-choice" }).click()
  await page.field("Title").fill(QUIZ.title)
  await page.field("Question").fill(QUESTION.text)
  await page.field("Option A").fill(QUESTION.options[0].text)
  await page.field("Option B").fill(QUESTION.options[1].text)
  await page.field("Explanation").fill(QUESTION.explanation)

  await page.button("Save").click()
  await expect(page.text("Mark the right option.")).toBeVisible()
  await page.radio("B").click()
  await page.button("Save").click()

  await expect(page.button("New task")).toBeVisible()
  const response = await (await server.as("staff")).get("/staff/tasks")
  expect(response.body[0]).toMatchObject(QUIZ)
})

test("a resident earns a quiz's reward by answering it", async ({ phone, server }) => {
  const task = (await (await server.as("staff")).post("/tasks", QUIZ)).body
  const page = await phone({ as: "resident", lang: "en", open: `tasks/${task.id}` })

  await page.button("Start the quiz").click()
  await page.getByRole("radiogroup", { name: "Question 1 of 1" }).getByText("Kilitbahir").click()
  await page.button("Answer").click()
  await expect(page.text(QUESTION.explanation)).toBeVisible()
  await page.button("Continue").click()
  await expect(page.heading("Perfect!")).toBeVisible()
  await page.button("Close").click()

  await expect(page.text("Complete · 20 points")).toBeVisible()
  expect(await balanceOf(await server.as("resident"))).toBe(QUIZ.reward)
})

test("a suggestion task opens the request form with Suggestion selected", async ({
  phone,
  server,
}) => {
  const staff = await server.as("staff")
  const { body: task } = await staff.post("/tasks", {
    kind: "request",
    requestKind: "suggestion",
    title: "Share an idea",
    reward: 20,
  })
  const page = await phone({ as: "resident", open: `tasks/${task.id}` })

  await page.button("Talep oluştur").click()

  await expect(page.radio("Öneri")).toBeChecked()
})
