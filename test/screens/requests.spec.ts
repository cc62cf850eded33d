import { addPhotos, fillRequest, sampleRequest } from "../browser/requests.ts"
import { scene } from "../browser/scene.ts"

const linkTo = (path, filters) => async (server) =>
  `${path}/${(await sampleRequest(server, filters)).id}`
const press = (key) => (page, t) => page.button(t(key)).click()
const choose = (key) => (page, t) => page.radio(t(key)).click()

const resident = (name, open, options) => scene(name, { as: "resident", open, ...options })
const staff = (name, open, options) => scene(name, { as: "staff", open, ...options })

resident("requests", "requests", { states: true })
resident("requests-waiting-draft", "requests/new", {
  steps: async (page, t) => {
    await fillRequest(page, t)
    await page.setOnline(false)
    await page.button(t("draft_send_later")).click()
    await page.text(t("draft_waiting")).waitFor()
    await page.setOnline(true)
  },
})
resident("request-new", "requests/new", { height: 1150, steps: fillRequest })
resident("request-new-incomplete", "requests/new", {
  height: 1100,
  conditions: { positionPermission: "denied" },
  steps: press("request_send"),
})
resident("request-resolved", linkTo("requests", { status: "resolved" }), {
  height: 1500,
  states: true,
})
resident("request-menu", linkTo("requests", { status: "submitted" }), {
  steps: press("more_actions"),
})
resident("request-edit", linkTo("requests", { status: "submitted" }), {
  steps: async (page, t) => {
    await page.button(t("more_actions")).click()
    await page.button(t("edit")).click()
  },
})

staff("queue", "staff/requests", { states: true })
staff("queue-filters", "staff/requests", { steps: press("queue_filters") })
staff("queue-chart", "staff/requests", { steps: choose("queue_chart") })
staff("queue-map", "staff/requests", {
  steps: async (page, t) => {
    await page.radio(t("map")).click()
    await page.getByRole("button", { name: /^Kordon/ }).click()
  },
})
staff("queue-case", linkTo("staff/requests", { category: "road" }), { height: 1300 })
staff("queue-photos", linkTo("staff/requests", { category: "road" }), {
  steps: (page, t) => page.button(t("media_open", { position: 2 })).click(),
})
staff("queue-answer", linkTo("staff/requests", { status: "in_progress" }), {
  steps: async (page, t) => {
    await page.button(t("answer_open")).click()
    await page.radio(/^(Çözüldü|Resolved)$/).click()
    await addPhotos(page, t, "roadworks")
  },
})
resident("request-pin", "requests/new", { steps: press("pin_change") })
