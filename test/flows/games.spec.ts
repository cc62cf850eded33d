import { expect, test } from "../browser/fixtures.ts"
import { createGameDriver } from "../browser/games.ts"
import { createTranslator } from "../browser/scene.ts"
import { secretOf, startRound } from "../support/games.ts"
import { grantPoints } from "../support/rewards.ts"

test.use({ town: { sample: false } })

const t = createTranslator("tr")

const openWordRound = async (phone, server, options) => {
  const user = await server.as("resident")
  const page = await phone({ as: "resident", open: "games/word", ...options })
  const driver = createGameDriver(page, t, server, user.id)
  const { answer } = await driver.startRound("word")
  return { user, page, driver, answer }
}

test("the Turkish keyboard submits İ and I as different letters", async ({ phone, server }) => {
  const { user, driver } = await openWordRound(phone, server)

  await driver.submitGuess("ilanı", "tr")

  expect((await secretOf(server, user.id, "word")).guesses).toEqual(["ilanı"])
})

test("a round resumes after the app restarts", async ({ phone, server }) => {
  const { page, driver } = await openWordRound(phone, server)
  await driver.submitGuess("ilanı", "tr")

  await page.restart()
  await page.openLink("games/word")
  await page.button(t("continue")).click()

  await expect(page.getByRole("img", { name: /^İ: .+, L: .+, A: .+, N: .+, I: / })).toBeVisible()
})

test("a shared word result has the marks and omits the answer", async ({ phone, server }) => {
  const { page, driver, answer } = await openWordRound(phone, server, { motion: true })
  await driver.submitGuess(answer, "tr")

  await page.button("Paylaş").click()

  const expected =
    "Günün Kelimesi · 17 Mart 2026\nSkor: 15/15\n✅✅✅✅✅\nSiz de oynayın: Meydan Çanakkale"
  await expect.poll(page.handovers).toMatchObject([{ kind: "share", text: expected }])
})

test("giving up on the line game shows the solution", async ({ phone, server }) => {
  const page = await phone({ as: "resident", open: "games/line" })
  await createGameDriver(page, t, server, (await server.as("resident")).id).startRound("line")

  await page.button(t("games_line_give_up")).click()
  await page.button(t("games_line_give_up_confirm")).click()

  await expect(page.text(t("games_line_solution"))).toBeVisible()
})

test("the reminder switch schedules and cancels a local notification", async ({
  phone,
  server,
}) => {
  const { win } = await startRound(server, await server.as("resident"), "word")
  await win()
  const page = await phone({ as: "resident", lang: "en", open: "games/word" })
  const getReminders = () => page.evaluate(() => JSON.parse(localStorage.surroundings).reminders)
  await page.button("See result").click()

  await page.getByRole("switch").click()
  await expect
    .poll(getReminders)
    .toMatchObject([{ title: "Keep your 1-day streak", link: "games" }])

  await page.getByRole("switch").click()
  await expect.poll(getReminders).toEqual([])
})

test("a banner announces a new level", async ({ phone, server }) => {
  const page = await phone({ as: "resident", lang: "en", open: "badges" })
  await expect(page.heading("Newcomer")).toBeVisible()

  await grantPoints(server, await server.as("resident"), 100)
  await page.openLink("rewards")

  await expect(page.getByTestId("achievement")).toContainText("Neighbour")
})
