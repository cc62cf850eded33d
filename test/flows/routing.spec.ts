import { formatLatLng } from "@meydan/contracts"
import sharp from "sharp"
import { expect, test } from "../browser/fixtures.ts"

const POSITION = { lat: 40.1452, lng: 26.4071 }
const CLOCK_TOWER_LINK = "route?to=40.1494,26.4021&name=Clock Tower"

const getWalkOption = (page) => page.getByRole("button", { name: /\d+ (min|h) on foot/ })
const getMap = (page) => page.getByLabel("Route map")

/** Counts the map's pixels in the accent colour, with its markers and the sheet's controls hidden. */
const countRoutePixels = async (page) => {
  const style = ".maplibregl-marker, button { visibility: hidden }"
  const screenshot = await getMap(page).screenshot({ style })
  const pixels = await sharp(screenshot).removeAlpha().raw().toBuffer()
  let count = 0
  for (let offset = 0; offset < pixels.length; offset += 3) {
    if (pixels.readUIntBE(offset, 3) === 0xcc0000) count += 1
  }
  return count
}

test("acceptance check 6: Route to a guide place", async ({ server, phone }) => {
  const [place] = (await server.guest().get("/places?q=Aynalı")).body
  const query = `from=${formatLatLng(POSITION)}&to=${formatLatLng(place)}&mode=walk`
  const { body: expected } = await server.guest().get(`/route?${query}`)
  const conditions = { position: POSITION }
  const page = await phone({ lang: "en", open: `places/${place.id}`, conditions })

  await page.button("Route here").click()

  await expect(page.button("From: My location")).toBeVisible()
  await expect(page.button(`To: ${place.nameEn}`)).toBeVisible()
  await expect(getWalkOption(page)).toContainText(`${Math.ceil(expected.durationSeconds / 60)} min`)
  await expect.poll(() => countRoutePixels(page)).toBeGreaterThan(300)
})

test("a stop found by search gets bus directions", async ({ phone }) => {
  const page = await phone({ lang: "en", open: "route" })
  await page.button("Search for a destination").click()
  await page.getByRole("searchbox").fill("otogar")
  await page
    .getByRole("button", { name: /^Otogar Bus stop/ })
    .first()
    .click()
  await page
    .getByRole("button", { name: /by bus/ })
    .first()
    .click()

  await expect(page.text(/take bus Ç\d+ towards/)).toBeVisible()
  await expect(page.text("Get off at Otogar")).toBeVisible()
})

test("a tap on the map sets the destination", async ({ phone }) => {
  const page = await phone({ lang: "en", open: "route" })
  await getMap(page).click({ position: { x: 80, y: 80 } })

  await expect(page.button("To: Point on the map")).toBeVisible()
  await expect(getWalkOption(page)).toBeVisible()
})

test("with location denied, the route starts from a chosen place", async ({ phone }) => {
  const conditions = { positionPermission: "blocked" }
  const page = await phone({ lang: "en", open: CLOCK_TOWER_LINK, conditions })
  await page.button("Choose a starting point").click()
  await page.getByRole("button", { name: /^Trojan Horse/ }).click()

  await expect(page.button("From: Trojan Horse")).toBeVisible()
  await expect(getWalkOption(page)).toBeVisible()
})

test("a route requested offline appears when the connection returns", async ({ phone }) => {
  const page = await phone({ lang: "en", open: "route" })
  await page.heading("Where to?").waitFor()
  await page.setOnline(false)
  await page.openLink(CLOCK_TOWER_LINK)
  await expect(page.text("Planning a route needs a connection")).toBeVisible()

  await page.setOnline(true)
  await expect(getWalkOption(page)).toBeVisible()
})

const DIRECTIONS_SOURCES = {
  "a blood request": async ({ get }) => {
    const { id, hospital } = (await get("/blood-requests")).body.find(({ location }) => location)
    return { link: `blood/${id}`, name: hospital }
  },
  "a shop": async ({ get }) => {
    const [{ shop }] = (await get("/campaigns")).body.items
    return { link: `shops/${shop.id}`, name: shop.name }
  },
  "a pharmacy": async ({ get }) => {
    const { pharmacyName } = (await get("/pharmacies")).body.find(({ lat }) => lat !== null)
    return { link: "pharmacies", name: pharmacyName, button: `Directions: ${pharmacyName}` }
  },
}

for (const [title, findSource] of Object.entries(DIRECTIONS_SOURCES)) {
  test(`Directions on ${title} plans a route to it`, async ({ server, phone }) => {
    const { link, name, button = "Directions" } = await findSource(server.guest())
    const page = await phone({ lang: "en", open: link })
    await page.button(button).click()

    await expect(page.button(`To: ${name}`)).toBeVisible()
    await expect(getWalkOption(page)).toBeVisible()
  })
}
