import { MINUTE, SECOND } from "@meydan/contracts"
import { savePredictorState } from "../../server/src/features/buses/start.ts"
import { advanceAndPoll } from "../browser/buses.ts"
import { scene } from "../browser/scene.ts"

const createNotices = async (server) => {
  const staff = await server.as("staff")
  await staff.post("/bus-notices", {
    title: "Ara tatilde ek sefer yok",
    titleEn: "No extra buses at half-term",
    firstDay: "2026-03-02",
    lastDay: "2026-03-06",
  })
  await staff.post("/bus-notices", {
    title: "18 Mart törenleri nedeniyle Kordon trafiğe kapalı",
    titleEn: "The seafront is closed for the 18 March ceremonies",
    lineIds: ["1", "3", "9"],
    stopIds: ["111", "154"],
    firstDay: "2026-03-18",
    lastDay: "2026-03-18",
  })
  return "staff/notices"
}

/** Runs the feed for long enough that predictions of every horizon are checked. */
const recordAccuracy = async (server) => {
  const stepMs = 20 * SECOND
  for (let elapsedMs = 0; elapsedMs < 25 * MINUTE; elapsedMs += stepMs) {
    await advanceAndPoll(stepMs, server)
  }
  await savePredictorState(server.deps)
  return "staff/feed-health"
}

const openEditor = (page) =>
  page.getByRole("button", { name: /18 Mar.*(Kordon|ceremonies)/ }).click()

scene("service-notices", { as: "staff", open: createNotices, states: true })

scene("service-notice-editor", { as: "staff", open: createNotices, steps: openEditor })

scene("service-notice-stops", {
  as: "staff",
  open: createNotices,
  steps: async (page, t) => {
    await openEditor(page)
    await page.getByRole("button", { name: `${t("service_notice_stops")}:` }).click()
  },
})

scene("feed-health", { as: "staff", open: recordAccuracy, height: 1100, states: true })

scene("feed-health-down", {
  as: "staff",
  open: "staff/feed-health",
  town: { ports: { vehicleFeed: { read: () => Promise.reject(new Error("Connection refused")) } } },
})
