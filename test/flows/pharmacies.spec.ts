import { expect, test } from "../browser/fixtures.ts"
import { restartOfflineWhenStored } from "../browser/offline.ts"
import { advanceClocks, installTownClock } from "../browser/town-clock.ts"
import { createDuty, createPharmacy, getNamesOnDuty } from "../support/pharmacies.ts"

test.use({ town: { sample: false } })

const TODAY = "2026-03-17"
const TOMORROW = "2026-03-18"
const LODOS = { name: "Lodos Eczanesi", location: { lat: 40.1512, lng: 26.4086 } }
const POYRAZ = { name: "Poyraz Eczanesi", location: { lat: 40.1485, lng: 26.4086 } }

const createTwoDayRota = async (server) => {
  const staff = await server.as("staff")
  await createDuty(staff, TODAY, LODOS)
  await createDuty(staff, TOMORROW, POYRAZ)
}

const getListedNames = (page) => page.getByText(/Eczanesi$/).filter({ visible: true })

/** FlashList positions its rows absolutely, so document order is not display order. */
const getTextsTopToBottom = (locator) =>
  locator.evaluateAll((elements) =>
    elements
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((element) => element.textContent),
  )

test("acceptance check 7: Pharmacy rota switch", async ({ server, phone }) => {
  await createTwoDayRota(server)
  const page = await phone({ lang: "en", prepare: installTownClock(server) })
  await page.button("Pharmacies").waitFor()
  await advanceClocks(server, page, `${TOMORROW}T08:29:00+03:00`)
  await page.button("Pharmacies").click()
  await expect(getListedNames(page)).toHaveText([LODOS.name])

  await page.button("Back").click()
  await advanceClocks(server, page, `${TOMORROW}T08:31:00+03:00`)
  await page.button("Pharmacies").click()
  await expect(getListedNames(page)).toHaveText([POYRAZ.name])
})

test("an open screen switches rota offline, though never opened online", async ({
  server,
  phone,
}) => {
  await createTwoDayRota(server)
  const page = await phone({ lang: "en", prepare: installTownClock(server) })
  await restartOfflineWhenStored(page, POYRAZ.name)
  await page.button("Pharmacies").click()
  await expect(getListedNames(page)).toHaveText([LODOS.name])
  await expect(page.text(/You are offline. Last updated: Today 10:0/)).toBeVisible()

  await advanceClocks(server, page, `${TOMORROW}T08:30:00+03:00`)
  await expect(getListedNames(page)).toHaveText([POYRAZ.name])
})

test("an expired offline cache shows a failure, not an empty rota", async ({ server, phone }) => {
  await createTwoDayRota(server)
  const page = await phone({ lang: "en", open: "pharmacies", prepare: installTownClock(server) })
  await expect(getListedNames(page)).toHaveText([LODOS.name])
  await page.setOnline(false)
  await advanceClocks(server, page, "2026-03-26T10:00:00+03:00")
  await expect(page.text("This page will load by itself once you are connected.")).toBeVisible()
})

test("a day without a rota says so instead of showing yesterday's", async ({ server, phone }) => {
  await createDuty(await server.as("staff"), TODAY, LODOS)
  const page = await phone({ lang: "en", open: "pharmacies", prepare: installTownClock(server) })
  await expect(getListedNames(page)).toHaveText([LODOS.name])
  await advanceClocks(server, page, `${TOMORROW}T08:30:00+03:00`)
  await expect(page.text("There is no rota for right now")).toBeVisible()
})

test.describe("a list of three pharmacies", () => {
  let page

  test.beforeEach(async ({ server, phone }) => {
    const staff = await server.as("staff")
    for (const pharmacy of [{ name: "Ada Eczanesi" }, LODOS, POYRAZ]) {
      await createDuty(staff, TODAY, pharmacy)
    }
    page = await phone({ lang: "en", open: "pharmacies" })
  })

  test("is sorted by distance, with the unpinned pharmacy last", async () => {
    const namesAndDistances = page.getByText(/Eczanesi$|^\d+ m$/).filter({ visible: true })
    await expect
      .poll(() => getTextsTopToBottom(namesAndDistances))
      .toEqual([POYRAZ.name, "200 m", LODOS.name, "500 m", "Ada Eczanesi"])
  })

  test("dials a pharmacy", async () => {
    await page.button(`Call: ${LODOS.name}`).click()
    expect(await page.handovers()).toEqual([{ kind: "url", text: "tel:+902860000001" }])
  })
})

test("staff add a pharmacy with a pin", async ({ server, phone }) => {
  const page = await phone({ as: "staff", lang: "en", open: "staff/pharmacies" })
  await page.radio("List").click()
  await page.button("New pharmacy").click()
  await page.field("Pharmacy name").fill(LODOS.name)
  await page.field("Phone").fill("286 000 00 01")
  await page.button("Mark on the map").click()
  await page.locator("canvas").click({ position: { x: 120, y: 200 } })
  await page.button("Use this location").click()
  await page.button("Save").click()

  await expect(page.text("0286 000 00 01")).toBeVisible()
  const [pharmacy] = (await (await server.as("staff")).get("/staff/pharmacies")).body
  expect(pharmacy.location.lat).toBeCloseTo(server.deps.town.centre.lat, 1)
})

test("staff replace a day's pharmacy on the calendar", async ({ server, phone }) => {
  const staff = await server.as("staff")
  await createDuty(staff, TOMORROW, LODOS)
  await createPharmacy(staff, POYRAZ)
  const page = await phone({ as: "staff", lang: "en", open: "staff/pharmacies" })

  await page.radio("18 March 2026, 1 on duty").click()
  await page.button(`Remove: ${LODOS.name}`).click()
  await page.button("Remove").click()
  await page.button("Add a duty").click()
  await page.getByRole("checkbox", { name: POYRAZ.name }).click()
  await page.button("Put on duty").click()

  await expect(page.button(`Remove: ${POYRAZ.name}`)).toBeVisible()
  expect(await getNamesOnDuty(server, `${TOMORROW}T12:00:00+03:00`)).toEqual([POYRAZ.name])
})
