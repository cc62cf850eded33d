import { expect, test } from "../browser/fixtures.ts"

const TITLE = "Durak taşındı"

const pressButton = (page, name) => page.getByRole("button", { name }).last().click()

test("a notice that staff publish for a stop is shown to its riders", async ({ phone }) => {
  const page = await phone({ as: "staff", open: "staff/notices", lang: "en" })

  await pressButton(page, "New notice")
  await page.getByRole("textbox", { name: "Title", exact: true }).fill(TITLE)
  await pressButton(page, "Stops: Choose")
  await page.getByRole("searchbox").fill("KORDON")
  await page.getByRole("checkbox", { name: /^Kordon.*Truva Atı/ }).click()
  await pressButton(page, "Done")
  await pressButton(page, /^Last day/)
  await page.radio("20 March 2026").click()
  await pressButton(page, "Publish")
  await page.getByRole("button", { name: /Durak taşındı.*Kordon.*In force/ }).waitFor()

  await page.openLink("buses?stopId=152")
  await page.button(TITLE).click()
  await expect(page.text("17 March – 20 March")).toBeVisible()
})

test("staff delete a notice", async ({ phone, server }) => {
  const page = await phone({ as: "staff", open: "staff/notices", lang: "en" })

  await pressButton(page, /roadworks on Troya Caddesi/)
  await pressButton(page, "Delete")
  await page.getByText("Delete this notice?").waitFor()
  await pressButton(page, "Delete")

  await expect(page.text("No notices yet")).toBeVisible()
  expect((await server.guest().get("/bus-notices")).body).toEqual([])
})
