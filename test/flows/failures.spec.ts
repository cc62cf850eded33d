import { expect, test } from "../browser/fixtures.ts"

test("a slow call shows a spinner, then a retry; a crash shows a way back", async ({ phone }) => {
  const page = await phone({ as: "staff", lang: "en" })
  await page.route("**/staff/merchants", () => {})
  await page.openLink("staff/merchants")
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible()
  await expect(page.text("The reply took too long")).toBeVisible({ timeout: 40_000 })

  await page.route("**/staff/merchants", (route) => route.fulfill({ json: [{ id: "broken" }] }))
  await page.button("Try again").click()
  await page.button("Open again").click()
  await expect(page.tab("Home")).toBeVisible()
  expect(await page.handovers()).toMatchObject([{ kind: "crash" }])
})

test("a link to a deleted record says that it was not found", async ({ phone }) => {
  const page = await phone({ lang: "en", open: "news/00000000-0000-4000-8000-000000000000" })
  await expect(page.text("It may have been removed")).toBeVisible()
})
