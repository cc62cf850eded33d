import { streetStore } from "../../server/src/features/routing/index.ts"
import { OSM_ATTRIBUTION } from "../../server/src/features/routing/osm/read.ts"
import { scene } from "../browser/scene.ts"

const CLOCK_TOWER_LINK = "route?to=40.1494,26.4021&name=Saat Kulesi"

const getPlaceLink = (name) => async (server) => {
  const [{ lat, lng }] = (await server.guest().get(`/places?q=${name}`)).body
  return `route?to=${lat},${lng}&name=${name}`
}

const getStopLink = (name) => async (server) => {
  const { body: stops } = await server.guest().get("/stops")
  const stop = stops.find((candidate) => candidate.name.includes(name))
  return `route?from=40.1560,26.4150&to=${stop.lat},${stop.lng}&name=${stop.name}`
}

const openDirections = (page, t, mode) =>
  page
    .getByRole("button", { name: t(`route_duration_${mode}`, { duration: "" }).trim() })
    .first()
    .click()

scene("route-empty", { open: "route", states: true })

scene("route-options", { open: getStopLink("Terzioğlu") })

scene("route-bus-directions", {
  open: getStopLink("Terzioğlu"),
  steps: async (page, t) => {
    await openDirections(page, t, "bus")
    await page
      .getByRole("button", { name: /otobüsüne binin|take bus/ })
      .first()
      .click()
  },
})

scene("route-walk-step", {
  open: CLOCK_TOWER_LINK,
  states: true,
  steps: async (page, t) => {
    await openDirections(page, t, "walk")
    await page
      .getByRole("button", { name: /dönüp|Turn/ })
      .first()
      .click()
  },
})

scene("route-ferry-with-attribution", {
  open: async (server) => {
    const streets = streetStore.getCurrent(server.deps)
    await streetStore.replace(server.deps, { ...streets, attribution: OSM_ATTRIBUTION })
    return getPlaceLink("Kilitbahir Kalesi")(server)
  },
})

scene("route-outside-town", { open: getPlaceLink("Assos") })

scene("route-location-denied", {
  open: CLOCK_TOWER_LINK,
  conditions: { positionPermission: "blocked" },
})

scene("route-search", {
  open: "route",
  steps: async (page, t) => {
    await page.button(t("route_search_destination")).click()
    await page.getByRole("searchbox").fill("kordon")
  },
})

scene("route-pick-start", {
  open: CLOCK_TOWER_LINK,
  steps: async (page, t) => {
    await page.button(t("route_field_start", { name: t("my_position") })).click()
    await page.button(t("route_choose_on_map")).click()
  },
})
