import { scene } from "../browser/scene.ts"

const TOWN_HALL = "buses?stopId=111"

scene("bus-map", { open: "buses", states: true })

scene("bus-map-line", { open: "buses?lineId=3" })

scene("bus-map-feed-down", {
  open: "buses",
  town: { ports: { vehicleFeed: { read: () => Promise.reject(new Error("The feed is cut")) } } },
  steps: (page, t) => page.text(t("bus_live_unavailable")).waitFor({ timeout: 60_000 }),
})

scene("bus-stop", { open: TOWN_HALL, states: true })

scene("bus-stop-timetable", {
  open: TOWN_HALL,
  steps: async (page, t) => {
    await page.radio(t("bus_timetable")).click()
    await page.getByRole("button", { name: /Terzioğlu/, expanded: false }).click()
    await page.heading("Belediye").hover()
    await page.mouse.down()
    await page.mouse.move(100, 20, { steps: 12 })
    await page.mouse.up()
  },
})

scene("bus-followed", {
  open: "buses?stopId=115",
  steps: (page, t) =>
    page
      .getByRole("button", { name: t("bus_live") })
      .nth(1)
      .click(),
})

scene("bus-search", {
  open: "lines",
  states: true,
  steps: (page, t) => page.field(t("bus_search")).fill("iskele"),
})

scene("bus-line", { open: "lines/3", states: true })

scene("bus-line-timetable", {
  open: "lines/7",
  height: 1100,
  steps: (page, t) => page.radio(t("bus_timetable")).click(),
})
