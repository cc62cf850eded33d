import { scene } from "../browser/scene.ts"

/** Visits two places of a trail and completes one quiz. Returns a task in each state. */
const seedProgress = async (server) => {
  const user = await server.as("donor")
  const tasks = (await user.get("/tasks")).body
  const [trail, completedQuiz] = tasks
  for (const { id } of trail.places.slice(0, 2)) {
    await user.post(`/places/${id}/visits`, (await user.get(`/places/${id}`)).body)
  }
  for (let question = 0; question < completedQuiz.progress.total; question++) {
    await user.post(`/tasks/${completedQuiz.id}/answers`, { question, option: 0 })
  }
  const findByKind = (kind) => tasks.findLast((task) => task.kind === kind)
  return { trail, completedQuiz, newQuiz: findByKind("quiz"), request: findByKind("request") }
}

const addTaskScene = (name, taskKey, steps, height) =>
  scene(name, {
    as: "donor",
    open: async (server) => `tasks/${(await seedProgress(server))[taskKey].id}`,
    steps,
    height,
  })

scene("tasks", {
  as: "donor",
  open: (server) => seedProgress(server).then(() => "tasks"),
  states: true,
})
addTaskScene("task-trail", "trail")
addTaskScene("task-request", "request")

const answerFirstQuestion = async (page, t) => {
  await page.button(t("tasks_quiz_start")).click()
  await page.getByRole("radio").last().click()
  await page.button(t("tasks_quiz_answer")).click()
}
addTaskScene("task-quiz", "newQuiz", answerFirstQuestion, 568)

addTaskScene("task-quiz-result", "completedQuiz", (page, t) =>
  page.button(t("tasks_quiz_review")).click(),
)

scene("staff-tasks", {
  as: "staff",
  open: "staff/tasks",
  steps: (page, t) => page.button(t("tasks_new")).click(),
})

for (const kind of ["checkin", "quiz"]) {
  scene(`task-editor-${kind}`, {
    as: "staff",
    open: "staff/tasks",
    height: 1700,
    steps: (page, t) => page.text(`${t(`tasks_kind_${kind}`)} ·`).click(),
  })
}
