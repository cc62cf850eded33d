import { readFileSync } from "node:fs"
import { beforeEach, describe, expect, it } from "vitest"
import { loadStarterTasks } from "../../../server/src/features/tasks/index.ts"
import { inParallel } from "../../support/http.ts"
import { balanceOf } from "../../support/rewards.ts"
import { suiteServer } from "../../support/suite.ts"

const server = suiteServer()
let staff, user

beforeEach(async () => {
  staff = await server.user({ role: "staff" })
  user = await server.user()
})

it("loads the town's starter tasks once, in the file's order", async () => {
  const titles = async () => (await server.guest().get("/tasks")).body.map(({ title }) => title)
  const shipped = JSON.parse(readFileSync("towns/canakkale/tasks.json")).map(({ title }) => title)
  expect(await titles()).toEqual(shipped)

  await staff.delete(`/tasks/${(await staff.get("/staff/tasks")).body[0].id}`)
  await loadStarterTasks(server.deps)
  expect(await titles()).toEqual(shipped.slice(1))
})

describe("a quiz", () => {
  const question = (answer) => ({
    text: "Hangisi?",
    options: [{ text: "Bu" }, { text: "Şu" }],
    answer,
    explanation: "Çünkü öyle.",
  })
  const content = {
    kind: "quiz",
    title: "Şehir testi",
    reward: 30,
    questions: [1, 0, 1].map(question),
  }
  let id
  const answer = (question, option) => user.post(`/tasks/${id}/answers`, { question, option })

  beforeEach(async () => {
    id = (await staff.post("/tasks", content)).body.id
  })

  it("gives an answer away only once it has been tried", async () => {
    const before = [(await user.get("/tasks")).body, (await user.get(`/tasks/${id}/quiz`)).body]
    expect(JSON.stringify(before)).not.toMatch(/"answer"|Çünkü/)
    expect((await answer(0, 0)).body.questions.map(({ marking }) => marking)).toEqual([
      { chosen: 0, answer: 1, explanation: "Çünkü öyle.", explanationEn: null },
      null,
      null,
    ])
  })

  it("allows one try, and pays a share for each right answer, once", async () => {
    await answer(0, 0)
    expect((await answer(0, 1)).body.questions[0].marking.chosen).toBe(0)
    await answer(1, 0)
    expect(await balanceOf(user)).toBe(0)

    const replies = await inParallel(5, () => answer(2, 1))
    expect(replies.map(({ body }) => body.pointsEarned)).toEqual([20, 20, 20, 20, 20])
    expect(await balanceOf(user)).toBe(20)
  })

  it("is complete even with every answer wrong", async () => {
    for (const [index, option] of [0, 1, 0].entries()) await answer(index, option)
    expect((await user.get("/tasks")).body[0].completion.pointsEarned).toBe(0)
    expect(await balanceOf(user)).toBe(0)
  })

  it("refuses a question out of turn and an option that is not there", async () => {
    expect((await answer(1, 0)).body.error.code).toBe("quiz_answer_unexpected")
    expect((await answer(0, 3)).body.error.code).toBe("quiz_answer_unexpected")
  })

  it("can be corrected but not reshaped once somebody has answered", async () => {
    await answer(0, 1)
    const shorter = await staff.put(`/tasks/${id}`, { ...content, questions: [question(0)] })
    expect(shorter.body.error.code).toBe("quiz_in_use")
    expect((await staff.put(`/tasks/${id}`, { ...content, title: "Yeni ad" })).status).toBe(200)
  })
})
