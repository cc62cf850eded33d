import { BUS_REFRESH_INTERVAL, MINUTE, SECOND } from "@meydan/contracts"
import { pollBuses } from "../../server/src/features/buses/index.ts"
import { readGtfs, replaceTimetable } from "../../server/src/features/timetable/index.ts"
import { advanceAndPoll, advanceUntil } from "../browser/buses.ts"
import { expect, test } from "../browser/fixtures.ts"
import { countRenders, takeRenders } from "../browser/renders.ts"
import { installTownClock } from "../browser/town-clock.ts"
import { gtfsZip } from "../support/gtfs.ts"

const CENTRE = { lat: 40.1467, lng: 26.4086 }
const WEEKDAYS = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]

/** Returns point `index` of `count` on a square grid about 9 km wide around CENTRE. */
const getGridPoint = (index, count) => {
  const columnCount = Math.ceil(Math.sqrt(count))
  return {
    lat: CENTRE.lat + 0.08 * (Math.floor(index / columnCount) / columnCount - 0.5),
    lng: CENTRE.lng + 0.1 * ((index % columnCount) / columnCount - 0.5),
  }
}

/** Imports one line, M1, with one trip a day that leaves the stop at CENTRE at 06:30. */
const importTimetable = async (server, { stopCount = 4, endDate = 20991231 } = {}) => {
  const weekdayFlags = Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, 1]))
  const zip = gtfsZip({
    stops: Array.from({ length: stopCount }, (_, id) => {
      const { lat, lng } = getGridPoint(id, stopCount)
      return { stop_id: id, stop_name: `Durak ${id}`, stop_lat: lat, stop_lon: lng }
    }),
    routes: [{ route_id: "m1", route_short_name: "M1", route_type: 3, route_color: "1D5FC4" }],
    calendar: [{ service_id: "daily", ...weekdayFlags, start_date: 20200101, end_date: endDate }],
    trips: [{ trip_id: "t", route_id: "m1", service_id: "daily" }],
    stop_times: [
      { trip_id: "t", stop_id: 3, stop_sequence: 1, departure_time: "06:30:00" },
      { trip_id: "t", stop_id: 2, stop_sequence: 2, departure_time: "06:40:00" },
    ],
  })
  await replaceTimetable(server.deps, await readGtfs(zip))
}

/** Replaces the server's feed with the reports that `getVehicles(now)` returns, and polls it once. */
const stubFeed = (server, getVehicles) => {
  server.deps.vehicleFeed.read = async () => ({
    vehicles: getVehicles(server.clock.now().getTime()),
  })
  return pollBuses(server.deps)
}

const getMarkerColour = (marker) =>
  marker.evaluate(
    (button) => getComputedStyle(button.querySelector("[style*=background]")).backgroundColor,
  )

test.use({ town: { sample: false } })

test("acceptance check 5: Stale bus", async ({ server, phone }) => {
  await importTimetable(server)
  await stubFeed(server, (now) =>
    [5, 150, 310].map((ageSeconds, index) => ({
      vehicleId: `${ageSeconds} seconds old`,
      line: "m1",
      lat: CENTRE.lat,
      lng: CENTRE.lng + 0.003 * (index - 1),
      at: now - ageSeconds * SECOND,
    })),
  )

  const page = await phone({ open: "buses" })

  expect(await getMarkerColour(page.button("M1 otobüsü, konumu güncel değil"))).toBe(
    "rgb(224, 224, 224)",
  )
  expect(await getMarkerColour(page.button("M1 otobüsü"))).toBe("rgb(29, 95, 196)")
  await expect(page.getByRole("button", { name: "M1 otobüsü" })).toHaveCount(2)
})

test("at night, the map shows the first departure and no outage banner", async ({
  server,
  phone,
}) => {
  server.clock.set("2026-03-17T23:00:00+03:00")
  await importTimetable(server)
  await stubFeed(server, () => [])

  const page = await phone({ open: "buses" })

  await expect(page.text("Şu an seferde otobüs yok")).toBeVisible()
  await expect(page.text("İlk sefer: Yarın 06:30")).toBeVisible()
  await expect(page.getByText("Canlı veri alınamıyor")).toHaveCount(0)
})

test("an open map loads a newly imported timetable with its expiry warning", async ({
  server,
  phone,
}) => {
  const page = await phone({ open: "buses", prepare: installTownClock(server) })
  await expect(page.text("Hatlar henüz eklenmedi")).toBeVisible()

  await importTimetable(server, { endDate: 20250101 })
  await advanceUntil(() => page.text("Durak 3").isVisible(), server, page)

  await expect(page.text("Tarife güncel değil")).toBeVisible()
})

test("with 4,000 stops and 300 buses, a refresh moves markers without redrawing them", async ({
  server,
  phone,
}) => {
  await importTimetable(server, { stopCount: 4000 })
  const startTime = server.clock.now().getTime()
  await stubFeed(server, (now) =>
    Array.from({ length: 300 }, (_, index) => {
      const { lat, lng } = getGridPoint(index, 300)
      return {
        vehicleId: `${index}`,
        line: "m1",
        lat: lat + (now - startTime) * 1e-10,
        lng,
        bearing: 0,
        at: now,
      }
    }),
  )
  const page = await phone({
    open: "buses",
    prepare: (tab) => Promise.all([installTownClock(server)(tab), countRenders(tab)]),
  })
  await page.button("M1 otobüsü").first().waitFor()
  await page
    .getByRole("button", { name: /\d durağı/ })
    .first()
    .waitFor()
  const collectRefreshRenders = async () => {
    const renders = []
    await takeRenders(page)
    const hasBusRendered = async () => {
      renders.push(...(await takeRenders(page)))
      return renders.some((name) => name.startsWith("bus "))
    }
    await advanceUntil(hasBusRendered, server, page)
    return renders
  }

  // The first refresh can overlap the initial camera animation.
  await collectRefreshRenders()
  const renders = await collectRefreshRenders()
  const markerRenderCount = renders.filter((name) => name.startsWith("bus ")).length
  console.log(
    `One bus refresh: ${renders.length} renders, ${markerRenderCount} of them bus markers`,
  )

  expect(renders.filter((name) => name.startsWith("stop ") || name === "marker picture")).toEqual(
    [],
  )
})

test("a hidden map does not poll until it is shown again", async ({ server, phone }) => {
  await importTimetable(server)
  const page = await phone({ open: "buses", prepare: installTownClock(server) })
  await page.text("Durak 3").waitFor()
  await page.tab("Profil").click()
  await expect(page.tab("Profil")).toHaveAttribute("aria-selected", "true")
  const requestPaths = []
  page.on("request", (request) => requestPaths.push(new URL(request.url()).pathname))

  for (let elapsedMs = 0; elapsedMs <= MINUTE; elapsedMs += BUS_REFRESH_INTERVAL) {
    await advanceAndPoll(BUS_REFRESH_INTERVAL, server, page)
  }
  expect(requestPaths.filter((path) => /^\/(buses|arrivals)/.test(path))).toEqual([])

  await page.tab("Otobüs").click()
  await expect.poll(() => requestPaths).toContain("/buses/vehicles")
})
