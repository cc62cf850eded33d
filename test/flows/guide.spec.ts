import { northOf } from "../api/places/support.ts"
import { expect, test } from "../browser/fixtures.ts"

const placesOn = async (server) => (await server.guest().get("/places")).body

test("acceptance check 11: Check-in distance", async ({ server, phone }) => {
  const places = await placesOn(server)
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

test("the guide and the feed open offline after a restart, though never opened", async ({
  server,
  phone,
}) => {
  const pictures = (await placesOn(server)).flatMap(({ photoIds }) => photoIds)
  const fetched = new Set()
  const prepare = (page) => page.on("requestfinished", (request) => fetched.add(request.url()))
  const page = await phone({ lang: "en", prepare })
  const missing = () =>
    pictures.filter((id) => !fetched.has(`${server.url}/media/${id}?size=thumbnail`))
  await expect.poll(missing, { timeout: 45_000, intervals: [200] }).toEqual([])

  await page.setOnline(false)
  await page.restart()
  await page.tab("Feed").click()
  await expect(page.text(/You are offline. Last updated: /)).toBeVisible()
  await page.radio("Events").click()
  await expect(page.getByText("A new playground opens")).toHaveCount(0)
  await page.text("Folk songs on the waterfront").click()
  await expect(page.text("bring a folding chair")).toBeVisible()

  await page.openLink("guide")
  await page.field("Search the guide").fill("CIMENLIK")
  await expect(page.text(/You are offline. Last updated: /)).toBeVisible()
  await page.text(/^Çimenlik/).click()
  await expect(page.button("Visited")).toBeDisabled()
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
  expect((await placesOn(server)).at(-1)).toMatchObject({
    name: "Fener Burnu",
    category: "nature",
    lat: expect.closeTo(server.deps.town.centre.lat, 1),
  })
})
