import { savePrayerDays } from "../../server/src/features/prayer/import.ts"
import { expect, test } from "../browser/fixtures.ts"
import { restartOfflineWhenStored } from "../browser/offline.ts"
import { advanceClocks, installTownClock } from "../browser/town-clock.ts"

test.use({ town: { sample: false } })

const TIMES = {
  imsak: "07:00",
  gunes: "08:30",
  ogle: "13:20",
  ikindi: "15:45",
  aksam: "18:05",
  yatsi: "19:30",
}

test("Home's countdown rolls over to the new year's first imsak offline", async ({
  server,
  phone,
}) => {
  await savePrayerDays(server.deps, [
    { date: "2026-12-31", ...TIMES },
    { date: "2027-01-01", ...TIMES, imsak: "07:01" },
  ])
  server.clock.set("2026-12-28T10:00:00+03:00")
  const page = await phone({ lang: "en", prepare: installTownClock(server) })
  await restartOfflineWhenStored(page, "2026-12-31", "2027-01-01")

  await advanceClocks(server, page, "2026-12-31T19:00:00+03:00")
  await expect(page.button(/Isha 19:30 in 30 min/)).toBeVisible()
  await advanceClocks(server, page, "2026-12-31T19:31:00+03:00")
  await expect(page.button(/Fajr 07:01 in 11 h 30 min/)).toBeVisible()
})

test("the month's table opens offline with a timestamp, though never opened online", async ({
  server,
  phone,
}) => {
  const page = await phone({ lang: "en", prepare: installTownClock(server) })
  await restartOfflineWhenStored(page, "2026-04-30")
  await page.button(/Dhuhr/).click()
  await page.radio("Month").click()
  await page.button("Next month").click()
  await expect(page.getByRole("listitem", { name: /April 2026, Fajr/ })).toHaveCount(30)
  await expect(page.text(/You are offline. Last updated: Today 10:0/)).toBeVisible()
})

test("each day says whether its times are official or computed", async ({ server, phone }) => {
  await savePrayerDays(server.deps, [{ date: "2026-03-17", ...TIMES }])
  const page = await phone({ lang: "en", open: "prayer-times" })
  await expect(page.text("Official times")).toBeVisible()
  await page.radio("18 March 2026").click()
  await expect(page.text("Computed times")).toBeVisible()
})
