import { scene } from "../browser/scene.ts"

const placesOn = async (server) => (await server.guest().get("/places")).body
const firstPlace = async (server) => `places/${(await placesOn(server))[0].id}`

const afterVisits = (link) => async (server) => {
  const resident = await server.as("resident")
  for (const { id, lat, lng } of (await placesOn(server)).slice(0, 3)) {
    await resident.post(`/places/${id}/visits`, { lat, lng })
  }
  return link ?? firstPlace(server)
}

const editFirst = (page) => page.text(/^(Truva Atı|Trojan Horse)$/).click()

scene("guide", { as: "resident", open: afterVisits("guide"), states: true })
scene("guide-map", {
  as: "resident",
  open: afterVisits("guide"),
  steps: async (page, t) => {
    await page.radio(t("map")).click()
    await page.button(/^(Truva Atı|Trojan Horse)$/).dispatchEvent("click")
  },
})
scene("place", { open: firstPlace, states: true })
scene("place-visited", { as: "resident", open: afterVisits(), height: 1100 })
scene("place-too-far", {
  as: "donor",
  open: firstPlace,
  conditions: { position: { lat: 40.1475, lng: 26.4052 } },
  steps: async (page, t) => {
    await page.button(t("guide_check_in")).click()
    await page.getByRole("alert").waitFor()
  },
})
scene("staff-places", { as: "staff", open: "staff/places" })
scene("staff-place-editor", { as: "staff", open: "staff/places", height: 1500, steps: editFirst })
