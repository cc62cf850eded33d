import { expect, test } from "../browser/fixtures.ts"

test.use({ town: { sample: false } })

test("a write is disabled offline, with the reason", async ({ phone }) => {
  const page = await phone({ as: "staff", lang: "en", open: "staff/pharmacies" })
  await expect(page.button("Add a duty")).toBeEnabled()
  await page.setOnline(false)
  await expect(page.button("Add a duty")).toBeDisabled()
  await expect(page.text("This needs an internet connection.")).toBeVisible()
})

test("a list shows its empty state only after a successful response", async ({ phone }) => {
  const urlPattern = "**/pharmacies/upcoming"
  const prepare = (page) => page.route(urlPattern, (route) => route.abort())
  const page = await phone({ lang: "en", open: "pharmacies", prepare })
  const emptyState = page.text("There is no rota for right now")
  await expect(page.text("Could not load")).toBeVisible()
  await expect(emptyState).toBeHidden()

  await page.setOnline(false)
  await page.unroute(urlPattern)
  await page.setOnline(true)
  await expect(emptyState).toBeVisible()
})
