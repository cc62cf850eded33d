import { savePrayerDays } from "../../server/src/features/prayer/import.ts"
import { scene } from "../browser/scene.ts"

const openDirectory = (page, t) => page.radio(t("pharmacy_view_directory")).click()

/** Marks 1 to 20 March as official, so that the month has both sources. */
const importPartOfMonth = async (server) => {
  const response = await server.guest().get("/prayer-times?month=2026-03")
  await savePrayerDays(server.deps, response.body.slice(0, 20))
  return "prayer-times"
}

scene("pharmacies", { open: "pharmacies", states: true })
scene("pharmacies-no-position", {
  open: "pharmacies",
  conditions: { positionPermission: "blocked" },
})
scene("prayer-times", { open: "prayer-times", states: true })
scene("prayer-times-month", {
  open: importPartOfMonth,
  height: 1200,
  steps: (page, t) => page.radio(t("prayer_view_month")).click(),
})
scene("prayer-home-card", { height: 1900 })
scene("staff-pharmacy-calendar", { as: "staff", open: "staff/pharmacies", states: true })
scene("staff-pharmacy-assignment", {
  as: "staff",
  open: "staff/pharmacies",
  steps: async (page, t) => {
    await page.button(t("pharmacy_assign")).click()
    await page.getByRole("checkbox", { checked: false }).first().click()
  },
})
scene("staff-pharmacy-directory", { as: "staff", open: "staff/pharmacies", steps: openDirectory })
scene("staff-pharmacy-editor", {
  as: "staff",
  open: "staff/pharmacies",
  height: 900,
  steps: async (page, t) => {
    await openDirectory(page, t)
    await page.text("Çömlekçi Eczanesi").click()
  },
})
