import { expect, test } from "../browser/fixtures.ts"

const countLines = (locator) =>
  locator.evaluate((element) =>
    Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight)),
  )

test("a one-word header title stays on one line at 320 wide with 200% text", async ({ phone }) => {
  const page = await phone({ open: "campaigns", width: 320 })
  const title = page.heading("Kampanyalar").last()
  await page.button("Geri").waitFor()

  await page.evaluate(async () => {
    document.documentElement.style.fontSize = "200%"
    await document.fonts.ready
  })

  expect(await countLines(title)).toBe(1)
})

test("a sheet exposes none of the library's English accessibility labels", async ({ phone }) => {
  const page = await phone({ open: "profile" })

  await page.button(/^Dil/).click()

  await expect(page.getByRole("dialog")).toBeVisible()
  await expect(page.getByLabel(/bottom sheet/i)).toHaveCount(0)
})
