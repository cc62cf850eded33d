import { northOf } from "../api/places/support.ts"
import { expect, startTown, test } from "../browser/fixtures.ts"
import { openPhone } from "../browser/phone.ts"

const getPlaces = async (server) => (await server.guest().get("/places")).body

test("acceptance check 11: Check-in distance", async ({ server, phone }) => {
  const places = await getPlaces(server)
  const [place] = places
  const visitor = await server.as("staff")
  const points = async () => (await visitor.get("/me")).body.points
  const before = await points()
  const conditions = { position: northOf(place, 500) }
  const page = await phone({ as: "staff", lang: "en", open: `places/${place.id}`, conditions })

  await page.button("Visited").click()
  await expect(page.getByRole("alert")).toContainText("You are 500 m away")
  expect(await points()).toBe(before)

  await page.change({ position: northOf(place, 150) })
  await page.button("Visited").click()
  await expect(page.text("You visited on 17 March 2026.")).toBeVisible()
  await expect(page.getByRole("alert")).toHaveCount(0)
  const ledger = "select amount from points_entries where user_id = $1 and reason = 'checkin'"
  expect(await server.query(ledger, [visitor.id])).toEqual([{ amount: 20 }])

  await page.openLink("guide")
  await expect(page.text(`1 of ${places.length} visited`)).toBeVisible()
})

test.describe("offline after a restart, with screens that were never opened online", () => {
  /** Stops the server instead of using `setOnline`, whose request routing disables the HTTP cache. */
  const restartOffline = async (browser) => {
    const server = await startTown()
    const fetchedUrls = new Set()
    const prepare = (page) => page.on("requestfinished", (call) => fetchedUrls.add(call.url()))
    const place = (await getPlaces(server)).findLast(({ photoIds }) => photoIds.length > 0)
    const thumbnailUrl = `${server.url}/media/${place.photoIds[0]}?size=thumbnail`
    let page
    try {
      page = await openPhone(browser, server, { lang: "en", prepare })
      await expect.poll(() => fetchedUrls, { timeout: 60_000 }).toContain(thumbnailUrl)
      await page.change({ online: false })
    } finally {
      await server.stop()
    }
    await page.restart()
    return { page, place, thumbnailUrl }
  }

  test("the feed filters and opens an event from the cache", async ({ browser }) => {
    const { page } = await restartOffline(browser)
    await page.tab("Feed").click()
    await expect(page.text(/You are offline. Last updated: /)).toBeVisible()
    await page.radio("Events").click()
    await expect(page.getByText("A new playground opens")).toHaveCount(0)
    await page.text("Folk songs on the waterfront").click()
    await expect(page.text("bring a folding chair")).toBeVisible()
    await page.context().close()
  })

  test("the guide finds and opens a place with its cached picture", async ({ browser }) => {
    const { page, place, thumbnailUrl } = await restartOffline(browser)
    await page.openLink("guide")
    await page.field("Search the guide").fill(place.name.toUpperCase())
    await expect(page.text(/You are offline. Last updated: /)).toBeVisible()
    await page.text(place.nameEn).click()
    const image = page.locator(`img[src="${thumbnailUrl}"]`).filter({ visible: true })
    await expect(image).toHaveJSProperty("naturalWidth", 480)
    await expect(page.button("Visited")).toBeDisabled()
    await page.context().close()
  })
})

test("staff add a place by its pin", async ({ server, phone }) => {
  const page = await phone({ as: "staff", lang: "en", open: "staff/places" })
  await page.button("New place").click()
  await page.field("Name").fill("Fener Burnu")
  await page.field("Description").fill("Gün batımı buradan izlenir.")
  await page.radio("Nature").click()
  await page.button("Save").click()
  await expect(page.text("This field is required.")).toBeVisible()

  await page.button("Mark on the map").click()
  await page.locator("canvas").click({ position: { x: 120, y: 200 } })
  await page.button("Use this location").click()
  await page.button("Save").click()
  await page.field("Search the guide").fill("fener burnu")
  await expect(page.text("No English text")).toBeVisible()
  expect((await getPlaces(server)).at(-1)).toMatchObject({
    name: "Fener Burnu",
    category: "nature",
    lat: expect.closeTo(server.deps.town.centre.lat, 1),
  })
})
